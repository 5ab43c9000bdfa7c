import { serverTime } from '../platform/database.js';

export const addStaffNumbers = {
  name: 'members-staff-number',
  collection: 'members',
  change({ staffNumber, laterContacts }) {
    if (laterContacts && staffNumber !== undefined) return null;
    return {
      staffNumber: staffNumber ?? '',
      laterContacts: laterContacts ?? [],
      updatedAt: serverTime(),
    };
  },
};

export const addDuties = {
  name: 'members-duties',
  collection: 'members',
  change: ({ duties }) =>
    duties ? null : { duties: [], rotaWorkplaceIds: [], updatedAt: serverTime() },
};

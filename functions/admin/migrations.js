import { serverTime } from '../platform/database.js';

export const addStaffNumbers = {
  name: 'members-staff-number',
  collection: 'members',
  change({ staffNumber, pastContacts, laterContacts }) {
    if (pastContacts && laterContacts && staffNumber !== undefined) return null;
    return {
      staffNumber: staffNumber ?? '',
      pastContacts: pastContacts ?? [],
      laterContacts: laterContacts ?? [],
      updatedAt: serverTime(),
    };
  },
};

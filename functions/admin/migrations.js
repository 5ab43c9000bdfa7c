import { audienceKeysOf } from '@muster/domain/directory/audience';
import { fetchWithAncestors } from '../directory/departments.js';
import { placementsOf } from '../directory/placements.js';
import { fetchRow, serverTime } from '../platform/database.js';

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

export const addPlacements = {
  name: 'placements',
  collection: 'members',
  async change(member, { ref, transaction }) {
    const company = ref.parent.parent;
    const placement = placementsOf(company).doc(member.id);
    const departments = await fetchWithAncestors(company, [member.departmentId], transaction);
    if (!(await fetchRow(placement, transaction)))
      transaction.create(placement, { keys: audienceKeysOf(member, departments) });
    return null;
  },
};

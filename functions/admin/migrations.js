import { audienceKeysOf } from '@muster/domain/directory/audience';
import { newMember } from '@muster/domain/directory/records';
import { pick } from '@muster/domain/edits';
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

export const addMemberFields = {
  name: 'members-duties-start-language',
  collection: 'members',
  change(member) {
    const added = ['duties', 'rotaWorkplaceIds', 'startDate', 'language'];
    const missing = added.filter((name) => !(name in member));
    return missing.length > 0 ? { ...pick(newMember(), missing), updatedAt: serverTime() } : null;
  },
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

import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';
import { activeMembersOf } from '../directory/members.js';
import { fetchIds } from '../platform/database.js';
import { NO_ROLL, rollRef } from './records.js';

/** In format 1 each went to everyone, and counted the members of the day. */
export const addAudiences = {
  name: 'announcements-audience',
  collection: 'announcements',
  async change({ audience, authorId }, { ref, transaction }) {
    if (audience) return null;
    const company = ref.parent.parent;
    const askedIds = (await fetchIds(activeMembersOf(company))).filter((id) => id !== authorId);
    transaction.set(rollRef(company, ref), {
      ...NO_ROLL,
      askedIds,
      chosen: PLAIN_ANNOUNCEMENT.chosen,
    });
    return PLAIN_ANNOUNCEMENT;
  },
};

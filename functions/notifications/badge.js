import { askAreas } from '../platform/areas.js';
import { fetchCount } from '../platform/database.js';

/** The `badge` of a member's icon, and the `itemCount` of unread notices and chats behind it. */
export async function fetchUnread(company, memberId) {
  const [notices, counts] = await Promise.all([
    fetchCount(company.collection(`members/${memberId}/notices`).where('readAt', '==', null)),
    askAreas('countUnread', company, memberId).then((lists) => lists.flat()),
  ]);
  return {
    badge: counts.reduce((sum, count) => sum + count, notices),
    itemCount: notices + counts.filter(Boolean).length,
  };
}

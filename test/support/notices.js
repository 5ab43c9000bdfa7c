import { say } from '@muster/domain/words';
import { fetchRows } from '../../functions/platform/database.js';

/** A member's in-app notices, oldest first and in English. A trigger writes them, so poll for a new one. */
export async function noticesOf(company, member) {
  const notices = company.ref.collection(`members/${member.id}/notices`).orderBy('createdAt');
  return (await fetchRows(notices)).map((notice) => ({
    ...notice,
    title: say(notice.title),
    body: say(notice.body),
  }));
}

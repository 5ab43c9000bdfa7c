// A managed chat takes the new name of its department or workplace, unless it was given one of its own.
// It ends when that is deleted, and so stays readable to those who were in it.
import { audienceKey, EVERYONE } from '@muster/domain/directory/audience';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { Refusal } from '@muster/domain/refusal';
import { say } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { checkAudience } from '../directory/audiences.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { managedChatRef } from './store.js';

export const fetchAudienceName = async (company, key, transaction) =>
  say(await checkAudience(company, [key], { transaction }));

export function closeChat(transaction, company, key) {
  transaction.update(managedChatRef(company, key), { isClosed: true, updatedAt: serverTime() });
  transaction.update(company, { chatAudience: FieldValue.arrayRemove(key) });
}

function nullIfGone(error) {
  if (error instanceof Refusal) return null;
  throw error;
}

export const followAudienceName = (company, key) =>
  inTransaction(async (transaction) => {
    const ref = managedChatRef(company, key);
    const chat = key !== EVERYONE && (await fetchRow(ref, transaction));
    if (!chat) return;

    const audienceName = await fetchAudienceName(company, key, transaction).catch(nullIfGone);
    if (audienceName === null) return closeChat(transaction, company, key);
    if (audienceName === chat.audienceName) return;
    const name = chat.name === chat.audienceName ? audienceName : chat.name;
    transaction.update(ref, { name, audienceName, updatedAt: serverTime() });
  });

export async function followWorkplaceNames(company, before, after) {
  const names = new Map(workplacesOf(after).map(({ id, officeName }) => [id, officeName]));
  for (const { id, officeName } of workplacesOf(before)) {
    if (names.get(id) !== officeName)
      await followAudienceName(company, audienceKey('workplace', id));
  }
}

// The company's `chatAudience` lists the audience keys that have a managed chat running.
import { chatNameOf, newConversation } from '@muster/domain/chat/conversation';
import { managedChatsSchema } from '@muster/domain/chat/schemas';
import { EVERYONE } from '@muster/domain/directory/audience';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchAudienceIds } from '../directory/audiences.js';
import { audit } from '../directory/audit.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { admit, dismiss } from './managedMembers.js';
import { closeChat, fetchAudienceName } from './managedNames.js';
import { managedChatRef } from './store.js';
import { postSystemMessage } from './systemMessages.js';

async function fetchFittingAudience(company, key, transaction) {
  const most = LIMITS.groupMembers;
  const name = await fetchAudienceName(company, key, transaction);
  const memberIds = await fetchAudienceIds(company, [key], { most, transaction });
  if (memberIds.length <= most) return { name, memberIds };
  throw new Refusal(
    t(
      '{name} has more than {most, number} people, which is all that a chat can have. Use announcements, or chats for smaller parts.',
      { name, most },
    ),
  );
}

/** Creates a chat, or opens one that was ended. Resolves to who belongs in it, and who is in it. */
const open = ({ company, caller }, key) =>
  inTransaction(async (transaction) => {
    const ref = managedChatRef(company, key);
    const existing = await fetchRow(ref, transaction);
    const { name, memberIds } = await fetchFittingAudience(company, key, transaction);
    const outcome = { memberIds, presentIds: existing?.memberIds ?? memberIds };
    if (existing && !existing.isClosed) return outcome;

    const chat = newConversation({
      companyId: company.id,
      type: 'group',
      name,
      memberIds,
      audienceKey: key,
      audienceName: name,
      onlyOwnersChange: key === EVERYONE,
      lastMessageAt: serverTime(),
      updatedAt: serverTime(),
    });
    if (existing) transaction.update(ref, { isClosed: false, updatedAt: serverTime() });
    else transaction.create(ref, chat);
    transaction.update(company, { chatAudience: FieldValue.arrayUnion(key) });
    const note = msg('{name} started this chat', { name: caller.name });
    postSystemMessage(transaction, ref, caller, note);
    audit(transaction, company, caller, msg('Started the chat for {name}', { name }));
    return outcome;
  });

/** Starts one chat for each key of an audience. */
export const startManagedChats = action(
  { who: 'admin', schema: managedChatsSchema },
  async (request) => {
    for (const key of request.input.audience) {
      const { memberIds, presentIds } = await open(request, key);
      const [belonging, present] = [new Set(memberIds), new Set(presentIds)];
      const strayIds = presentIds.filter((id) => !belonging.has(id));
      const missingIds = memberIds.filter((id) => !present.has(id));
      await dismiss(request.company, key, strayIds);
      await admit(request.company, key, missingIds);
    }
  },
);

/** Those who are in an ended chat can still read it. Nobody posts or joins until it is started again. */
export const endManagedChats = action(
  { who: 'admin', schema: managedChatsSchema },
  async ({ input, caller, company }) => {
    for (const key of input.audience) {
      await inTransaction(async (transaction) => {
        const ref = managedChatRef(company, key);
        const chat = await fetchRow(ref, transaction);
        if (!chat || chat.isClosed) return;

        closeChat(transaction, company, key);
        const note = msg('{name} ended this chat', { name: caller.name });
        postSystemMessage(transaction, ref, caller, note);
        audit(
          transaction,
          company,
          caller,
          msg('Ended the chat for {name}', { name: chatNameOf(chat) }),
        );
      });
    }
  },
);

import { chatNameOf, RECALLED } from '@muster/domain/chat/conversation';
import { mayChange, mayModerate } from '@muster/domain/chat/rights';
import { messageIdSchema, pinSchema } from '@muster/domain/chat/schemas';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { fetchMember } from '../directory/members.js';
import { action, denied } from '../platform/callable.js';
import { inTransaction, serverTime, stored } from '../platform/database.js';
import { chatRef, fetchReadable, messageGone, messageRef } from './store.js';
import { postSystemMessage } from './systemMessages.js';

function pinsWith(pins, { id, sentAt, kind, recalled }) {
  if (recalled || kind === 'system') throw messageGone();
  if (pins.length < LIMITS.pinnedMessages) return [{ id, sentAt }, ...pins];
  throw new Refusal(
    t('A chat can have {most} pinned messages. Unpin one first.', { most: LIMITS.pinnedMessages }),
  );
}

export const pin = action({ schema: pinSchema }, (request) =>
  inTransaction(async (transaction) => {
    const { input, caller, company } = request;
    const { conversation, message } = await fetchReadable(request, transaction);
    if (!mayChange(conversation, caller)) throw denied(t('Only owners can change this chat.'));
    // A direct chat's document comes a moment after its first message.
    if (!conversation.lastMessageAt) throw new Refusal(t('Something went wrong. Try again.'));

    const others = conversation.pins.filter(({ id }) => id !== message.id);
    const wasPinned = others.length < conversation.pins.length;
    if (wasPinned === input.isPinned) return;

    const ref = chatRef(company, conversation.id);
    const pins = input.isPinned ? pinsWith(others, message) : others;
    transaction.update(ref, stored({ pins, updatedAt: serverTime() }));
    if (input.isPinned) {
      const note = msg('{name} pinned a message', { name: caller.name });
      postSystemMessage(transaction, ref, caller, note);
    }
  }),
);

/** Like a recall, by an admin who is in a managed chat. The audit log says whose it was, and not what it said. */
export const removeMessage = action({ who: 'admin', schema: messageIdSchema }, (request) =>
  inTransaction(async (transaction) => {
    const { input, caller, company } = request;
    const { conversation, message } = await fetchReadable(request, transaction);
    if (!mayModerate(conversation, caller) || message.kind === 'system')
      throw denied(t('An admin can remove only what people wrote in a company chat.'));
    if (message.recalled) return;

    const sender = await fetchMember(company, message.senderId, transaction);
    transaction.update(messageRef(company, input), { ...RECALLED, removedById: caller.id });
    audit(
      transaction,
      company,
      caller,
      msg('Removed a message by {name} from {chat}', {
        name: sender.name,
        chat: chatNameOf(conversation),
      }),
    );
  }),
);

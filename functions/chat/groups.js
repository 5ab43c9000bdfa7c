import { newConversation } from '@muster/domain/chat/conversation';
import { createGroupSchema } from '@muster/domain/chat/schemas';
import { msg } from '@muster/domain/words';
import { prepareInviteCode } from '../directory/inviteCodes.js';
import { fetchActiveMembers } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { chatRef } from './store.js';
import { postSystemMessage } from './systemMessages.js';

/** With an invite `code` in its input, the group is a team. */
export async function startGroup(request) {
  const { input, caller, company } = request;
  const { conversationId, name, code } = input;
  const ref = chatRef(company, conversationId);
  const type = code ? 'team' : 'group';
  const memberIds = [...new Set([caller.id, ...input.memberIds])];
  await fetchActiveMembers(company, memberIds, { field: 'memberIds' });

  await inTransaction(async (transaction) => {
    if (isRepeat(await fetchRow(ref, transaction), request)) return;

    if (code) {
      const invite = { companyId: company.id, target: conversationId, code };
      const reserveCode = await prepareInviteCode(transaction, invite);
      reserveCode();
    }
    transaction.create(
      ref,
      newConversation({
        companyId: company.id,
        type,
        name,
        ownerIds: [caller.id],
        memberIds,
        lastMessageAt: serverTime(),
        updatedAt: serverTime(),
        ...requestMark(request),
      }),
    );
    postSystemMessage(
      transaction,
      ref,
      caller,
      code
        ? msg('{name} created the team', { name: caller.name })
        : msg('{name} created the group', { name: caller.name }),
    );
  });
  return { conversationId };
}

export const createGroup = action({ schema: createGroupSchema }, startGroup);

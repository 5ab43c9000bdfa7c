import { newConversation } from '@muster/domain/chat/conversation';
import { createGroupSchema } from '@muster/domain/chat/schemas';
import { Refusal } from '@muster/domain/refusal';
import { fetchActiveMembers } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { postSystemMessage } from './systemMessages.js';

export const createGroup = action(
  { schema: createGroupSchema },
  async ({ input, caller, company }) => {
    const ref = company.collection('conversations').doc(input.conversationId);
    const memberIds = [...new Set([caller.id, ...input.memberIds])];
    await fetchActiveMembers(company, memberIds, { field: 'memberIds' });

    await inTransaction(async (transaction) => {
      const existing = await fetchRow(ref, transaction);
      if (existing?.creatorId === caller.id) return;
      if (existing) throw new Refusal('That group already exists.', { code: 'already-exists' });

      transaction.create(
        ref,
        newConversation({
          companyId: company.id,
          type: 'group',
          name: input.name,
          creatorId: caller.id,
          memberIds,
          lastMessageAt: serverTime(),
          updatedAt: serverTime(),
        }),
      );
      postSystemMessage(transaction, ref, caller, `${caller.name} created the group`);
    });
    return { conversationId: ref.id };
  },
);

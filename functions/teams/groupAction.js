import { isManaged, isOwnerOf, mayChange } from '@muster/domain/chat/rights';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { chatRef } from '../chat/store.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';

const NOT_IN_GROUP = msg('You are not in this group.');

export const withGroup = ({ input, caller, company }, work) =>
  inTransaction(async (transaction) => {
    const group = await fetchRow(chatRef(company, input.conversationId), transaction);
    if (!group || group.type === 'direct') throw denied(NOT_IN_GROUP);
    await work({ transaction, company, group, actor: caller }, input);
  });

/** Refuses the actor unless they may change the group or, with `ownersOnly`, own it. */
export function checkActor({ group, actor }, { ownersOnly = false } = {}) {
  if (!group.memberIds.includes(actor.id)) throw denied(NOT_IN_GROUP);
  if (group.isClosed) throw denied(t('An admin has ended this chat.'));
  if (!(ownersOnly ? isOwnerOf : mayChange)(group, actor))
    throw denied(t('Only owners can change this chat.'));
}

export function checkIsRunByHand(group) {
  if (isManaged(group) && !group.isClosed)
    throw new Refusal(t('This chat’s members follow the directory.'));
}

/** What a group's members may do unless it is left to its owners, or with `ownersOnly` just they. */
export const groupAction = ({ schema, ...who }, work) =>
  action({ schema }, (request) =>
    withGroup(request, (context, input) => {
      checkActor(context, who);
      return work(context, input);
    }),
  );

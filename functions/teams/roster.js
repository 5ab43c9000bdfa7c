import { isManaged } from '@muster/domain/chat/rights';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { chatRef } from '../chat/store.js';
import { prepareFreshCode } from '../directory/inviteCodes.js';
import { postSystemMessage } from '../chat/systemMessages.js';
import { fetchSuccessor } from '../directory/heirs.js';
import {
  fetchRow,
  fetchRows,
  fetchRowsById,
  inTransaction,
  serverTime,
} from '../platform/database.js';

const HEIRS_PER_READ = 20;

// A `context` is `{ transaction, company, group, actor }`, where `actor` is who the note is from.

export function changeGroup({ transaction, company, group, actor }, fields, note) {
  const ref = chatRef(company, group.id);
  transaction.set(ref, { ...fields, updatedAt: serverTime() }, { merge: true });
  postSystemMessage(transaction, ref, actor, note);
}

export function addToRoster(context, newIds, note) {
  const { type, memberIds: currentIds } = context.group;
  const memberIds = [...currentIds, ...newIds];
  if (memberIds.length > LIMITS.groupMembers) {
    throw new Refusal(
      type === 'team'
        ? t('A team can have at most {most, number} members.', { most: LIMITS.groupMembers })
        : t('A group can have at most {most, number} members.', { most: LIMITS.groupMembers }),
    );
  }
  const joinedAt = Object.fromEntries(newIds.map((id) => [id, serverTime()]));
  changeGroup(context, { memberIds, joinedAt }, note);
}

/**
 * Who takes the last owner's place: the chosen heir, else the longest-standing member who has signed in.
 * An heir is never added, or an admin could enter any chat by removing its owner.
 */
async function fetchHeirId({ transaction, company }, memberIds, chosenId) {
  if (memberIds.includes(chosenId)) return chosenId;
  for (const ids of chunk(memberIds, HEIRS_PER_READ)) {
    const members = await fetchRowsById(company.collection('members'), ids, transaction);
    const heir = members.find(({ active, userId }) => active && userId);
    if (heir) return heir.id;
  }
  return memberIds[0];
}

/** Unless they `mayReturn`, a team gets a code that they do not know. So does a team left empty. */
export async function dropFromRoster(context, memberId, { note, mayReturn = false, heirId }) {
  const { transaction, company, group } = context;
  if (!group.memberIds.includes(memberId)) return;

  const memberIds = group.memberIds.filter((id) => id !== memberId);
  const ownerIds = group.ownerIds.filter((id) => id !== memberId);
  if (ownerIds.length === 0 && memberIds.length > 0 && !isManaged(group))
    ownerIds.push(await fetchHeirId(context, memberIds, heirId));
  if (group.type === 'team' && (!mayReturn || memberIds.length === 0)) {
    const replaceCode = await prepareFreshCode(transaction, company.id, group.id);
    replaceCode();
  }
  changeGroup(context, { memberIds, ownerIds, leftAt: { [memberId]: serverTime() } }, note);
}

export async function leaveEveryGroup(company, member) {
  const note = member.replacedById
    ? msg('{name} was invited with another email or phone. Add them again to include them.', {
        name: member.name,
      })
    : msg('{name} left the company', { name: member.name });
  const theirs = company
    .collection('conversations')
    .where('memberIds', 'array-contains', member.id);
  const chats = await fetchRows(theirs.select('type'));

  for (const { id } of chats.filter(({ type }) => type !== 'direct')) {
    await inTransaction(async (transaction) => {
      const group = await fetchRow(chatRef(company, id), transaction);
      const heir = await fetchSuccessor(company, member, 'teams', transaction);
      const context = { transaction, company, group, actor: member };
      await dropFromRoster(context, member.id, { note, heirId: heir?.id });
    });
  }
}

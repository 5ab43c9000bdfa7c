// How a group presents itself, and who runs it.
import { isManaged } from '@muster/domain/chat/rights';
import { resolveEdit } from '@muster/domain/edits';
import { Refusal } from '@muster/domain/refusal';
import {
  groupDetailsSchema,
  groupMemberSchema,
  groupOwnerSchema,
  groupPhotoSchema,
  groupRightsSchema,
} from '@muster/domain/teams/schemas';
import { msg, t } from '@muster/domain/words';
import { fetchActiveMembers } from '../directory/members.js';
import { scheduleMediaCheck } from '../media/jobs.js';
import { action } from '../platform/callable.js';
import { wholeOrEdit } from '../platform/edits.js';
import { checkActor, groupAction, withGroup } from './groupAction.js';
import { changeGroup } from './roster.js';

export const editDetails = groupAction(
  { schema: wholeOrEdit(groupDetailsSchema, ['conversationId']) },
  (context, { seen, ...changes }) => {
    const { group, actor } = context;
    const { name, description } = { ...group, ...resolveEdit(group, { changes, seen }) };
    if (name !== group.name) {
      const note = msg(
        '{type, select, team {{name} renamed the team to {title}} other {{name} renamed the group to {title}}}',
        { type: group.type, name: actor.name, title: name },
      );
      changeGroup(context, { name }, note);
    }
    if (description !== group.description) {
      const note = msg('{name} changed the description', { name: actor.name });
      changeGroup(context, { description }, note);
    }
  },
);

export const setPhoto = groupAction({ schema: groupPhotoSchema }, (context, { photoUrl }) => {
  const { transaction, company, group, actor } = context;
  if (photoUrl === group.photoUrl) return;
  changeGroup(context, { photoUrl }, msg('{name} changed the photo', { name: actor.name }));
  if (group.photoUrl)
    scheduleMediaCheck(transaction, {
      companyId: company.id,
      url: group.photoUrl,
      dueAt: Date.now(),
    });
});

const RIGHTS_NOTES = {
  onlyOwnersPost: (values) =>
    msg(
      '{isOn, select, true {{name} let only owners post} other {{name} let everyone post}}',
      values,
    ),
  onlyOwnersChange: (values) =>
    msg(
      '{isOn, select, true {{name} let only owners change this chat} other {{name} let everyone change this chat}}',
      values,
    ),
};

export const setRights = groupAction(
  { schema: groupRightsSchema, ownersOnly: true },
  (context, { conversationId, ...change }) => {
    const [[right, isOn]] = Object.entries(change);
    if (context.group[right] !== isOn)
      changeGroup(context, change, RIGHTS_NOTES[right]({ name: context.actor.name, isOn }));
  },
);

async function fetchInsider({ transaction, company, group }, memberId) {
  if (!group.memberIds.includes(memberId)) throw new Refusal(t('Choose someone in this chat.'));
  const [member] = await fetchActiveMembers(company, [memberId], { transaction });
  return member;
}

export const setOwner = groupAction(
  { schema: groupOwnerSchema, ownersOnly: true },
  async (context, { memberId, isOwner }) => {
    const { group, actor } = context;
    if (group.ownerIds.includes(memberId) === isOwner) return;

    const values = { name: actor.name, member: (await fetchInsider(context, memberId)).name };
    const others = group.ownerIds.filter((id) => id !== memberId);
    if (isOwner) {
      const note = msg('{name} made {member} an owner', values);
      return changeGroup(context, { ownerIds: [...others, memberId] }, note);
    }
    if (others.length === 0 && !isManaged(group))
      throw new Refusal(t('A chat needs an owner. Make someone else one first.'));
    changeGroup(context, { ownerIds: others }, msg('{member} is no longer an owner', values));
  },
);

/** The caller's place as an owner goes to another member. */
export const handOn = action({ schema: groupMemberSchema }, (request) =>
  withGroup(request, async (context, { memberId }) => {
    const { group, actor } = context;
    const isDone = group.ownerIds.includes(memberId) && !group.ownerIds.includes(actor.id);
    if (group.memberIds.includes(actor.id) && (isDone || memberId === actor.id)) return;

    checkActor(context, { ownersOnly: true });
    const heir = await fetchInsider(context, memberId);
    const others = group.ownerIds.filter((id) => id !== actor.id && id !== memberId);
    const note = msg('{name} handed this chat on to {member}', {
      name: actor.name,
      member: heir.name,
    });
    changeGroup(context, { ownerIds: [...others, memberId] }, note);
  }),
);

import { nameList } from '@muster/domain/directory/names';
import { Refusal } from '@muster/domain/refusal';
import {
  addToGroupSchema,
  createTeamSchema,
  groupMemberSchema,
  groupSchema,
  joinTeamSchema,
  teamCodeSchema,
} from '@muster/domain/teams/schemas';
import { msg, t } from '@muster/domain/words';
import { forgetUnreadReplies } from '../chat/threads.js';
import { lookUpInviteCode, prepareInviteCode } from '../directory/inviteCodes.js';
import { startGroup } from '../chat/groups.js';
import { fetchActiveMembers, fetchMember } from '../directory/members.js';
import { action } from '../platform/callable.js';
import { checkActor, checkIsRunByHand, groupAction, withGroup } from './groupAction.js';
import { addToRoster, changeGroup, dropFromRoster } from './roster.js';

export const createTeam = action({ schema: createTeamSchema }, startGroup);

export const joinTeam = action({ schema: joinTeamSchema }, async (request) => {
  const { input, caller, company, uid, address } = request;
  const { target: conversationId } = await lookUpInviteCode(
    { code: input.inviteCode, uid, address },
    ({ companyId, target }) => companyId === company.id && target !== 'company',
  );
  await withGroup({ ...request, input: { conversationId } }, (context) => {
    if (context.group.memberIds.includes(caller.id)) return;
    addToRoster(
      context,
      [caller.id],
      msg('{name} joined with the invite code', { name: caller.name }),
    );
  });
  return { conversationId };
});

export const replaceCode = groupAction(
  { schema: teamCodeSchema, ownersOnly: true },
  async (context, { code }) => {
    const { transaction, company, group, actor } = context;
    if (group.type !== 'team') throw new Refusal(t('Only a team has an invite code.'));
    const invite = { companyId: company.id, target: group.id, code };
    const reserveCode = await prepareInviteCode(transaction, invite);
    if (reserveCode())
      changeGroup(context, {}, msg('{name} replaced the invite code', { name: actor.name }));
  },
);

export const addMembers = groupAction({ schema: addToGroupSchema }, async (context, input) => {
  const { transaction, company, group, actor } = context;
  checkIsRunByHand(group);
  const ids = [...new Set(input.memberIds)].filter((id) => !group.memberIds.includes(id));
  if (ids.length === 0) return;
  const members = await fetchActiveMembers(company, ids, { field: 'memberIds', transaction });
  addToRoster(
    context,
    ids,
    msg('{name} added {names}', { name: actor.name, names: nameList(members) }),
  );
});

export const removeMember = action({ schema: groupMemberSchema }, async (request) => {
  const { conversationId, memberId } = request.input;
  await withGroup(request, async (context) => {
    const { transaction, company, group, actor } = context;
    checkActor(context, { ownersOnly: true });
    checkIsRunByHand(group);
    const member = await fetchMember(company, memberId, transaction);
    if (!member) return;
    await dropFromRoster(context, memberId, {
      note: msg('{name} removed {member}', { name: actor.name, member: member.name }),
    });
  });
  await forgetUnreadReplies(request.company, conversationId, [memberId]);
});

export const leave = action({ schema: groupSchema }, async (request) => {
  const { id, name } = request.caller;
  await withGroup(request, (context) => {
    checkIsRunByHand(context.group);
    return dropFromRoster(context, id, { note: msg('{name} left', { name }), mayReturn: true });
  });
  await forgetUnreadReplies(request.company, request.input.conversationId, [id]);
});

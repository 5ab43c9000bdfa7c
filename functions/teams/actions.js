import { nameList } from '@muster/domain/directory/names';
import { resolveEdit } from '@muster/domain/edits';
import { Refusal } from '@muster/domain/refusal';
import {
  addToGroupSchema,
  createTeamSchema,
  groupSchema,
  joinTeamSchema,
  removeFromGroupSchema,
  renameGroupSchema,
  teamCodeSchema,
} from '@muster/domain/teams/schemas';
import { msg, t } from '@muster/domain/words';
import { lookUpInviteCode, prepareInviteCode } from '../directory/inviteCodes.js';
import { startGroup } from '../chat/groups.js';
import { fetchActiveMembers, fetchMember } from '../directory/members.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { wholeOrEdit } from '../platform/edits.js';
import { addToRoster, changeGroup, dropFromRoster, groupRef } from './roster.js';

const NOT_IN_GROUP = msg('You are not in this group.');

const withGroup = ({ input, caller, company }, work) =>
  inTransaction(async (transaction) => {
    const group = await fetchRow(groupRef(company, input.conversationId), transaction);
    if (!group || group.type === 'direct') throw denied(NOT_IN_GROUP);
    await work({ transaction, company, group, actor: caller }, input);
  });

/** What any of a group's members may do or, with `creatorOnly`, its creator. */
const groupAction = ({ schema, creatorOnly = false }, work) =>
  action({ schema }, (request) =>
    withGroup(request, (context, input) => {
      const { group, actor } = context;
      if (!group.memberIds.includes(actor.id)) throw denied(NOT_IN_GROUP);
      if (creatorOnly && group.creatorId !== actor.id) {
        throw denied(
          group.type === 'team'
            ? t('Only the team’s owner can do this.')
            : t('Only the group’s owner can do this.'),
        );
      }
      return work(context, input);
    }),
  );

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
  { schema: teamCodeSchema, creatorOnly: true },
  async (context, { code }) => {
    const { transaction, company, group, actor } = context;
    if (group.type !== 'team') throw new Refusal(t('Only a team has an invite code.'));
    const invite = { companyId: company.id, target: group.id, code };
    const reserveCode = await prepareInviteCode(transaction, invite);
    if (reserveCode())
      changeGroup(context, {}, msg('{name} replaced the invite code', { name: actor.name }));
  },
);

const renameSchema = wholeOrEdit(renameGroupSchema, ['conversationId']);

export const rename = groupAction({ schema: renameSchema }, (context, { seen, ...changes }) => {
  const { group, actor } = context;
  const { name = group.name } = resolveEdit(group, { changes, seen });
  if (name === group.name) return;
  changeGroup(
    context,
    { name },
    msg(
      '{type, select, team {{name} renamed the team to {title}} other {{name} renamed the group to {title}}}',
      { type: group.type, name: actor.name, title: name },
    ),
  );
});

export const addMembers = groupAction({ schema: addToGroupSchema }, async (context, input) => {
  const { transaction, company, group, actor } = context;
  const ids = [...new Set(input.memberIds)].filter((id) => !group.memberIds.includes(id));
  if (ids.length === 0) return;
  const members = await fetchActiveMembers(company, ids, { field: 'memberIds', transaction });
  addToRoster(
    context,
    ids,
    msg('{name} added {names}', { name: actor.name, names: nameList(members) }),
  );
});

export const removeMember = groupAction(
  { schema: removeFromGroupSchema, creatorOnly: true },
  async (context, { memberId }) => {
    const { transaction, company, actor } = context;
    const member = await fetchMember(company, memberId, transaction);
    if (!member) return;
    await dropFromRoster(context, memberId, {
      note: msg('{name} removed {member}', { name: actor.name, member: member.name }),
    });
  },
);

export const leave = action({ schema: groupSchema }, (request) => {
  const { id, name } = request.caller;
  return withGroup(request, (context) =>
    dropFromRoster(context, id, { note: msg('{name} left', { name }), mayReturn: true }),
  );
});

import { newInviteCode } from '../auth/account';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { appLink } from '../device/links';
import { uploadMedia } from '../media/upload';

export const createTeam = (input) => call('teams.createTeam', input);

export const joinTeam = (input) => call('teams.joinTeam', input);

export const editGroupDetails = (input) => call('teams.editDetails', input);

/** A null `photoUrl` removes the photo. */
export async function setGroupPhoto({ conversationId, photoUrl, ...scope }) {
  const parentPath = companyPath(scope.companyId, 'conversations', conversationId);
  if (photoUrl) await uploadMedia({ ...scope, urls: [photoUrl] }, parentPath, () => {});
  await call('teams.setPhoto', { conversationId, photoUrl });
}

export const setGroupRights = (input) => call('teams.setRights', input);

export const setGroupOwner = (input) => call('teams.setOwner', input);

export const handGroupOn = (input) => call('teams.handOn', input);

export const addToGroup = (input) => call('teams.addMembers', input);

export const removeFromGroup = (input) => call('teams.removeMember', input);

export const leaveGroup = (input) => call('teams.leave', input);

export const replaceTeamCode = (conversationId) =>
  call('teams.replaceCode', { conversationId, code: newInviteCode() });

/** Opens the Join screen with the code filled in. */
export const joinTeamLink = (code) => appLink('join-team', { code });

export const watchMyTeams = ({ companyId, memberId }, listener) =>
  watchQuery(
    {
      path: companyPath(companyId, 'conversations'),
      where: [
        ['memberIds', 'array-contains', memberId],
        ['type', '==', 'team'],
      ],
      orderBy: [['name', 'asc']],
    },
    listener,
  );

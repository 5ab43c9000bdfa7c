export default [
  { name: 'GroupInfo', path: 'chat/:conversationId/info', tab: 'Messages' },
  { name: 'NewTeam', path: 'new-team', tab: 'Messages' },
  { name: 'JoinTeam', path: 'join-team', tab: 'Messages' },
  { name: 'TeamInvites', path: 'me/teams', tab: 'Me' },
];

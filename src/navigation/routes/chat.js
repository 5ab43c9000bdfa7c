export default [
  { name: 'Chat', path: 'chat/:conversationId', tab: 'Messages' },
  { name: 'NewChat', path: 'new-chat', tab: 'Messages' },
  { name: 'NewGroup', path: 'new-group', tab: 'Messages' },
];

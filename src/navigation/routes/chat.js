export default [
  { name: 'Chat', path: 'chat/:conversationId', tab: 'Messages', follows: 'threadId' },
  { name: 'NewChat', path: 'new-chat', tab: 'Messages' },
  { name: 'NewGroup', path: 'new-group', tab: 'Messages' },
  { name: 'Saved', path: 'saved', tab: 'Messages' },
  { name: 'ManagedChats', path: 'admin/chats', tab: 'Admin', role: 'admin' },
];

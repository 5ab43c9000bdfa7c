export { default as ChatScreen } from './ChatScreen';
export { default as NewChatScreen } from './NewChatScreen';
export { default as NewGroupScreen } from './NewGroupScreen';

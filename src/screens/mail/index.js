export { default as LinkedMailboxScreen } from './LinkedMailboxScreen';
export { default as MailScreen } from './MailScreen';

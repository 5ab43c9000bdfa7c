export default [
  { name: 'Mail', path: 'mail', tab: 'Work' },
  { name: 'LinkedMailbox', path: 'me/mailbox', tab: 'Me' },
];

export default [
  { name: 'Mail', path: 'mail' },
  { name: 'LinkedMailbox', path: 'me/mailbox', tab: 'Me' },
];

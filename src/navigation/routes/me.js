export default [
  { name: 'EditProfile', path: 'me/profile', tab: 'Me' },
  { name: 'Account', path: 'me/account', tab: 'Me' },
];

export default [
  { name: 'EditProfile', path: 'me/profile', tab: 'Me' },
  { name: 'Account', path: 'me/account', tab: 'Me' },
  { name: 'Devices', path: 'me/devices', tab: 'Me' },
];

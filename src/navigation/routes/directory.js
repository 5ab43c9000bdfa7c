export default [{ name: 'Profile', path: 'people/:memberId', tab: 'Directory' }];

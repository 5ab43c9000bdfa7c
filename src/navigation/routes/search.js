export default [{ name: 'Search', path: 'search', tab: 'Messages' }];

export default [{ name: 'Unsent', path: 'unsent' }];

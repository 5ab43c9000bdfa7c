import { asPushChange } from './pushChange';

const changesPushes = ({ path, fields }) =>
  path.endsWith('/settings/notifications') || (path.includes('/chatStates/') && 'muted' in fields);

export const pushChangeMigration = {
  format: 2,
  shelf: 'outbox',
  change: (item) => (changesPushes(item) ? asPushChange(item) : item),
};

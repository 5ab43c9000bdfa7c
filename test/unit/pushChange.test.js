import { pushChangeMigration } from '../../src/services/notifications/migrations';

const migrated = (below, fields, serverTimes) =>
  pushChangeMigration.change({ path: `companies/acme/members/ann/${below}`, fields, serverTimes });

test('a mute or setting that a released app left unsent gets the stamp that the rules ask for', () => {
  expect([
    migrated('chatStates/crew', { muted: true }, ['updatedAt']),
    migrated('settings/notifications', { hidePreviews: true }),
    migrated('chatStates/crew', { pinned: true }, ['updatedAt']),
  ]).toMatchObject([
    { fields: { muted: true, companyId: 'acme' }, serverTimes: ['updatedAt', 'pushChangedAt'] },
    { fields: { hidePreviews: true, companyId: 'acme' }, serverTimes: ['pushChangedAt'] },
    { fields: { pinned: true }, serverTimes: ['updatedAt'] },
  ]);
});

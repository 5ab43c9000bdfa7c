/** It does not say which version was seen. The report is marked again when it is next opened. */
export const readMarkMigration = {
  format: 2,
  shelf: 'outbox',
  change: (item) => (item.call?.name === 'reports.markRead' ? null : item),
};

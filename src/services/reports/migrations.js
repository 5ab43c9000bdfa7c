import { plainReport } from '@muster/domain/reports/templates';

/** It does not say which version was seen. The report is marked again when it is next opened. */
export const readMarkMigration = {
  format: 2,
  shelf: 'outbox',
  change: (item) => (item.call?.name === 'reports.markRead' ? null : item),
};

export const reportReadersMigration = {
  format: 2,
  shelf: 'outbox',
  change: (item) =>
    item.path.includes('/reports/') && item.fields.recipientId
      ? { ...item, fields: { ...item.fields, ...plainReport(item.fields) } }
      : item,
};

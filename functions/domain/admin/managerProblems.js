import { t } from '../words.js';

export const unclearManager = ({ row, manager }, matches) => ({
  row,
  field: 'manager',
  message:
    matches.length === 0
      ? t('The manager “{manager}” is neither in this sheet nor in the company.', { manager })
      : t('The manager “{manager}” could be {count} people. Give their email instead.', {
          manager,
          count: matches.length,
        }),
});

export const managerLoop = ({ row, name, manager }) => ({
  row,
  field: 'manager',
  message: t('{name} cannot report to “{manager}”: the managers would form a loop.', {
    name,
    manager,
  }),
});

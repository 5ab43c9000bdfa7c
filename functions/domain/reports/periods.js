import { addDays, formatDate, shiftDate, startOfMonth, startOfWeek } from '../calendar.js';

export const REPORT_TYPES = {
  daily: { label: 'Daily', unit: 'days', startOf: (date) => date, pattern: 'EEE d MMM yyyy' },
  weekly: { label: 'Weekly', unit: 'weeks', startOf: startOfWeek, pattern: "'Week of' d MMM yyyy" },
  monthly: { label: 'Monthly', unit: 'months', startOf: startOfMonth, pattern: 'MMMM yyyy' },
};

export const periodStartOf = (type, date) => REPORT_TYPES[type].startOf(date);

export const shiftPeriod = ({ type, periodStart }, count) =>
  shiftDate(periodStart, { [REPORT_TYPES[type].unit]: count });

export const spanOfPeriod = (period) => ({
  startDate: period.periodStart,
  endDate: addDays(shiftPeriod(period, 1), -1),
});

/** Whether the day with this account is one to report on, in a report of this type. */
export const callsForReport = (type, { hasWorkBegun, workplace }) =>
  hasWorkBegun && (type !== 'daily' || workplace.expectsReports);

export const formatPeriod = ({ type, periodStart }) =>
  formatDate(periodStart, REPORT_TYPES[type].pattern);

/** There is one report for an author, type and period, and its id says so. */
export const reportIdOf = (authorId, { type, periodStart }) => `${authorId}_${type}_${periodStart}`;

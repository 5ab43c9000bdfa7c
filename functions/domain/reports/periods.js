import { addDays, dateWords, shiftDate, startOfMonth, startOfWeek } from '../calendar.js';
import { capitalised } from '../text.js';
import { msg, say } from '../words.js';

export const REPORT_TYPES = {
  daily: {
    label: msg('Daily'),
    every: 'day',
    unit: 'days',
    startOf: (date) => date,
    wordsOf: (date) => dateWords(date, 'yMMMEd'),
  },
  weekly: {
    label: msg('Weekly'),
    every: 'week',
    unit: 'weeks',
    startOf: startOfWeek,
    wordsOf: (date) => msg('Week of {date}', { date: dateWords(date) }),
  },
  monthly: {
    label: msg('Monthly'),
    every: 'month',
    unit: 'months',
    startOf: startOfMonth,
    wordsOf: (date) => dateWords(date, 'yMMMM'),
  },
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

export const periodWords = ({ type, periodStart }) => REPORT_TYPES[type].wordsOf(periodStart);

export const formatPeriod = (period) => capitalised(say(periodWords(period)));

/** There is one report for an author, type and period, and its id says so. */
export const reportIdOf = (authorId, { type, periodStart }) => `${authorId}_${type}_${periodStart}`;

// A company's `hourRules` and a member's `patterns` are lists of versions, from the oldest on. Each
// holds `since` a date, so that a change leaves the days before it as they were.
import { formatDate } from '../calendar.js';
import { t } from '../words.js';

/** Lengths are minutes, and a threshold of null is off. */
const NO_RULES = {
  graceMinutes: 0,
  hasBreakButton: false,
  breakAfter: null,
  breakMinutes: 30,
  dailyAfter: null,
  weeklyAfter: null,
  weekStartsOn: 1,
  leastRest: 11 * 60,
};

export const versionOn = (date, versions = []) => versions.findLast(({ since }) => since <= date);

/** The list with a version that replaces all from its date on. */
export const withVersion = (version, versions = []) => [
  ...versions.filter(({ since }) => since < version.since),
  version,
];

/** Why a company's setting cannot hold from its date on, or null if it can. */
export const obstacleToVersion = ({ since }, { closedUntil }) =>
  since <= closedUntil
    ? t('Payroll is closed until {date}. Choose a later day.', { date: formatDate(closedUntil) })
    : null;

export const latestHourRules = (company) => company.hourRules?.at(-1) ?? NO_RULES;

export const hourRulesOn = (date, company) => versionOn(date, company.hourRules) ?? NO_RULES;

/** The unpaid break that so many `minutes` at work call for: a shift's own, or the automatic one. */
export const breakDue = (minutes, ownBreak = 0, { breakAfter, breakMinutes }) =>
  Math.max(ownBreak, minutes > (breakAfter ?? Infinity) ? breakMinutes : 0);

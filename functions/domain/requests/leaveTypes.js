// `company.leaveTypes` holds a company's own types by id, and what it has changed of the usual ones.
// A type's `policies` are by the year from which they hold, so that a change rewrites no earlier year.
import { fold } from '../text.js';
import { inEnglish, msg, say } from '../words.js';

const USUAL = {
  annual: { label: msg('Annual'), title: msg('Annual leave') },
  sick: { label: msg('Sick'), title: msg('Sick leave') },
  personal: { label: msg('Personal'), title: msg('Personal leave') },
  parental: { label: msg('Parental'), title: msg('Parental leave') },
  unpaid: { label: msg('Unpaid'), title: msg('Unpaid leave'), isPaid: false },
};

export const NEW_LEAVE_TYPE = {
  isOn: true,
  isPaid: true,
  mayGoBelowZero: false,
  countsAtOnce: false,
  policies: {},
};

export const isUsualLeaveType = (id) => Object.keys(USUAL).includes(id);

export function leaveTypesOf({ leaveTypes = {} }) {
  const ids = new Set([...Object.keys(USUAL), ...Object.keys(leaveTypes).sort()]);
  return [...ids].map((id) => {
    const { name } = leaveTypes[id] ?? {};
    return { id, ...NEW_LEAVE_TYPE, label: name, title: name, ...USUAL[id], ...leaveTypes[id] };
  });
}

export const leaveTypeNamed = (id, company) => leaveTypesOf(company).find((type) => type.id === id);

export const isCalled = (name, { label, title }) =>
  [label, title].some((words) => [say(words), inEnglish(words)].map(fold).includes(fold(name)));

/** A request keeps the name that a company's own type had when it was sent. */
export const leaveTitleOf = ({ leaveType, leaveName }) => leaveName ?? USUAL[leaveType].title;

/** `{ allowance, carryOver, lapsesOn }`, or null in a year in which the type keeps no balance. */
export function policyIn(year, { policies }) {
  const since = Math.max(...Object.keys(policies).filter((from) => from <= year));
  return policies[since] ?? null;
}

export const typesWithBalance = (year, company) =>
  leaveTypesOf(company).filter((type) => policyIn(year, type));

export const keepsBalances = (company) =>
  leaveTypesOf(company).some(({ policies }) => Object.values(policies).some(Boolean));

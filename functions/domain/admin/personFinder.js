import { parseEmail, parsePhone } from '../auth/contact.js';
import { groupBy } from '../groupBy.js';
import { fold } from '../text.js';

// Sorted, so that "Reyes, Dana" is "Dana Reyes".
const nameKey = (name) =>
  fold(name)
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.sort()
    .join(' ') ?? name;

/** Returns a function that gives everyone whom a cell could mean by email, number, name or phone. */
export function createPersonFinder(people, country) {
  const byEmail = groupBy(people, ({ email }) => email);
  const byPhone = groupBy(people, ({ phone }) => phone);
  const byNumber = groupBy(people, ({ staffNumber }) => staffNumber);
  const byName = groupBy(people, ({ name }) => nameKey(name));

  return (text) =>
    byEmail.get(parseEmail(text)) ??
    byNumber.get(text) ??
    byName.get(nameKey(text)) ??
    byPhone.get(parsePhone(text, country)) ??
    [];
}

export const unclearManager = ({ row, manager }, matches) => ({
  row,
  message:
    matches.length === 0
      ? `The manager “${manager}” is neither in this sheet nor in the company.`
      : `The manager “${manager}” could be ${matches.length} people. Give their email instead.`,
});

export const managerLoop = ({ row, name, manager }) => ({
  row,
  message: `${name} cannot report to “${manager}”: the managers would form a loop.`,
});

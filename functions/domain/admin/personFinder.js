import { parseEmail, parsePhone } from '../directory/contact.js';
import { staffNumberKey } from '../directory/records.js';
import { groupBy } from '../groupBy.js';
import { fold } from '../text.js';
import { t } from '../words.js';

// "Dana Reyes (1042)", or "Dana Reyes 1042".
const NAME_AND_NUMBER = /^(\p{L}[^\d(]*) \(?([a-z-]*\d[\w-]*)\)?$/iu;

// Sorted, so that "Reyes, Dana" is "Dana Reyes".
export const nameKey = (name) =>
  fold(name)
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.sort()
    .join(' ') ?? name;

/** Returns a function that gives everyone whom a cell could mean by email, number, name or phone. */
export function createPersonFinder(people, country) {
  const byEmail = groupBy(people, ({ email }) => email);
  const byPhone = groupBy(people, ({ phone }) => phone);
  const byNumber = groupBy(people, ({ staffNumber }) => staffNumberKey(staffNumber));
  const byName = groupBy(people, ({ name }) => nameKey(name));

  const find = (text) =>
    byEmail.get(parseEmail(text)) ??
    byNumber.get(staffNumberKey(text)) ??
    byName.get(nameKey(text)) ??
    byPhone.get(parsePhone(text, country));

  return (text) => {
    const [, name, number] = NAME_AND_NUMBER.exec(text) ?? [];
    return find(text) ?? (number && (find(number) ?? find(name))) ?? [];
  };
}

export const unclearManager = ({ row, manager }, matches) => ({
  row,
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
  message: t('{name} cannot report to “{manager}”: the managers would form a loop.', {
    name,
    manager,
  }),
});

import { parseEmail, parsePhone } from './contact.js';
import { staffNumberKey } from './records.js';
import { groupBy } from '../groupBy.js';
import { fold } from '../text.js';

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

import { listOf } from '../text.js';
import { inEnglish, msg, say, t } from '../words.js';

const MOST_NAMED = 3;

/** What is stored for the name of someone who has deleted their account. */
export const ERASED_NAME = inEnglish(msg('Former member'));

/** The name to show beside something that a member wrote or did. */
export const nameOf = (member) =>
  member?.active === false ? t('Former member') : (member?.name ?? t('Colleague'));

/** The name where pay or leave may still be owed, so a leaver keeps theirs. */
export const payeeNameOf = (member) =>
  member?.active === false && member.name !== ERASED_NAME
    ? say([member.name, nameOf(member)])
    : nameOf(member);

export const firstNameOf = (member) =>
  member?.active ? member.name.split(' ')[0] : nameOf(member);

export function initialsOf(name) {
  const letters = name.split(' ').map(([first]) => first);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}

/** Words for "Ann Lee, Ben Ito, Cat Roy and 4 more". */
export function nameList(members) {
  const names = members.slice(0, MOST_NAMED).map(nameOf);
  const count = members.length - MOST_NAMED;
  return count > 0 ? msg('{names} and {count, number} more', { names, count }) : listOf(names);
}

export const listNames = (members) => say(nameList(members));

export const countPeople = (count) =>
  t('{count, plural, one {# person} other {# people}}', { count });

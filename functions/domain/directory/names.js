import { formatCount, plural } from '../text.js';

const MOST_NAMED = 3;

/** The name to show beside something that a member wrote or did. */
export const nameOf = (member) =>
  member?.active === false ? 'Former member' : (member?.name ?? 'Colleague');

export const firstNameOf = (member) =>
  member?.active ? member.name.split(' ')[0] : nameOf(member);

export function initialsOf(name) {
  const letters = name.split(' ').map(([first]) => first);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}

/** "Ann Lee, Ben Ito, Cat Roy and 4 more". */
export function listNames(members) {
  const names = members.slice(0, MOST_NAMED).map(nameOf).join(', ');
  const more = members.length - MOST_NAMED;
  return more > 0 ? `${names} and ${formatCount(more)} more` : names;
}

export const countPeople = (count) => plural(count, 'person', 'people');

// An audience is a list of keys: 'everyone', or `department:<id>`, `workplace:<id>` and `member:<id>`.
// A member has the keys that name them, and is in each audience that shares one.
import { msg } from '../words.js';
import { nameList } from './names.js';
import { ancestorsOf } from './tree.js';
import { MAIN_WORKPLACE } from './workplaces.js';

export const EVERYONE = 'everyone';

/** `kind` is 'department', 'workplace' or 'member'. */
export const audienceKey = (kind, id) => `${kind}:${id}`;

/** The ids of one kind that an audience names. */
export const idsNamed = (audience, kind) =>
  audience.filter((key) => key.startsWith(`${kind}:`)).map((key) => key.slice(kind.length + 1));

/** At most 13, so one query can take them all. A department includes all those below it. */
export function audienceKeysOf({ id, active, departmentId, workplaceId }, departmentsById) {
  if (!active) return [];
  const parentOf = (child) => (child === id ? departmentId : departmentsById.get(child)?.parentId);
  return [
    EVERYONE,
    audienceKey('member', id),
    audienceKey('workplace', workplaceId ?? MAIN_WORKPLACE),
    ...ancestorsOf(id, parentOf).map((each) => audienceKey('department', each)),
  ];
}

export const isInAudience = (audience, keys) => keys.some((key) => audience.includes(key));

/** Those of `members` whom an audience includes. */
export function membersIn(audience, members, departmentsById) {
  const named = new Set(audience);
  return members.filter((member) =>
    audienceKeysOf(member, departmentsById).some((key) => named.has(key)),
  );
}

const idIn = (key) => key.split(':')[1];

/** Without what has been deleted, or has left, since it was chosen. */
export const withoutGone = (audience, namesById) =>
  audience.filter((key) => key === EVERYONE || namesById.has(idIn(key)));

/** Words for "Sales, North depot and Ann Lee". */
export function audienceWords(audience, namesById) {
  if (audience.includes(EVERYONE)) return msg('Everyone');
  const names = withoutGone(audience, namesById).map((key) => namesById.get(idIn(key)));
  return names.length > 0 ? nameList(names.map((name) => ({ name }))) : msg('Nobody');
}

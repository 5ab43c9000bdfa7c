import { nameKey } from '../directory/personFinder.js';

const marksOf = ({ name, company = '', phone, email }) => ({
  name: nameKey(name),
  company: nameKey(company),
  phone,
  email,
});

const keysOf = ({ name, company, phone, email }) =>
  [`${name}|${company}`, phone, email].filter(Boolean);

const agrees = (a, b, field) => !a[field] || !b[field] || a[field] === b[field];

/** One name, and either a contact in common or none that differs. A switchboard alone proves nothing. */
const isSame = (a, b) =>
  a.name === b.name &&
  agrees(a, b, 'company') &&
  (['phone', 'email'].some((field) => a[field] && a[field] === b[field]) ||
    ['phone', 'email'].every((field) => agrees(a, b, field)));

/** Leads or customers, by what they share. `find` gives the one that is the `same`, and all that are `alike`. */
export function createDuplicateFinder(records) {
  const [byKey, byNamedKey] = [new Map(), new Map()];
  const append = (map, key, value) =>
    map.has(key) ? map.get(key).push(value) : map.set(key, [value]);

  function add(record) {
    const marks = marksOf(record);
    for (const key of keysOf(marks)) {
      append(byKey, key, record);
      append(byNamedKey, `${marks.name}|${key}`, { record, marks });
    }
  }

  function find(record, most) {
    const marks = marksOf(record);
    const keys = keysOf(marks);
    const namesakes = keys.flatMap((key) => byNamedKey.get(`${marks.name}|${key}`) ?? []);
    const alike = keys.flatMap((key) => byKey.get(key)?.slice(0, most) ?? []);
    return {
      same: namesakes.findLast((known) => isSame(marks, known.marks))?.record,
      alike: [...new Set(alike)].slice(0, most),
    };
  }

  records.forEach(add);
  return { add, find };
}

export function likelyDuplicatesFirst(record, others) {
  const isLikely = (other) =>
    ['name', 'company', 'phone', 'email'].some(
      (field) => record[field] && record[field].toLowerCase() === other[field].toLowerCase(),
    );
  return [...new Set([...others.filter(isLikely), ...others])];
}

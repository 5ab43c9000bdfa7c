// An edit is `{ changes, seen }`: the fields that a person changed, and what they saw there before.
import isEqual from 'fast-deep-equal';
import { Refusal } from './refusal.js';
import { excerpt } from './text.js';
import { t } from './words.js';

const CLASH = 'aborted';
const QUOTED_LENGTH = 120;

export const pick = (fields, names) =>
  Object.fromEntries(names.filter((name) => name in fields).map((name) => [name, fields[name]]));

export function editOf(before, after) {
  const names = Object.keys(after).filter((name) => !isEqual(before[name], after[name]));
  return { changes: pick(after, names), seen: pick(before, names) };
}

export const hasChanges = ({ changes }) => Object.keys(changes).length > 0;

/** An edit as an action takes it. */
export function editInput(before, after) {
  const { changes, seen } = editOf(before, after);
  return { ...changes, seen };
}

// Rows, such as a claim's lines, have an order and change as one value.
const isMerged = (value) => Array.isArray(value) && !value.some((item) => typeof item === 'object');

function mergeLists(stored, wanted, seen) {
  const [isStored, isWanted, wasSeen] = [stored, wanted, seen].map((list) => new Set(list));
  return [
    ...wanted.filter((item) => isStored.has(item) || !wasSeen.has(item)),
    ...stored.filter((item) => !isWanted.has(item) && !wasSeen.has(item)),
  ];
}

/** The changes as they apply to `stored`. A list keeps what was added to it, or taken from it, elsewhere. */
export const changesOver = (stored, { changes, seen }) =>
  Object.fromEntries(
    Object.entries(changes).map(([name, value]) => {
      const versions = [stored[name], value, seen[name]];
      return [name, versions.every(isMerged) ? mergeLists(...versions) : value];
    }),
  );

const clashes = (stored, wanted, seen) =>
  stored !== undefined && !isMerged(stored) && !isEqual(stored, seen) && !isEqual(stored, wanted);

/** Like `changesOver`, but it refuses to replace a value that the person has not seen. */
export function resolveEdit(stored, { changes, seen = {} }) {
  const field = Object.keys(seen).find((name) => clashes(stored[name], changes[name], seen[name]));
  if (!field) return changesOver(stored, { changes, seen });

  const value = stored[field];
  const isReadable =
    value && typeof value !== 'object' && field in changes && !/(Id|At)$/.test(field);
  const message = isReadable
    ? t('This was changed elsewhere to “{value}”. Send yours again to replace that.', {
        value: excerpt(String(value), QUOTED_LENGTH),
      })
    : t('This was changed elsewhere. Send yours again to replace that.');
  throw new Refusal(message, { code: CLASH, field });
}

/** What an edit has `seen` after `error`. Once the person is told of a clash, it stops them no more. */
export function seenAfter(error, seen) {
  if (error.code !== CLASH || !seen) return seen;
  const { [error.field]: told, ...rest } = seen;
  return rest;
}

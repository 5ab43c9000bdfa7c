import {
  changesOver,
  editOf,
  hasChanges,
  pick,
  resolveEdit,
  seenAfter,
} from '@muster/domain/edits';

// The form changes its values in place, and the store freezes what it holds.
const copyOf = (value) => JSON.parse(JSON.stringify(value));

/**
 * Knows which of a form's values the person has changed since `start`, and what they saw there.
 * Each method takes the values as they are now. A `draft` is `{ changes, seen, attempt }`.
 */
export function trackFormEdit(start, draft) {
  let base = start;
  let seenEarlier = {};
  let attempt = draft?.attempt ?? null;

  function editIn(values) {
    const { changes, seen } = editOf(base, values);
    seenEarlier = pick(seenEarlier, Object.keys(changes));
    return { changes, seen: { ...seen, ...seenEarlier } };
  }

  function layOver(stored, { changes, seen }) {
    base = { ...base, ...stored };
    // A list is merged here, so what was changed in it elsewhere has now been seen.
    seenEarlier = pick(
      seen,
      Object.keys(seen).filter((name) => !Array.isArray(seen[name])),
    );
    return { ...base, ...pick(changesOver(base, { changes, seen }), Object.keys(base)) };
  }

  const startingValues = draft ? layOver(start, draft) : start;

  return {
    startingValues,

    isRestored: hasChanges(editIn(startingValues)),

    /** The values once the record has become `stored`: the fields that were not touched follow it. */
    follow: (values, stored) => layOver(stored, editIn(values)),

    draftOf(values) {
      const edit = editIn(values);
      return hasChanges(edit) ? copyOf({ ...edit, attempt }) : null;
    },

    /** Throws, once for each field, if the person is about to replace what they have not seen. */
    refuseClash(values) {
      try {
        resolveEdit(base, editIn(values));
      } catch (error) {
        seenEarlier = seenAfter(error, seenEarlier);
        throw error;
      }
    },

    /** The same values are the same request, and keep its ids. Any others are a new one. */
    beginAttempt(values, newIds) {
      const request = JSON.stringify(values);
      if (attempt?.request !== request) attempt = { request, ids: newIds() };
    },

    attemptIds: () => attempt?.ids,

    /** Forgets the changes, and returns the values without them or, if they were `saved`, with them. */
    startAfresh(saved = base) {
      base = copyOf(saved);
      seenEarlier = {};
      return base;
    },
  };
}

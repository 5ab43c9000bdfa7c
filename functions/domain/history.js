const MOST_KEPT = 100;

/** A record's `history` with one more step, `{ event, memberId, comment, writeId }`. */
export const withStep = (record, step) =>
  [...(record?.history ?? []), { ...step, at: Date.now() }].slice(-MOST_KEPT);

/** True if this write was applied before, so that a late retry never undoes what came after it. */
export const hasStep = (record, writeId) =>
  record?.history?.some((step) => step.writeId === writeId) ?? false;

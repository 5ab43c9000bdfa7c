const areas = [];

/**
 * An area's index.js says here what it adds to shared work. Every part is optional.
 *
 * - `jobs`, `urgentJobs`: handlers, by kind. Urgent ones have a sweep of their own.
 * - `tables`: its files in the export of records. See admin/exportRecords.js.
 * - `handover`: `{ count(company, memberId), pass(company, member) }`, for what a leaver holds.
 * - `achievements`: what a drafted report lists. See reports/draft.js.
 * - `linkPages`: what an answer link can open, by kind. See links/answer.js.
 * - `prepareTaking(transaction, call, openCount)`: its part when an open shift is taken. See rota/openShifts.js.
 * - `countUnread(company, memberId)`, `describeUnseen(company, memberId, path)`: for the icon's badge
 *   and for mail, where it has more than notices.
 * - `prepareCompany(transaction, company, founder)`: reads, and resolves to a function that writes.
 * - What it follows: `onMemberChange(company, member, { before, hasChanged })`,
 *   `onCompanyChange(transaction, company, { before, after })`, `onArrival(company, memberId)`,
 *   `onShiftsChanged(company, memberId)`, `onLinkedNotice(company, memberIds, link)` and
 *   `onRecall(company, message)`. Each must be safe to repeat.
 * - `onRequestCut(company, requestId)`, also safe to repeat, once one may have been cancelled or shortened.
 * - `onAudienceChange(company, moves)`, also safe to repeat, for up to 500 people who joined, moved or
 *   left. A move is `{ member, keys, entered, left }`: their audience keys now, and those that changed.
 */
export const declareArea = (area) => areas.push(area);

/** One part of all the declarations, as a list. */
export async function declared(part) {
  // A script or a test may have loaded only the area that it calls.
  await import('../index.js');
  return areas.flatMap((area) => area[part] ?? []);
}

/** Calls that part of each area in turn, and resolves to their results. */
export async function askAreas(part, ...args) {
  const results = [];
  for (const ask of await declared(part)) results.push(await ask(...args));
  return results;
}

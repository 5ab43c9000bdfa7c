import * as areas from './areas.js';

const gather = (part) => Object.assign({}, ...Object.values(areas).map((area) => area[part]));

/**
 * By collection. Every part is optional.
 *
 * - `parties`: the fields that name who reads it, each as 'one' id or 'many'.
 * - `isPrivate`: an admin who is no party cannot read it.
 * - `textsOf(record)`: what search looks in. `timeField` orders the hits, if not `createdAt`.
 * - `commentedBy(name)`: the title of a comment's notice.
 * - `sharedAs`: it can be shared into a chat as a card, whose preview and push say just these words.
 */
export const RECORD_KINDS = gather('records');

/**
 * What a leaver hands over, each to an heir of its own, as `{ label, goesTo, noneLabel, hintOf }`. If
 * nobody is chosen, it `goesTo` the leaver's 'manager' or the 'defaultHeir', or as `noneLabel` says.
 * `hintOf` gets `{ counts, defaultHeir, directReports }`.
 */
export const HANDOVER_KINDS = gather('handover');

export const partiesOf = (collection, record) =>
  Object.keys(RECORD_KINDS[collection].parties).flatMap((field) => record[field]);

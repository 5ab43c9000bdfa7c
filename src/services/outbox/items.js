import { randomUUID } from 'expo-crypto';

export const newClientId = () => randomUUID();

/**
 * Something to store on the server, as plain data that survives a restart.
 *
 * - `path`, `fields`, `serverTimes`: the document and what it gets. Lists show these until it is stored.
 * - `merge`: change only these fields.
 * - `seen`: makes it an edit, which is refused if one of these values has changed elsewhere.
 * - `isSearched`: the edit also renews the record's search terms.
 * - `call`: `{ name, input }` of an action that writes the document in the client's place.
 * - `media`: `{ companyId, memberId, urls }`, uploaded first as belonging to the document.
 * - `id`: the stored document shows that this item landed by holding it as `writeId` or `clientId`.
 * - `lane`: items of one lane are sent in order. By default each document is a lane.
 * - `whenDenied`: the reason to show if the rules refuse it.
 * - `quiet`: bookkeeping that nobody typed. It is never shown as failed or counted as unsent.
 * - `slot`: it replaces waiting items with the same slot, and cannot land after a later one.
 * - `onlyRises`: the rules refuse a step back, which spares an item with a slot the read that sees to that.
 * - `amends`: the id of a document whose creation was rewritten or cancelled on its way. This item waits
 *   for any try at that, and acts only if one has landed.
 * - `onlyIfMissing`: look for the document first, and leave it alone if it exists.
 */
export const outboxItem = ({ id = newClientId(), path, lane = path, fields = {}, ...rest }) => ({
  id,
  path,
  lane,
  fields,
  ...rest,
});

// A read marker means: everything up to this time was on screen, or the reader chose to skip it.
// A `run` is `{ messages, hasEarlier }`: an unbroken part of a chat, oldest first.

export const awaitsReading = (message, memberId, marker) =>
  message.sentAt > marker &&
  message.senderId !== memberId &&
  message.kind !== 'system' &&
  !message.recalled;

/** If not, unread messages may lie between the marker and the run. */
export const reachesMarker = ({ messages, hasEarlier }, marker) =>
  !hasEarlier || messages[0]?.sentAt <= marker;

/** The messages that the marker can move over: those before the first that is neither read nor in `readIds`. */
export function readInOrder(run, { memberId, marker, readIds }) {
  if (!reachesMarker(run, marker)) return [];
  const next = run.messages.find(
    (message) => awaitsReading(message, memberId, marker) && !readIds.has(message.id),
  );
  return run.messages.filter(
    ({ sentAt }) => sentAt > marker && sentAt < (next?.sentAt ?? Infinity),
  );
}

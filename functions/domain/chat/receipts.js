import { SECOND } from '../time.js';

/** How long a message must stay on screen, with the app in front, to count as read. */
export const READ_AFTER = SECOND;

export const wasMemberAt = (conversation, memberId, time) =>
  (conversation.joinedAt[memberId] ?? 0) <= time;

/** Who a message waits on: those who were members when it was sent and still are. */
export const audienceOf = (message, conversation, isActive) =>
  conversation.memberIds.filter(
    (id) =>
      id !== message.senderId && isActive(id) && wasMemberAt(conversation, id, message.sentAt),
  );

/** Who may hold a receipt for a message without being in its audience any more. */
export function departedReadersOf(message, conversation, isActive) {
  const { leftAt, memberIds } = conversation;
  const left = Object.keys(leftAt).filter((id) => leftAt[id] >= message.sentAt);
  return [...new Set([...left, ...memberIds.filter((id) => !isActive(id))])];
}

/** Splits an audience into `read`, as receipts with the latest first, and `unreadIds`. */
export function splitByReceipt(audience, receipts) {
  const waiting = new Set(audience);
  const read = receipts.filter((receipt) => waiting.delete(receipt.memberId));
  return { read: read.sort((a, b) => b.readAt - a.readAt), unreadIds: [...waiting] };
}

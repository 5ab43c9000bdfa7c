import { outranks } from '../dialStatus.js';
import { nameOf } from '../directory/names.js';
import { NO_NEXT_STEP, stepAfter } from './escalation.js';

export const alertIdOf = (sendId, recipientId) => `${sendId}_${recipientId}`;

export const noticeKeyOf = (sendId) => `alert/${sendId}`;

/** One call or SMS. With a `reason`, it was never let through. If `isWithheld`, it had no text. */
export const newTry = (channel, triedAt, reason = null) => ({
  channel,
  triedAt,
  status: reason ? 'failed' : 'queued',
  reason,
  providerRef: null,
  dialledAt: null,
  isWithheld: false,
});

export const latestTryOf = (alert) =>
  Object.fromEntries(Object.keys(newTry()).map((name) => [name, alert[name]]));

/** An alert holds its latest try in its own fields, and an earlier one as `firstTry`. */
export const triesOf = (alert) => [alert.firstTry, alert].filter(Boolean);

/**
 * One recipient's share of an urgent send or, with a `workplaceId`, of a roll-call.
 * The banner shows while it `awaitsConfirmation`. It ends with its roll-call, or at its message's recall.
 */
export const newAlert = (send, { nextObstacle, ...fields }) => ({
  sendId: send.id,
  senderId: send.senderId,
  conversationId: send.conversationId ?? null,
  messageId: send.messageId ?? null,
  workplaceId: send.workplaceId ?? null,
  ...(send.path && { path: send.path }),
  text: send.text,
  mediaUrl: send.mediaUrl ?? null,
  noticeKey: noticeKeyOf(send.id),
  createdAt: send.createdAt,
  updatedAt: send.createdAt,
  ...newTry(send.channel, send.createdAt),
  firstTry: null,
  ...(send.keepTrying ? stepAfter(send.createdAt, 'otherChannel', nextObstacle) : NO_NEXT_STEP),
  toldId: null,
  awaitsConfirmation: true,
  confirmedAt: null,
  endedAt: null,
  answer: null,
  writeIds: [],
  ...fields,
});

/** One with a `path` was raised by Muster itself, about what that opens. */
export const senderNameOf = (alert, sender) => (alert.path ? 'Muster' : nameOf(sender));

export const linkOfSend = (subjectId) => ({ kind: 'alert', subjectId });

export const wasReached = (alert) =>
  triesOf(alert).some(({ status }) => outranks(status, 'failed'));

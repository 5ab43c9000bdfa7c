export const alertIdOf = (sendId, recipientId) => `${sendId}_${recipientId}`;

/** One recipient's share of an urgent send. The banner shows while it `awaitsConfirmation`. */
export const newAlert = (send, fields) => ({
  sendId: send.id,
  senderId: send.senderId,
  conversationId: send.conversationId,
  messageId: send.messageId,
  channel: send.channel,
  text: send.text,
  createdAt: send.createdAt,
  updatedAt: send.createdAt,
  status: 'queued',
  reason: null,
  providerRef: null,
  dialledAt: null,
  awaitsConfirmation: true,
  confirmedAt: null,
  ...fields,
});

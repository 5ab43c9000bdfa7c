import { noticeKeyOf } from '@muster/domain/alerts/records';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { broadcastRef } from '../notifications/notify.js';
import { fetchRow } from '../platform/database.js';

async function fetchEnd(alert, company, transaction) {
  const { sendId, conversationId, messageId, createdAt } = alert;
  if (isRollCall(alert)) {
    const rollCall = await fetchRow(company.collection('rollCalls').doc(sendId), transaction);
    return rollCall?.endedAt ?? null;
  }
  const messageRef = company.collection(`conversations/${conversationId}/messages`).doc(messageId);
  return (await fetchRow(messageRef, transaction))?.recalled ? createdAt : null;
}

/** A notice is keyed by its urgent send, or by the first alert of its part of a roll-call. */
const migrationOf = (collection, fields) => ({
  name: `${collection}-end`,
  collection,
  async change(row, { ref, transaction }) {
    if ('endedAt' in row) return null;
    const company = ref.parent.parent;
    const noticeRef = broadcastRef(company, noticeKeyOf(row.id));
    const [endedAt, notice] = await Promise.all([
      fetchEnd(row, company, transaction),
      fetchRow(noticeRef, transaction),
    ]);
    if (notice)
      transaction.update(noticeRef, { topic: noticeKeyOf(row.sendId ?? row.id), asksToAct: true });
    return { ...fields, endedAt };
  },
});

export default [
  migrationOf('alerts', { nextObstacle: null, isWithheld: false }),
  migrationOf('urgentSends'),
];

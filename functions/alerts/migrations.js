import { isRollCall } from '@muster/domain/alerts/rollCall';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchRow } from '../platform/database.js';
import { totalsRef } from './allowance.js';

async function fetchEnd(alert, company, transaction) {
  const { sendId, conversationId, messageId, createdAt } = alert;
  if (isRollCall(alert)) {
    const rollCall = await fetchRow(company.collection('rollCalls').doc(sendId), transaction);
    return rollCall?.endedAt ?? null;
  }
  const messageRef = company.collection(`conversations/${conversationId}/messages`).doc(messageId);
  return (await fetchRow(messageRef, transaction))?.recalled ? createdAt : null;
}

const withEnd =
  (fields) =>
  async (row, { ref, transaction }) =>
    'endedAt' in row
      ? null
      : { ...fields, endedAt: await fetchEnd(row, ref.parent.parent, transaction) };

export default [
  { name: 'alerts-end', collection: 'alerts', change: withEnd({ nextObstacle: null }) },
  { name: 'urgent-sends-end', collection: 'urgentSends', change: withEnd() },
  {
    name: 'alert-usage-totals',
    collection: 'alertUsage',
    // The empty change marks the month as added, in the same transaction.
    change({ month, call = 0, sms = 0 }, { transaction }) {
      const sums = { month, call: FieldValue.increment(call), sms: FieldValue.increment(sms) };
      transaction.set(totalsRef(month), sums, { merge: true });
      return {};
    },
  },
];

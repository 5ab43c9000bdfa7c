import { noticeKeyOf } from '@muster/domain/alerts/records';
import { retractNotice } from '../notifications/notify.js';
import { fetchRows, inBatch } from '../platform/database.js';
import { failAll } from './dial.js';
import { alertsOfSend, AT_REST, updateAlert } from './store.js';

const RECALLED = { text: 'Recalled message', mediaUrl: null };

/** Takes a recalled message's words out of its alerts, and stops those that have not gone yet. */
export async function withdrawAlerts(company, { id, conversationId }) {
  const sends = company.collection('urgentSends');
  const ofMessage = sends
    .where('conversationId', '==', conversationId)
    .where('messageId', '==', id);

  for (const send of await fetchRows(ofMessage)) {
    const alerts = await fetchRows(alertsOfSend(company, send.id));
    await failAll(
      company,
      alerts.filter(({ dialledAt }) => !dialledAt),
      () => 'the message was recalled',
    );

    await inBatch((batch) => {
      batch.update(sends.doc(send.id), RECALLED);
      for (const alert of alerts) updateAlert(batch, company, alert, { ...RECALLED, ...AT_REST });
      const memberIds = alerts.map((alert) => alert.recipientId);
      retractNotice(batch, company, { key: noticeKeyOf(send.id), memberIds });
    });
  }
}

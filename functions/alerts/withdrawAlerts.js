import { retractNotice } from '../notifications/notify.js';
import { database, fetchRows, serverTime } from '../platform/database.js';
import { failAll } from './dial.js';
import { noticeKeyOf } from './sendUrgent.js';

const text = 'Recalled message';

/** Takes a recalled message's words out of its alerts, and stops those that have not gone yet. */
export async function withdrawAlerts(company, { id, conversationId }) {
  const sends = company.collection('urgentSends');
  const ofMessage = sends
    .where('conversationId', '==', conversationId)
    .where('messageId', '==', id);

  for (const send of await fetchRows(ofMessage)) {
    const alerts = await fetchRows(company.collection('alerts').where('sendId', '==', send.id));
    await failAll(
      company,
      alerts.filter(({ dialledAt }) => !dialledAt),
      () => 'the message was recalled',
    );

    const batch = database().batch();
    batch.update(sends.doc(send.id), { text, mediaUrl: null });
    for (const alert of alerts) {
      const change = { text, awaitsConfirmation: false, updatedAt: serverTime() };
      batch.update(company.collection('alerts').doc(alert.id), change);
    }
    const memberIds = alerts.map((alert) => alert.recipientId);
    retractNotice(batch, company, { key: noticeKeyOf(send.id), memberIds });
    await batch.commit();
  }
}

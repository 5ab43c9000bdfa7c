import { confirmAlertSchema } from '@muster/domain/alerts/schemas';
import { Refusal } from '@muster/domain/refusal';
import { noticeRef } from '../notifications/notify.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { noticeKeyOf } from './sendUrgent.js';

export const confirmAlert = action({ schema: confirmAlertSchema }, ({ input, caller, company }) =>
  inTransaction(async (transaction) => {
    const ref = company.collection('alerts').doc(input.alertId);
    const alert = await fetchRow(ref, transaction);
    if (alert?.recipientId !== caller.id) {
      throw new Refusal('That alert was not sent to you.', { code: 'not-found' });
    }
    if (alert.confirmedAt) return;

    const notice = await transaction.get(noticeRef(company, caller.id, noticeKeyOf(alert.sendId)));
    if (notice.exists) transaction.update(notice.ref, { readAt: serverTime() });
    transaction.update(ref, {
      awaitsConfirmation: false,
      confirmedAt: serverTime(),
      updatedAt: serverTime(),
      writeId: input.writeId,
    });
  }),
);

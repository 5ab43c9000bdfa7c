import { isRollCall, keepsBanner } from '@muster/domain/alerts/rollCall';
import { confirmAlertSchema } from '@muster/domain/alerts/schemas';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { noticeRef, notify } from '../notifications/notify.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { AT_REST, updateAlert } from './store.js';

const WRITE_IDS_KEPT = 20;

function tellOfHelp(transaction, { input: { answer, writeId }, caller, company }, alert) {
  if ((answer === 'help') === (alert.answer === 'help')) return;
  notify(transaction, {
    companyId: company.id,
    key: `answer/${alert.id}/${writeId}`,
    memberIds: [alert.senderId],
    kind: 'rollCalls',
    title:
      answer === 'help'
        ? msg('{name} needs help', { name: caller.name })
        : msg('{name} is safe now', { name: caller.name }),
    body: msg('Open the roll-call board.'),
    path: `/roll-calls/${alert.sendId}`,
  });
}

/** Confirms an urgent alert, or answers a roll-call. An answer can be changed. */
export const confirmAlert = action({ schema: confirmAlertSchema }, (request) =>
  inTransaction(async (transaction) => {
    const { input, caller, company, byLink = null } = request;
    const { alertId, answer, writeId } = input;
    const alert = await fetchRow(company.collection('alerts').doc(alertId), transaction);
    if (alert?.recipientId !== caller.id) {
      throw new Refusal(t('That alert was not sent to you.'), { code: 'not-found' });
    }
    if (isRollCall(alert) !== Boolean(answer)) {
      throw new Refusal(t('A roll-call needs an answer, and other alerts take none.'));
    }
    // A late repeat of one answer must not undo the next.
    if (alert.writeIds.includes(writeId) || ((alert.confirmedAt || alert.endedAt) && !answer))
      return;
    if (alert.endedAt) {
      throw new Refusal(
        t('The roll-call had ended, so nobody was told. If you need help, phone someone.'),
      );
    }

    const notice = await transaction.get(noticeRef(company, caller.id, alert.noticeKey));
    if (notice.exists) transaction.update(notice.ref, { readAt: serverTime() });
    tellOfHelp(transaction, request, alert);
    updateAlert(transaction, company, alert, {
      ...AT_REST,
      awaitsConfirmation: keepsBanner(answer),
      answer,
      byLink,
      seenById: null,
      confirmedAt: serverTime(),
      writeId,
      writeIds: [...alert.writeIds, writeId].slice(-WRITE_IDS_KEPT),
    });
  }),
);

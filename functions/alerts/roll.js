import { alertIdOf, noticeKeyOf } from '@muster/domain/alerts/records';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { HOUR } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { denied } from '../platform/callable.js';
import {
  fetchRow,
  fetchRows,
  fetchRowsById,
  inBatch,
  inTransaction,
  stored,
} from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { fetchClockedIn } from './clockedIn.js';
import { dial } from './dial.js';
import { raise } from './raise.js';
import { updateAlert } from './store.js';

// One that nobody ended must not alarm the next day's shift.
const ASKS_NEWCOMERS_FOR = 12 * HOUR;

export const notAllowed = () => denied(t('Only admins and that workplace’s managers can do this.'));

/** Alerts those of `members` who have no alert yet, so a call that was cut off finishes when repeated. */
const addToRoll = (company, send, members, start) =>
  inTransaction(async (transaction) => {
    const { id: sendId, ...fields } = send;
    const ref = company.collection('rollCalls').doc(sendId);
    const alertIds = members.map(({ id }) => alertIdOf(sendId, id));
    const [begun, existing] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRowsById(company.collection('alerts'), alertIds, transaction),
    ]);
    if (begun && begun.workplaceId !== send.workplaceId) throw notAllowed();
    const hasBegun = !start || isRepeat(begun, start);
    const recipients = members.filter((member, index) => !existing[index]);
    if (recipients.length === 0 || begun?.endedAt) return [];

    const notice = {
      key: noticeKeyOf(alertIdOf(sendId, recipients[0].id)),
      kind: 'rollCalls',
      title: msg('Roll-call at {workplaceName}: are you safe?', {
        workplaceName: send.workplaceName,
      }),
      path: '/alerts',
    };
    const alerts = await raise(transaction, company, { send, recipients, notice });

    if (hasBegun) {
      transaction.update(ref, { recipientCount: begun.recipientCount + alerts.length });
    } else {
      transaction.create(
        ref,
        stored({ ...fields, ...requestMark(start), recipientCount: alerts.length, endedAt: null }),
      );
      audit(
        transaction,
        company,
        start.caller,
        msg('Started a roll-call at {workplaceName}', { workplaceName: send.workplaceName }),
      );
    }
    return alerts;
  });

/** `start` is the call that starts the roll-call, unless it is under way. */
export async function callRoll(company, send, members, start) {
  const alerts = [];
  for (const part of chunk(members, LIMITS.urgentRecipients)) {
    alerts.push(...(await addToRoll(company, send, part, start)));
  }
  await dial(company, alerts);
}

/** Asks a member who has just been clocked in, if a roll-call is under way where they are. */
export async function joinLiveRollCalls(company, memberId) {
  const now = Date.now();
  const unended = await fetchRows(company.collection('rollCalls').where('endedAt', '==', null));
  for (const rollCall of unended.filter(({ createdAt }) => createdAt > now - ASKS_NEWCOMERS_FOR)) {
    const present = await fetchClockedIn(
      company,
      await fetchRow(company),
      rollCall.workplaceId,
      now,
    );
    const newcomers = present.filter(({ id }) => id === memberId);
    await callRoll(company, { ...rollCall, createdAt: now }, newcomers);
    const alert = { id: alertIdOf(rollCall.id, memberId) };
    if (
      newcomers.length > 0 &&
      (await fetchRow(company.collection('alerts').doc(alert.id)))?.isUnpunched
    )
      await inBatch((batch) => updateAlert(batch, company, alert, { isUnpunched: false }));
  }
}

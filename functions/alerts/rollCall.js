import { alertIdOf, noticeKeyOf } from '@muster/domain/alerts/records';
import { overseesRollCalls, rollCallPlacesOf } from '@muster/domain/alerts/rollCall';
import { endRollCallSchema, rollCallSchema } from '@muster/domain/alerts/schemas';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { audit } from '../admin/audit.js';
import { action, denied } from '../platform/callable.js';
import {
  fetchRow,
  fetchRows,
  fetchRowsById,
  inBatch,
  inTransaction,
  serverTime,
  stored,
} from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import { fetchClockedIn } from './clockedIn.js';
import { dial, failAll, isUndialled } from './dial.js';
import { raise } from './raise.js';
import { alertsOfSend, AT_REST, updateAlert } from './store.js';

const notAllowed = () => denied('Only admins and that workplace’s managers can do this.');

/** Alerts those of `members` who have no alert yet, so a call that was cut off finishes when repeated. */
const addToRoll = (request, send, members) =>
  inTransaction(async (transaction) => {
    const { company, caller } = request;
    const { id: sendId, ...fields } = send;
    const ref = company.collection('rollCalls').doc(sendId);
    const alertIds = members.map(({ id }) => alertIdOf(sendId, id));
    const [begun, existing] = await Promise.all([
      fetchRow(ref, transaction),
      fetchRowsById(company.collection('alerts'), alertIds, transaction),
    ]);
    if (begun && begun.workplaceId !== send.workplaceId) throw notAllowed();
    const hasBegun = isRepeat(begun, request);
    const recipients = members.filter((member, index) => !existing[index]);
    if (recipients.length === 0 || begun?.endedAt) return [];

    const notice = {
      key: noticeKeyOf(alertIdOf(sendId, recipients[0].id)),
      kind: 'rollCalls',
      title: `Roll-call at ${send.workplaceName}: are you safe?`,
      path: '/alerts',
    };
    const alerts = await raise(transaction, company, { send, recipients, notice });

    if (hasBegun) {
      transaction.update(ref, { recipientCount: begun.recipientCount + alerts.length });
    } else {
      transaction.create(
        ref,
        stored({
          ...fields,
          ...requestMark(request),
          recipientCount: alerts.length,
          endedAt: null,
        }),
      );
      audit(transaction, company, caller, `Started a roll-call at ${send.workplaceName}`);
    }
    return alerts;
  });

export const startRollCall = action({ who: 'manager', schema: rollCallSchema }, async (request) => {
  const { input, caller, company } = request;
  const { sendId, ...content } = input;
  const companyRow = await fetchRow(company);
  const workplace = rollCallPlacesOf(caller, companyRow).find(({ id }) => id === input.workplaceId);
  // With an urgent send's id, ending the roll-call would stop that send's alerts.
  if (!workplace || (await fetchRow(company.collection('urgentSends').doc(sendId))))
    throw notAllowed();

  const now = Date.now();
  const present = await fetchClockedIn(company, companyRow, workplace.id, now);
  if (present.length === 0) throw new Refusal(`Nobody is clocked in at ${workplace.officeName}.`);

  const send = {
    id: sendId,
    senderId: caller.id,
    ...content,
    workplaceName: workplace.officeName,
    keepTrying: true,
    createdAt: now,
  };
  const alerts = [];
  for (const part of chunk(present, LIMITS.urgentRecipients)) {
    alerts.push(...(await addToRoll(request, send, part)));
  }
  await dial(company, alerts);
  return { sendId };
});

export const endRollCall = action(
  { who: 'manager', schema: endRollCallSchema },
  async ({ input: { sendId }, caller, company }) => {
    const companyRow = await fetchRow(company);
    await inTransaction(async (transaction) => {
      const ref = company.collection('rollCalls').doc(sendId);
      const rollCall = await fetchRow(ref, transaction);
      if (!rollCall || !overseesRollCalls(caller, rollCall.workplaceId, companyRow))
        throw notAllowed();
      if (rollCall.endedAt) return;
      transaction.update(ref, { endedAt: serverTime() });
      audit(transaction, company, caller, `Ended the roll-call at ${rollCall.workplaceName}`);
    });

    const alerts = await fetchRows(alertsOfSend(company, sendId));
    const open = alerts.filter((alert) => alert.awaitsConfirmation);
    for (const part of chunk(open, LIMITS.urgentRecipients)) {
      await inBatch((batch) => {
        for (const alert of part) updateAlert(batch, company, alert, AT_REST);
      });
    }
    await failAll(company, alerts.filter(isUndialled), () => 'the roll-call had ended');
  },
);

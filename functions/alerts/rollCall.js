import { noticeKeyOf } from '@muster/domain/alerts/records';
import { overseesRollCalls, rollCallPlacesOf } from '@muster/domain/alerts/rollCall';
import { endRollCallSchema, rollCallSchema } from '@muster/domain/alerts/schemas';
import { REASONS } from '@muster/domain/dialStatus';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { audit } from '../directory/audit.js';
import { settleNotices } from '../notifications/settle.js';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { fetchClockedIn } from './clockedIn.js';
import { endAlerts } from './endAlerts.js';
import { callRoll, notAllowed } from './roll.js';
import { fetchUnpunched } from './unpunched.js';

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
  const findUnpunched = () => fetchUnpunched(company, companyRow, workplace.id, now);
  if (present.length === 0 && (await findUnpunched()).length === 0)
    throw new Refusal(
      t('Nobody is clocked in at {officeName}.', { officeName: workplace.officeName }),
    );

  const send = {
    id: sendId,
    senderId: caller.id,
    ...content,
    workplaceName: workplace.officeName,
    keepTrying: true,
    createdAt: now,
  };
  await callRoll(company, send, present, request);
  // Finding these reads every member, for which those who are known to be there must not wait.
  await callRoll(company, send, await findUnpunched(), request);
  return { sendId };
});

export async function fetchOverseen({ company, caller }, sendId, transaction) {
  const rollCall = await fetchRow(company.collection('rollCalls').doc(sendId), transaction);
  if (!rollCall || !overseesRollCalls(caller, rollCall.workplaceId, await fetchRow(company)))
    throw notAllowed();
  return rollCall;
}

export const endRollCall = action(
  { who: 'manager', schema: endRollCallSchema },
  async ({ input: { sendId }, caller, company }) => {
    await inTransaction(async (transaction) => {
      const ref = company.collection('rollCalls').doc(sendId);
      const rollCall = await fetchOverseen({ company, caller }, sendId, transaction);
      if (rollCall.endedAt) return;
      transaction.update(ref, { endedAt: serverTime() });
      audit(
        transaction,
        company,
        caller,
        msg('Ended the roll-call at {workplaceName}', { workplaceName: rollCall.workplaceName }),
      );
    });

    await endAlerts(company, sendId, { reason: REASONS.ended });
    await settleNotices(company, noticeKeyOf(sendId), { isClosed: true });
  },
);

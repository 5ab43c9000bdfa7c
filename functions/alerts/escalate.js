import { NO_NEXT_STEP, otherChannel, stepAfter } from '@muster/domain/alerts/escalation';
import { latestTryOf, newTry } from '@muster/domain/alerts/records';
import { REASONS } from '@muster/domain/dialStatus';
import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { companyRef, fetchRows, fetchRowsById, inTransaction } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { admit } from './admit.js';
import { dial, failAll, isUndialled, planFollowUp } from './dial.js';
import { alertsOfSend, updateAlert } from './store.js';
import { tellManagers } from './tellManagers.js';

export function planEscalation(writer, company, { sendId, nextStep: step, nextStepAt: dueAt }) {
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'escalateAlerts',
    // Those who join a roll-call late take their steps later.
    key: `${sendId}_${step}_${dueAt}`,
    dueAt,
    data: { sendId, step },
  });
}

async function switchChannel(transaction, company, silent, now) {
  const [
    {
      alert: { sendId, channel: firstChannel },
    },
  ] = silent;
  const channel = otherChannel(firstChannel);
  const recipients = silent.map(({ member }) => member);
  const verdicts = await admit(transaction, company, {
    recipients,
    channel,
    now,
    isSecondTry: true,
  });

  const reasons = verdicts.map(({ reason }) => reason);
  const next = stepAfter(now, 'manager');
  planEscalation(transaction, company, { sendId, ...next });
  if (reasons.includes(null)) planFollowUp(transaction, { companyId: company.id, sendId, now });

  return silent.map(({ alert }, index) =>
    updateAlert(transaction, company, alert, {
      firstTry: latestTryOf(alert),
      ...newTry(channel, now, reasons[index]),
      ...next,
      awaitsConfirmation: alert.awaitsConfirmation || reasons[index] === null,
    }),
  );
}

/** Resolves to the alerts that are now to be dialled. They are read again, so confirming always stops it. */
const takeStep = (company, alertIds, { step, now }) =>
  inTransaction(async (transaction) => {
    const rows = await fetchRowsById(company.collection('alerts'), alertIds, transaction);
    const alerts = rows.filter(({ nextStep }) => nextStep === step);
    const members = await fetchRowsById(
      company.collection('members'),
      alerts.map(({ recipientId }) => recipientId),
    );
    const people = alerts.map((alert, index) => ({ alert, member: members[index] }));
    const silent = people.filter(({ member }) => member.active);

    let toDial = [];
    if (step === 'manager') await tellManagers(transaction, company, silent, now);
    else if (silent.length > 0) toDial = await switchChannel(transaction, company, silent, now);

    for (const { alert, member } of people) {
      if (!member.active) updateAlert(transaction, company, alert, NO_NEXT_STEP);
    }
    return toDial;
  });

export async function escalateAlerts(job) {
  const company = companyRef(job.companyId);
  const waiting = alertsOfSend(company, job.sendId).where('nextStep', '==', job.step);
  const due = (await fetchRows(waiting)).filter(({ nextStepAt }) => nextStepAt <= job.now);
  // A first try that never left gives its place in the allowance to the second.
  if (job.step === 'otherChannel')
    await failAll(company, due.filter(isUndialled), () => REASONS.unreachable);

  const toDial = [];
  for (const part of chunk(
    due.map(({ id }) => id),
    LIMITS.urgentRecipients,
  )) {
    toDial.push(...(await takeStep(company, part, job)));
  }
  await dial(company, toDial);
}

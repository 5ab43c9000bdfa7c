import { addDays, dateAt, datesWords, instantOf, startOfMonth } from '@muster/domain/calendar';
import { groupBy } from '@muster/domain/groupBy';
import { hasPayPeriods, periodOn } from '@muster/domain/payroll/periods';
import { periodSchema } from '@muster/domain/payroll/schemas';
import { daysToCheckOf } from '@muster/domain/payroll/sheets';
import { Refusal } from '@muster/domain/refusal';
import { msg, t } from '@muster/domain/words';
import { fetchAdmins, fetchDutyHolders } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { sendReminder } from '../notifications/reminders.js';
import { companyRef, fetchRow, fetchRowsById, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { closureRef, fetchSeenIds, fetchSheets, periodAction } from './sheets.js';

const about = (company, { startDate, endDate }) => ({
  companyId: company.id,
  kind: 'timesheet',
  body: datesWords(startDate, endDate),
  path: `/timesheet?date=${startDate}`,
});

/** For those who have days to check: one notice for each month and figure that it opens. */
function noticesToMend({ company, period }, sheets) {
  const asked = sheets.flatMap((sheet) => {
    const [first] = daysToCheckOf(sheet);
    if (!first) return [];
    return {
      id: sheet.id,
      month: startOfMonth(first.date),
      figure: first.flagged ? 'flagged' : 'absent',
    };
  });
  return [...groupBy(asked, ({ month, figure }) => `${month}-${figure}`)].map(([view, own]) => ({
    ...about(company, period),
    key: `mend-${period.startDate}-${view}`,
    memberIds: own.map(({ id }) => id),
    title: msg('Check your hours before payroll closes'),
    path: `/month?month=${own[0].month}&figure=${own[0].figure}`,
  }));
}

export const askToMend = periodAction({ schema: periodSchema }, async (call) => {
  const notices = noticesToMend(call, await fetchSheets(call, await fetchSeenIds(call)));
  if (notices.length === 0) throw new Refusal(t('Nobody is left to remind.'));
  for (const notice of notices)
    await sendReminder({ ...notice, key: `${notice.key}-${call.caller.id}` });
});

/** At noon on the day after the current period, when its last night shift is over. */
export function planPeriodEnd(writer, company, companyRow, now) {
  const { endDate: date } = periodOn(dateAt(now, companyRow.timeZone), companyRow);
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'endPayPeriod',
    key: date,
    dueAt: instantOf(addDays(date, 1), '12:00', companyRow.timeZone),
    data: { date },
  });
}

/** Asks staff to mend their doubtful days, and managers to sign their people off. */
export async function endPayPeriod({ companyId, date, now }) {
  const company = companyRef(companyId);
  const companyRow = await fetchRow(company);
  if (!companyRow) return;
  const call = { company, period: periodOn(date, companyRow) };
  const isDue =
    call.period.cycle && call.period.endDate === date && !(await fetchRow(closureRef(call)));
  const sheets = isDue ? await fetchSheets(call) : [];
  const unsigned = await fetchRowsById(
    company.collection('members'),
    sheets.filter(({ signedBy }) => !signedBy).map(({ id }) => id),
  );
  const memberIds = [...new Set(unsigned.map(({ managerId }) => managerId))].filter(Boolean);

  await inBatch((batch) => {
    for (const notice of noticesToMend(call, sheets)) notify(batch, notice);
    if (memberIds.length > 0)
      notify(batch, {
        ...about(company, call.period),
        key: `sign-off-${date}`,
        memberIds,
        title: msg('Sign off your people’s hours'),
      });
    if (hasPayPeriods(companyRow)) planPeriodEnd(batch, company, companyRow, now);
  });
}

/** Tells Finance, or else the admins, once a day that a closed period's hours have changed. */
async function tellIfClosed(company, period, now) {
  if (!(await fetchRow(closureRef({ company, period })))) return;

  const onDuty = await fetchDutyHolders(company, 'finance');
  await notifyNow({
    ...about(company, period),
    key: `late-hours-${period.startDate}-${dateAt(now, 'UTC')}`,
    memberIds: (onDuty.length > 0 ? onDuty : await fetchAdmins(company)).map(({ id }) => id),
    title: msg('Hours arrived for a closed pay period'),
  });
}

export async function tellOfLateHours({ companyId, startDate, endDate, now }) {
  const company = companyRef(companyId);
  const companyRow = (await fetchRow(company)) ?? {};
  for (let date = startDate; date <= endDate;) {
    const period = periodOn(date, companyRow);
    await tellIfClosed(company, period, now);
    date = addDays(period.endDate, 1);
  }
}

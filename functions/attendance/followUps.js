import { currentAccount } from '@muster/domain/attendance/today';
import { addDays } from '@muster/domain/calendar';
import { HOUR } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { fetchMember } from '../directory/members.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { companyRef, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { fetchFacts } from './facts.js';

const REMINDED_AFTER = HOUR;

/** Payroll hears of a change to days that it may have closed. */
export function noteChangedDays(writer, companyRow, { startDate, endDate }) {
  if (startDate <= companyRow.closedUntil)
    scheduleJob(writer, {
      companyId: companyRow.id,
      kind: 'tellOfLateHours',
      key: `${startDate}-${endDate}`,
      dueAt: Date.now(),
      data: { startDate, endDate },
    });
}

export const noteChangedDay = (writer, { company }, date) =>
  noteChangedDays(writer, company, { startDate: date, endDate: date });

/** Someone who clocks in after their shift has ended is given as long as a shift lasts. */
const remindAtFor = ({ at }, { startAt, endAt }) =>
  (at < endAt ? endAt : at + endAt - startAt) + REMINDED_AFTER;

export const planClockOutReminder = (writer, { company, member }, clockIn, shift = clockIn.shift) =>
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'remindToClockOut',
    key: member.id,
    dueAt: remindAtFor(clockIn, shift),
    data: { memberId: member.id, date: clockIn.shiftDate },
  });

export async function remindToClockOut({ companyId, memberId, date, now }) {
  const company = companyRef(companyId);
  const member = await fetchMember(company, memberId);
  if (!member?.active) return;
  const facts = await fetchFacts(company, member, { startDate: date, endDate: addDays(date, 1) });
  const { open, shifts } = currentAccount({ ...facts, now });
  if (!open) return;

  // The shift may have been made longer since, or another may follow it at once.
  const current = shifts.findLast(({ startAt }) => startAt <= now);
  if (current && remindAtFor(open, current) > now) {
    await inBatch((batch) => planClockOutReminder(batch, facts, open, current));
    return;
  }
  await notifyNow({
    companyId,
    key: `clock-out-${memberId}-${open.at}`,
    memberIds: [memberId],
    kind: 'shiftReminders',
    title: msg('You are still clocked in'),
    body: msg('Your shift is over. Clock out, or ask for a correction if you have left.'),
    path: '/check-in',
  });
}

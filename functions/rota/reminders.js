// Each person on the rota has one job, which reminds them of a shift and then waits for their next.
import { isPlanned, placedBy } from '@muster/domain/attendance/schedule';
import { clockAt, dateAt, timeWords } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { DAY, HOUR } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { fetchDutiesAhead } from '../attendance/availability.js';
import { fetchMember } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { companyRef, fetchIds, fetchRow, inBatch } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';

const NOTICE = HOUR;
const LOOK_AGAIN_AFTER = 28 * DAY;

export const planReminder = (writer, company, memberId, dueAt = Date.now()) =>
  scheduleJob(writer, {
    companyId: company.id,
    kind: 'remindOfShift',
    key: memberId,
    dueAt,
    data: { memberId },
  });

async function hasMoreAhead(company, member, now) {
  const later = company
    .collection('rotas')
    .where('memberId', '==', member.id)
    .where('week', '>=', dateAt(now, 'UTC'));
  return Boolean(member.patterns?.at(-1).days) || (await fetchIds(later.limit(1))).length > 0;
}

export async function remindOfShift({ companyId, memberId, now }) {
  const company = companyRef(companyId);
  const [companyRow, member] = await Promise.all([
    fetchRow(company),
    fetchMember(company, memberId),
  ]);
  if (!member?.active) return;

  const shifts = (await fetchDutiesAhead(company, member, now)).filter(isPlanned);
  const later = shifts.find(({ startAt }) => startAt - NOTICE > now);
  const dueAt = later
    ? later.startAt - NOTICE
    : (await hasMoreAhead(company, member, now)) && now + LOOK_AGAIN_AFTER;

  await inBatch((batch) => {
    for (const shift of shifts.filter(({ startAt }) => startAt - NOTICE <= now)) {
      const { officeName, timeZone } = workplaceOf(placedBy(shift, member), companyRow);
      notify(batch, {
        companyId,
        key: `shift-reminder-${memberId}-${shift.startAt}`,
        memberIds: [memberId],
        kind: 'shiftReminders',
        title: msg('Your shift starts at {time}', {
          time: timeWords(clockAt(shift.startAt, timeZone)),
        }),
        body: [shift.name, officeName].filter(Boolean),
        path: '/check-in',
      });
    }
    if (dueAt) planReminder(batch, company, memberId, dueAt);
  });
}

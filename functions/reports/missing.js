import { absencesIn } from '@muster/domain/attendance/availability';
import { formatPeriod, reportIdOf } from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { fetchAvailability } from '../attendance/availability.js';
import { fetchDirectReports } from '../directory/members.js';
import { notifyNow, oncePerHour } from '../notifications/notifyNow.js';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRowsById } from '../platform/database.js';

// The server looks, since a report that went to someone else counts too, and the manager cannot read it.
async function fetchMissingIds({ input: period, caller, company }) {
  const team = await fetchDirectReports(company, caller.id);
  const sent = await fetchRowsById(
    company.collection('reports'),
    team.map(({ id }) => reportIdOf(id, period)),
  );
  const availabilityOf = await fetchAvailability(company, Date.now());
  const day =
    period.type === 'daily'
      ? await fetchRow(company.collection('away').doc(period.periodStart))
      : null;
  const isExcused = (member) =>
    [availabilityOf(member), ...absencesIn(day, member.id)].some(({ kind }) => kind === 'leave');
  return team.filter((member, index) => !sent[index] && !isExcused(member)).map(({ id }) => id);
}

export const listMissing = action({ schema: periodSchema }, async (call) => ({
  memberIds: await fetchMissingIds(call),
}));

export const remindMissing = action({ schema: periodSchema }, async (call) => {
  const { input: period, caller, company } = call;
  const memberIds = await fetchMissingIds(call);
  await notifyNow({
    companyId: company.id,
    key: oncePerHour(`report-reminder-${reportIdOf(caller.id, period)}`),
    memberIds,
    kind: 'reports',
    title: `${caller.name} is waiting for your ${period.type} report`,
    body: formatPeriod(period),
    path: `/write-report?${new URLSearchParams(period)}`,
  });
  return { memberIds };
});

import { accountOn } from '@muster/domain/attendance/account';
import { datesBetween } from '@muster/domain/calendar';
import {
  callsForReport,
  periodWords,
  reportIdOf,
  spanOfPeriod,
} from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { msg } from '@muster/domain/words';
import { mapFacts } from '../attendance/facts.js';
import { fetchDirectReports } from '../directory/members.js';
import { sendReminder } from '../notifications/reminders.js';
import { action } from '../platform/callable.js';
import { fetchRowsById } from '../platform/database.js';

// The server looks, since a report that went to someone else counts too, and the manager cannot read it.
export async function fetchOwingIds(company, team, period, now = Date.now()) {
  const sent = await fetchRowsById(
    company.collection('reports'),
    team.map(({ id }) => reportIdOf(id, period)),
  );
  const silent = team.filter((member, index) => !sent[index]);
  const span = spanOfPeriod(period);
  const dates = datesBetween(span.startDate, span.endDate);
  const owes = await mapFacts(company, silent, span, (facts) =>
    dates.some((date) => callsForReport(period.type, accountOn(date, { ...facts, now }))),
  );
  return silent.filter((member, index) => owes[index]).map(({ id }) => id);
}

const fetchMissingIds = async ({ input: period, caller, company }) =>
  fetchOwingIds(company, await fetchDirectReports(company, caller.id), period);

export const writingPath = (period) => `/write-report?${new URLSearchParams(period)}`;

export const listMissing = action({ schema: periodSchema }, async (call) => ({
  memberIds: await fetchMissingIds(call),
}));

export const remindMissing = action({ schema: periodSchema }, async (call) => {
  const { input: period, caller, company } = call;
  const memberIds = await fetchMissingIds(call);
  await sendReminder({
    companyId: company.id,
    key: `report-reminder-${reportIdOf(caller.id, period)}`,
    memberIds,
    kind: 'reports',
    title: msg(
      '{type, select, daily {{name} is waiting for your daily report} weekly {{name} is waiting for your weekly report} other {{name} is waiting for your monthly report}}',
      { name: caller.name, type: period.type },
    ),
    body: periodWords(period),
    path: writingPath(period),
  });
  return { memberIds };
});

import { describeMonth, FIGURES } from '@muster/domain/attendance/days';
import { exportTimesheetSchema, timesheetSchema } from '@muster/domain/attendance/schemas';
import { groupBy } from '@muster/domain/groupBy';
import { chunk } from '@muster/domain/lists';
import pLimit from 'p-limit';
import { action } from '../platform/callable.js';
import { fetchManyRows, fetchRow, fetchRowsById } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { fetchRequestsInMonth } from '../requests/inMonth.js';
import { fetchMonthPunches } from './timecards.js';

const TIMECARDS_PER_READ = 100;
const READS_AT_ONCE = 4;
// A query may have 100 filters and orders, and the four on requests count once for each person.
const PEOPLE_PER_QUERY = 24;

/** Past a screenful of people, one query for the whole company is quicker than many for a few. */
async function fetchApproved(company, members, month) {
  const approved = company.collection('requests').where('status', '==', 'approved');
  const groups = chunk(
    members.map(({ id }) => id),
    PEOPLE_PER_QUERY,
  );
  const queries =
    groups.length > READS_AT_ONCE
      ? [approved]
      : groups.map((ids) => approved.where('memberId', 'in', ids));
  const found = await Promise.all(
    queries.map((query) =>
      fetchRequestsInMonth(query, month, ['fields.clock', 'fields.punchKind']),
    ),
  );
  return groupBy(found.flat(), ({ memberId }) => memberId);
}

/** Each member's totals. Timecards are read a few at a time, so only totals pile up in memory. */
async function fetchSheet(company, members, month) {
  const [companyRow, approved] = await Promise.all([
    fetchRow(company),
    fetchApproved(company, members, month),
  ]);

  async function sheetOf(group) {
    const punches = await fetchMonthPunches(company, group, month);
    return group.map((member, index) => {
      const { days, totals } = describeMonth(month, {
        member,
        company: companyRow,
        punches: punches[index],
        requests: approved.get(member.id) ?? [],
        now: Date.now(),
      });
      return { member, totals, lastWorkplace: days.at(-1)?.workplace };
    });
  }
  return (await pLimit(READS_AT_ONCE).map(chunk(members, TIMECARDS_PER_READ), sheetOf)).flat();
}

export const timesheet = action(
  { who: 'admin', schema: timesheetSchema },
  async ({ input, company }) => {
    const members = await fetchRowsById(company.collection('members'), input.memberIds);
    const sheet = await fetchSheet(company, members.filter(Boolean), input.month);
    return sheet.map(({ member, totals }) => ({ id: member.id, ...totals }));
  },
);

export const exportTimesheet = action(
  { who: 'admin', schema: exportTimesheetSchema },
  async ({ input: { month, format }, company }) => {
    const members = await fetchManyRows(company.collection('members').orderBy('name'));
    const figures = Object.entries(FIGURES);
    const rows = (await fetchSheet(company, members, month))
      .filter(({ totals }) => Object.values(totals).some(Boolean))
      .map(({ member, lastWorkplace, totals }) => [
        member.name,
        member.email,
        lastWorkplace.officeName,
        ...figures.map(([key, { isMinutes }]) =>
          isMinutes ? Number((totals[key] / 60).toFixed(2)) : totals[key],
        ),
      ]);
    const columns = [
      'Name',
      'Email',
      'Workplace',
      ...figures.map(([, { label, isMinutes }]) => (isMinutes ? `${label} hours` : label)),
    ];
    return tableFile({ name: `Timesheet ${month.slice(0, 7)}`, format, columns, rows });
  },
);

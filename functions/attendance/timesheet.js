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

/** Approved requests by member: those of `memberIds` or, with null, everyone's. */
async function fetchApproved(company, memberIds, month) {
  const approved = company.collection('requests').where('status', '==', 'approved');
  const queries = memberIds
    ? chunk(memberIds, PEOPLE_PER_QUERY).map((ids) => approved.where('memberId', 'in', ids))
    : [approved];
  const found = await pLimit(READS_AT_ONCE).map(queries, (query) =>
    fetchRequestsInMonth(query, month, ['fields.clock', 'fields.punchKind']),
  );
  return groupBy(found.flat(), ({ memberId }) => memberId);
}

/** Each member's totals. Timecards are read a few at a time, so only totals pile up in memory. */
async function fetchSheet(company, members, { month, memberIds = null }) {
  const [companyRow, approved] = await Promise.all([
    fetchRow(company),
    fetchApproved(company, memberIds, month),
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
    const sheet = await fetchSheet(company, members.filter(Boolean), input);
    return sheet.map(({ member, totals }) => ({ id: member.id, ...totals }));
  },
);

export const exportTimesheet = action(
  { who: 'admin', schema: exportTimesheetSchema },
  async ({ input: { month, format }, company }) => {
    const members = await fetchManyRows(company.collection('members').orderBy('name'));
    const figures = Object.entries(FIGURES);
    const rows = (await fetchSheet(company, members, { month }))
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

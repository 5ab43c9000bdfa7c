import { describeMonth, FIGURES } from '@muster/domain/attendance/days';
import { exportTimesheetSchema, timesheetSchema } from '@muster/domain/attendance/schemas';
import { workplaceOf } from '@muster/domain/attendance/workplaces';
import { endOfMonth } from '@muster/domain/calendar';
import { chunk } from '@muster/domain/lists';
import pLimit from 'p-limit';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, fetchRowsById } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { fetchRequestsIn } from '../requests/exportMonth.js';

const GROUPS_AT_ONCE = 4;
// A query may have 100 filters and orders, and the four on requests count once for each person.
const PEOPLE_PER_GROUP = 24;

/** Each member's totals. People are read a group at a time, so only totals pile up in memory. */
async function fetchSheet(company, members, month) {
  const settings = await fetchRow(company);
  const span = { startDate: month, endDate: endOfMonth(month) };

  async function sheetOf(group) {
    const theirs = (collection) =>
      company.collection(collection).where(
        'memberId',
        'in',
        group.map(({ id }) => id),
      );
    const inMonth = theirs('attendance')
      .where('shiftDate', '>=', span.startDate)
      .where('shiftDate', '<=', span.endDate);
    const rows = await Promise.all([
      fetchRows(
        inMonth.select('memberId', 'kind', 'at', 'receivedAt', 'inRange', 'shiftDate', 'shift'),
      ),
      fetchRequestsIn(theirs('requests').where('status', '==', 'approved'), span),
    ]);
    return group.map((member) => {
      const [punches, requests] = rows.map((some) =>
        some.filter(({ memberId }) => memberId === member.id),
      );
      const workplace = workplaceOf(member, settings);
      return {
        member,
        workplace,
        totals: describeMonth(month, { member, punches, requests, workplace, now: Date.now() })
          .totals,
      };
    });
  }
  return (await pLimit(GROUPS_AT_ONCE).map(chunk(members, PEOPLE_PER_GROUP), sheetOf)).flat();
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
    const members = await fetchRows(company.collection('members').orderBy('name'));
    const figures = Object.entries(FIGURES);
    const rows = (await fetchSheet(company, members, month))
      .filter(({ totals }) => Object.values(totals).some(Boolean))
      .map(({ member, workplace, totals }) => [
        member.name,
        member.email,
        workplace.officeName,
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

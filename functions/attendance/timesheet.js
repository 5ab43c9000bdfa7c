import { DOUBTS } from '@muster/domain/attendance/account';
import { describeMonth, FIGURES } from '@muster/domain/attendance/days';
import { exportTimesheetSchema, timesheetSchema } from '@muster/domain/attendance/schemas';
import { spanOfMonth } from '@muster/domain/spans';
import { inEnglish } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchManyRows, fetchRowsById } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { mapFacts } from './facts.js';

const COLUMNS = [
  'Name',
  'Email',
  'Workplace',
  ...Object.values(FIGURES).map(
    ({ label, isMinutes }) => inEnglish(label) + (isMinutes ? ' hours' : ''),
  ),
  'Staff number',
  'What to check',
];

const mapMonths = (company, members, month, summarise) =>
  mapFacts(company, members, spanOfMonth(month), (facts) =>
    summarise(facts.member, describeMonth(month, facts)),
  );

export const timesheet = action(
  { who: 'admin', schema: timesheetSchema },
  async ({ input: { month, memberIds }, company }) => {
    const members = await fetchRowsById(company.collection('members'), memberIds);
    return mapMonths(company, members.filter(Boolean), month, ({ id }, { totals }) => ({
      id,
      ...totals,
    }));
  },
);

/** Null for someone who had no part in the month, and for a record that another has replaced. */
function rowOf(member, { days, totals }) {
  if (member.replacedById || !Object.values(totals).some(Boolean)) return null;
  return [
    member.name,
    member.email,
    days.at(-1).workplace.officeName,
    ...Object.entries(FIGURES).map(([key, { isMinutes }]) =>
      isMinutes ? Number((totals[key] / 60).toFixed(2)) : totals[key],
    ),
    member.staffNumber,
    days
      .flatMap(({ date, doubts }) => doubts.map((doubt) => `${date}: ${inEnglish(DOUBTS[doubt])}`))
      .join('; '),
  ];
}

export const exportTimesheet = action(
  { who: 'admin', schema: exportTimesheetSchema },
  async ({ input: { month, format }, company }) => {
    const members = await fetchManyRows(company.collection('members').orderBy('name'));
    const rows = (await mapMonths(company, members, month, rowOf)).filter(Boolean);
    return tableFile({ name: `Timesheet ${month.slice(0, 7)}`, format, columns: COLUMNS, rows });
  },
);

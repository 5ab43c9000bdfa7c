import { DOUBTS } from '@muster/domain/attendance/account';
import { describeMonth, FIGURES, payingWorkplaceOf } from '@muster/domain/attendance/days';
import { exportTimesheetSchema, timesheetSchema } from '@muster/domain/attendance/schemas';
import { sumOf } from '@muster/domain/lists';
import { spanOfMonth } from '@muster/domain/spans';
import { inHours } from '@muster/domain/time';
import { inEnglish } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchManyRows, fetchRowsById } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { mapFacts } from './facts.js';

export const TOTALS_COLUMNS = [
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
    summarise(facts, describeMonth(month, facts)),
  );

export const timesheet = action(
  { who: ['people', 'finance'], schema: timesheetSchema },
  async ({ input: { month, memberIds }, company }) => {
    const members = await fetchRowsById(company.collection('members'), memberIds);
    return mapMonths(company, members.filter(Boolean), month, ({ member }, { totals }) => ({
      id: member.id,
      ...totals,
    }));
  },
);

export const totalsRowOf = ({ name, email, staffNumber, workplace }, days) => [
  name,
  email,
  workplace.officeName,
  ...Object.entries(FIGURES).map(([key, { isMinutes }]) => {
    const total = sumOf(days, (day) => day[key]);
    return isMinutes ? inHours(total) : total;
  }),
  staffNumber,
  days
    .flatMap(({ date, doubts }) => doubts.map((doubt) => `${date}: ${inEnglish(DOUBTS[doubt])}`))
    .join('; '),
];

/** Null for someone who had no part in the month, and for a record that another has replaced. */
const rowOf = (facts, { days, totals }) =>
  facts.member.replacedById || !Object.values(totals).some(Boolean)
    ? null
    : totalsRowOf({ ...facts.member, workplace: payingWorkplaceOf(days, facts) }, days);

export const exportTimesheet = action(
  { who: ['people', 'finance'], schema: exportTimesheetSchema },
  async ({ input: { month, format }, company }) => {
    const members = await fetchManyRows(company.collection('members').orderBy('name'));
    const rows = (await mapMonths(company, members, month, rowOf)).filter(Boolean);
    return tableFile({
      name: `Timesheet ${month.slice(0, 7)}`,
      format,
      columns: TOTALS_COLUMNS,
      rows,
    });
  },
);

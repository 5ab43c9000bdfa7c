import { DOUBTS } from '@muster/domain/attendance/account';
import { clockAt } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { sumOf } from '@muster/domain/lists';
import { exportPeriodSchema } from '@muster/domain/payroll/schemas';
import { totalOf } from '@muster/domain/payroll/sheets';
import { Refusal } from '@muster/domain/refusal';
import { inHours } from '@muster/domain/time';
import { inEnglish, t } from '@muster/domain/words';
import { TOTALS_COLUMNS, totalsRowOf } from '../attendance/timesheet.js';
import { fetchRow } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { closureRef, fetchClosedSheets, fetchSheets, periodAction } from './sheets.js';

const clockOf = (punch, { workplace }) => (punch ? clockAt(punch.at, workplace.timeZone) : '');

const leaveIn = (days) => days.flatMap(({ leaveByType }) => leaveByType);

const DAY_COLUMNS = {
  'Staff number': (day, sheet) => sheet.staffNumber,
  Name: (day, sheet) => sheet.name,
  Email: (day, sheet) => sheet.email,
  Date: (day) => day.date,
  Workplace: (day) => day.workplace.officeName,
  'First in': (day) =>
    clockOf(
      day.punches.find(({ kind }) => kind === 'in'),
      day,
    ),
  'Last out': (day) =>
    clockOf(
      day.punches.findLast(({ kind }) => kind === 'out'),
      day,
    ),
  'Scheduled hours': (day) => inHours(day.scheduled),
  'Deducted break hours': (day) => inHours(day.deducted),
  'Regular hours': (day) => inHours(day.regular),
  'Overtime hours': (day) => inHours(day.overtime),
  'Leave hours': (day) => inHours(day.leave * day.scheduled),
  Late: (day) => day.late,
  'Left early': (day) => day.early,
  Absent: (day) => day.absent,
  Leave: (day) => day.leave,
  Trips: (day) => day.trip,
  'What to check': (day) => day.doubts.map((doubt) => inEnglish(DOUBTS[doubt])).join('; '),
};

const PERSON_COLUMNS = [...TOTALS_COLUMNS, 'Regular hours', 'Overtime hours', 'Signed off'];

/** `rowsOf(sheet)` gives each row's `cells`, and the `days` that it stands for. */
const LAYOUTS = {
  days: {
    name: 'Hours',
    columns: Object.keys(DAY_COLUMNS),
    rowsOf: (sheet) =>
      sheet.days.map((day) => ({
        cells: Object.values(DAY_COLUMNS).map((cellOf) => cellOf(day, sheet)),
        days: [day],
      })),
  },
  people: {
    name: 'Timesheet',
    columns: PERSON_COLUMNS,
    rowsOf(sheet) {
      const hours = ['regular', 'overtime'].map((key) => inHours(totalOf(sheet, key)));
      const cells = [...totalsRowOf(sheet, sheet.days), ...hours, sheet.signedBy ? 'yes' : 'no'];
      return [{ cells, days: sheet.days }];
    },
  },
};

export const exportPeriod = periodAction(
  { who: 'finance', schema: exportPeriodSchema },
  async (call) => {
    const { input, company, period } = call;
    const closure = await fetchRow(closureRef(call));
    const all = await (closure ? fetchClosedSheets(company, closure) : fetchSheets(call));
    const sheets = all.filter(({ workplace }) => [null, workplace.id].includes(input.workplaceId));
    if (input.rows === 'days' && sumOf(sheets, ({ days }) => days.length) > LIMITS.payrollRows)
      throw new Refusal(
        t('A file can have {most, number} rows. Export one workplace at a time.', {
          most: LIMITS.payrollRows,
        }),
      );

    const { name, columns, rowsOf } = LAYOUTS[input.rows];
    const types = [
      ...new Set(all.flatMap(({ days }) => leaveIn(days).map(({ type }) => type))),
    ].sort();
    return tableFile({
      name: `${name} ${period.startDate} to ${period.endDate}`,
      format: input.format,
      madeAt: closure?.closedAt,
      columns: [...columns, ...types.map((type) => `Leave: ${type}`)],
      rows: sheets
        .flatMap(rowsOf)
        .map(({ cells, days }) => [
          ...cells,
          ...types.map((type) =>
            sumOf(leaveIn(days), (leave) => (leave.type === type ? leave.days : 0)),
          ),
        ]),
    });
  },
);

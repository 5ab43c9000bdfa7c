import { absencesIn, rotaIn } from '@muster/domain/attendance/availability';
import { accountOn } from '@muster/domain/attendance/account';
import { describeMonth, FIGURES } from '@muster/domain/attendance/days';
import { rotaOf } from '@muster/domain/attendance/schedule';
import { currentAccount, currentDates } from '@muster/domain/attendance/today';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { absencesOf } from '@muster/domain/attendance/absences';
import { sumOf } from '@muster/domain/lists';
import { say } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import Excel from 'exceljs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { exportRecords } from '../../functions/admin/exportRecords.js';
import { fetchClockedIn } from '../../functions/alerts/clockedIn.js';
import { exportTimesheet, timesheet } from '../../functions/attendance/timesheet.js';
import { fetchMember } from '../../functions/directory/members.js';
import { exportPeriod } from '../../functions/payroll/exportPeriod.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { exportMonth } from '../../functions/requests/exportMonth.js';
import { DEEDS, drawnMonths, liveThrough, perform } from '../support/drawnMonths.js';

const seed = Number(process.env.PROPERTY_SEED ?? 1);
// The clocks change on one of the days before it.
const END = Date.UTC(2026, 11, 9, 7);

/** A member's facts from what the app reads: for `month`s, and for the `current` day alone. */
async function readAsApp({ ref }, memberId) {
  const own = (name) => fetchRows(ref.collection(name).where('memberId', '==', memberId));
  const [company, member, punches, corrections, requests, weeks, away, shiftDays] =
    await Promise.all([
      fetchRow(ref),
      fetchMember(ref, memberId),
      ...['attendance', 'corrections', 'requests', 'rotas'].map(own),
      fetchRows(ref.collection('away')),
      fetchRows(ref.collection('shiftDays')),
    ]);
  const now = Date.now();
  const absences = absencesOf(requests.filter(({ status }) => status === 'approved'));
  const month = { member, company, rota: rotaOf(weeks), punches, corrections, absences, now };
  const dates = currentDates(now, workplacesOf(company));
  const isRecent = ({ shiftDate }) => shiftDate >= dates[0];
  const current = {
    ...month,
    rota: rotaIn(
      shiftDays.filter(({ id }) => dates.includes(id)),
      memberId,
    ),
    punches: punches.filter(isRecent),
    corrections: corrections.filter(isRecent),
    absences: absencesIn(
      away.filter(({ id }) => dates.includes(id)),
      memberId,
    ),
  };
  return { month, current };
}

async function expectOneDay(company, memberId) {
  const { month, current } = await readAsApp(company, memberId);
  const { availability, standing, absences, duty, ...today } = currentAccount(current);
  expect(accountOn(today.date, month)).toMatchObject(today);
  expect(currentAccount(month)).toMatchObject({
    standing,
    availability: { kind: availability.kind },
  });

  for (const workplaceId of ['main', 'depot']) {
    const asked = await fetchClockedIn(company.ref, month.company, workplaceId, month.now);
    expect(asked.some(({ id }) => id === memberId)).toBe(
      ['here', 'late'].includes(standing) &&
        (today.open ?? today.openBreak).workplaceId === workplaceId,
    );
  }
}

const bytesOf = ({ base64 }) => Buffer.from(base64, 'base64');

const readCsv = (file) =>
  Papa.parse(String(bytesOf(file)), { header: true, dynamicTyping: true, skipEmptyLines: true })
    .data;

async function readXlsx(file) {
  const [sheet] = (await new Excel.Workbook().xlsx.load(bytesOf(file))).worksheets;
  const [header, ...rows] = sheet.getSheetValues().filter(Boolean);
  return rows.map((cells) => Object.fromEntries(header.flatMap((name, at) => [[name, cells[at]]])));
}

async function expectOneMonth(company, staff, month) {
  const asAdmin = (action, input) => perform(action, company, company.people.ada, input);
  const [sheet, csv, xlsx, requests, punches, daily] = await Promise.all([
    asAdmin(timesheet, { month, memberIds: staff.map(({ id }) => id) }),
    asAdmin(exportTimesheet, { month, format: 'csv' }).then(readCsv),
    asAdmin(exportTimesheet, { month, format: 'xlsx' }).then(readXlsx),
    asAdmin(exportMonth, { month, format: 'csv' }).then(readCsv),
    asAdmin(exportRecords, { cursor: { table: 'attendance' } }).then(({ file }) => readCsv(file)),
    asAdmin(exportPeriod, { date: month, format: 'csv' }).then(readCsv),
  ]);

  for (const { id, name } of staff) {
    const { days, totals } = describeMonth(month, (await readAsApp(company, id)).month);
    expect(sheet).toContainEqual({ id, ...totals });

    const cells = Object.entries(FIGURES).map(([key, { label, isMinutes }]) =>
      isMinutes
        ? [`${say(label)} hours`, expect.closeTo(totals[key] / 60)]
        : [say(label), totals[key]],
    );
    for (const rows of [csv, xlsx])
      expect(rows.find(({ Name }) => Name === name)).toMatchObject(Object.fromEntries(cells));

    const paid = daily.filter(({ Name }) => Name === name);
    for (const { date, worked } of days) {
      const row = paid.find(({ Date: day }) => day === date);
      expect(row ? row['Regular hours'] + row['Overtime hours'] : 0).toBeCloseTo(worked / 60, 1);
    }
    expect(sumOf(paid, (row) => row['Leave: annual'] ?? 0)).toBe(totals.leave);

    const daysAway = requests
      .filter(({ Name, Status }) => Name === name && Status === 'approved')
      .reduce((sum, row) => sum + row['Working days in month'], 0);
    expect(daysAway).toBe(totals.leave + totals.trip);

    // A punch that a correction added is exported with the corrections.
    const madeLate = days
      .flatMap((day) => day.punches)
      .filter(({ late, isCorrection }) => late && !isCorrection);
    expect(
      punches.filter(
        (row) => row.memberId === id && row.late && row.shiftDate.startsWith(month.slice(0, 7)),
      ),
    ).toHaveLength(madeLate.length);
  }
}

test('through any months, today’s views, roll-call, the month, the timesheet and the exports agree', async () => {
  test.slow();
  const done = new Set();
  const agree = fc.asyncProperty(drawnMonths, async (drawn) => {
    const { company, staff, months } = await liveThrough(drawn, END, (sofar, name, who) => {
      done.add(name);
      return expectOneDay(sofar, sofar.people[who].id);
    });
    for (const month of months) await expectOneMonth(company, staff, month);
  });
  await fc.assert(agree, { seed, numRuns: 3, endOnFailure: true });
  expect(done).toEqual(new Set(Object.keys(DEEDS)));
});

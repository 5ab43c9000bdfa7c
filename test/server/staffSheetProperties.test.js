import { expect, test } from '@playwright/test';
import Excel from 'exceljs';
import fc from 'fast-check';
import { readStaffSheet } from '../support/readStaffSheet.js';

const seed = Number(process.env.PROPERTY_SEED ?? 1);

const HEADERS = {
  name: ['Name', 'FULL NAME', 'employee_name'],
  email: ['Email', 'E-Mail', 'Work email address'],
  phone: ['Phone', 'Mobile no.', 'Telephone (work)'],
  title: ['Job title', 'position'],
};

const words = fc.stringMatching(/^[A-ZÉ李][a-zßñ]{4,7}((, |; | "| \| | O'|-)[a-zø]{2,6}){0,2}$/);

const staff = fc
  .array(fc.record({ name: words, title: words, hasPhone: fc.boolean() }), { minLength: 1 })
  .map((people) =>
    people.map(({ name, title, hasPhone }, index) => ({
      name,
      title,
      email: `person${index}@acme.test`,
      phone: hasPhone ? `+1201555${1000 + index}` : '',
    })),
  );

const layout = fc.record({
  fields: fc.shuffledSubarray(Object.keys(HEADERS), { minLength: 4 }),
  spelling: fc.nat(),
  above: fc.subarray([['Staff, all sites; 2027'], [''], ['Made by HR']]),
  gap: fc.constantFrom([], [['']], [['', '', '', '']]),
  padding: fc.constantFrom('', ' ', '\u00a0'),
  separator: fc.constantFrom(',', ';', '\t', '|'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  mark: fc.constantFrom('', '\ufeff'),
});

const rowsOf = (people, { fields, spelling, above, gap, padding }) => [
  ...above,
  fields.map((field) => HEADERS[field][spelling % HEADERS[field].length]),
  ...people.flatMap((person) => [...gap, fields.map((field) => padding + person[field] + padding)]),
];

function asCsv(rows, { separator, lineEnd, mark }) {
  const quoted = (text) =>
    text.includes(separator) || text.includes('"') ? `"${text.replaceAll('"', '""')}"` : text;
  return Buffer.from(mark + rows.map((cells) => cells.map(quoted).join(separator)).join(lineEnd));
}

function asWorkbook(rows) {
  const workbook = new Excel.Workbook();
  workbook.addWorksheet('Staff').addRows(rows);
  return workbook.xlsx.writeBuffer();
}

for (const [fileName, save, numRuns] of [
  ['staff.csv', asCsv, 100],
  ['staff.xlsx', asWorkbook, 15],
]) {
  test(`any staff list is read back from ${fileName}, however it is laid out`, async () => {
    const readsBack = fc.asyncProperty(staff, layout, async (people, how) => {
      const bytes = await save(rowsOf(people, how), how);
      const sheet = await readStaffSheet(bytes, { fileName, country: 'US' });
      expect(sheet).toMatchObject({ people, problems: [] });
    });
    await fc.assert(readsBack, { seed, numRuns });
  });
}

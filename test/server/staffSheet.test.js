import { LIMITS } from '@muster/domain/limits';
import { expect, test } from '@playwright/test';
import Excel from 'exceljs';
import Zip from 'jszip';
import { readStaffSheet } from '../support/readStaffSheet.js';

const read = (content, fileName = 'staff.csv', mapping = undefined) =>
  readStaffSheet(Buffer.from(content), { fileName, country: 'US', mapping });

const PEOPLE = [
  { name: 'François Girard', email: 'fg@acme.test', phone: '+12015550123', title: 'Buyer, metals' },
  { name: 'Mei Lin', email: 'mei@acme.test', phone: '', title: 'Manager' },
];

const CLEAN =
  'name,email,phone,title\nFrançois Girard,fg@acme.test,(201) 555-0123,"Buyer, metals"\nMei Lin,mei@acme.test,,Manager';

const SPELLINGS = {
  clean: CLEAN,
  'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  'a number with an exponent that has lost no digit': CLEAN.replace(
    '(201) 555-0123',
    '2.015550123E+09',
  ),
  'Excel’s plain CSV from a Western Windows': Buffer.from(CLEAN, 'latin1'),
  'Excel’s Unicode Text': Buffer.from(`\ufeff${CLEAN.replace(/,(?! )/g, '\t')}`, 'utf16le'),
  'semicolons, a title, empty rows and a total':
    'Staff, all sites, 2027\n\nFull Name;E-Mail;Mobile;Job Title\n;;;\n François  Girard ;FG@Acme.test;201.555.0123;Buyer, metals\n\nMei Lin;mei@acme.test;N/A;Manager\nTotal;2',
  'tabs, two name columns, and a role that is a job':
    'Surname\tFirst name\tWork email\tPhone (cell)\tRole\nGirard\tFrançois\tfg@acme.test\t2015550123.0\tBuyer, metals\nLin\tMei\tmei@acme.test\t-\tManager',
};

for (const [name, text] of Object.entries(SPELLINGS)) {
  test(`a staff sheet gives the same people: ${name}`, async () => {
    expect(await read(text)).toMatchObject({ people: PEOPLE, problems: [] });
  });
}

test('a workbook’s list is found on any sheet, through links, styles, formulas and numbers', async () => {
  const workbook = new Excel.Workbook();
  workbook.addWorksheet('Notes').addRow(['Made by HR']);
  const sheet = workbook.addWorksheet('Staff');
  sheet.addRows([
    ['Staff list'],
    [],
    ['Name', 'Email', 'Phone', 'Position'],
    [
      { richText: [{ text: 'François ' }, { text: 'Girard', font: { bold: true } }] },
      { text: 'fg@acme.test', hyperlink: 'mailto:fg@acme.test' },
      2015550123,
      'Buyer, metals',
    ],
    [{ formula: '"Mei"&" Lin"', result: 'Mei Lin' }, 'mei@acme.test', null, 'Manager'],
  ]);
  sheet.mergeCells('A1:D1');
  const { people, problems } = await read(await workbook.xlsx.writeBuffer(), 'Staff.XLSX');
  expect({ people, problems }).toMatchObject({ people: PEOPLE, problems: [] });
  expect(people.map(({ row }) => row)).toEqual([4, 5]);
});

test('a manager is found below their reports, by name, email or staff number', async () => {
  const { people } = await read(
    'ID,Name,Email,Reports to\n1,Al,al@a.test,"LIN, Mei"\n2,Bo,bo@a.test,MEI@a.test\n3,Cy,cy@a.test,4\n4,Mei Lin,mei@a.test,',
  );
  expect(people.map(({ managerRow }) => managerRow)).toEqual([5, 5, 5, null]);
});

test('each bad row is named with its cause', async () => {
  const rows = [
    ['Al,al@a.test,,Bo', 'form a loop'],
    ['Bo,bo@a.test,,Al', 'form a loop'],
    ['Cy,same@a.test,,', 'same@a.test is also on row 5'],
    ['Cy,SAME@a.test,,', 'same@a.test is also on row 4'],
    ['Di,di@a.test,,Cy', 'could be 2 people'],
    ['Ed,ed@,,', 'not an email address'],
    ['Flo,,555,', 'not a phone number'],
    ['Gus,,2.01556E+09,', 'rounded'],
    ['Hal,,,', 'An email or a phone number is needed'],
    [',ivy@a.test,,', 'The name is required'],
    ['Jo,jo@a.test,,Lin, Mei', 'more cells than the header'],
  ];
  const { problems } = await read(
    ['Name,Email,Phone,Manager', ...rows.map(([line]) => line)].join('\n'),
  );
  expect(problems).toMatchObject(
    rows.map(([, cause], index) => ({ row: index + 2, message: expect.stringContaining(cause) })),
  );
});

test('a sheet with no header loses nobody, and its columns can be chosen', async () => {
  const text = 'Mei Lin,mei@acme.test';
  expect((await read(text)).problems[0].message).toContain('No column of names');
  expect((await read(text, 'staff.csv', ['name', 'email'])).people).toMatchObject([
    { name: 'Mei Lin' },
  ]);
});

test('a file that cannot be read is refused with the cause', async () => {
  const swollen = await new Zip()
    .file('xl/sharedStrings.xml', Buffer.alloc(11 * LIMITS.sheetBytes))
    .generateAsync({
      type: 'nodebuffer',
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
    });
  const files = [
    ['', 'a.csv', 'empty'],
    ['name,email', 'a.csv', 'lists nothing'],
    ['name,email\n"Al,al@a.test\nBo,bo@a.test', 'a.csv', 'Row 2 has a quotation mark'],
    [CLEAN, 'a.xlsx', 'damaged'],
    [CLEAN, 'a.xls', 'cannot be read'],
    [Buffer.alloc(LIMITS.sheetBytes + 1), 'a.csv', 'at most 5 MB'],
    [`name,email\n${'Al,al@a.test\n'.repeat(LIMITS.sheetRows + 1)}`, 'a.csv', '10,000 rows'],
    [swollen, 'a.xlsx', 'holds too much'],
  ];
  for (const [content, fileName, cause] of files)
    await expect(read(content, fileName)).rejects.toThrow(cause);
});

test('a worksheet that is not read is named', async () => {
  const workbook = new Excel.Workbook();
  for (const site of ['North', 'South'])
    workbook.addWorksheet(site).addRows([
      ['Name', 'Email'],
      [`Al ${site}`, `${site}@acme.test`],
    ]);
  expect(await read(await workbook.xlsx.writeBuffer(), 'staff.xlsx')).toMatchObject({
    people: [{ name: 'Al North' }],
    skipped: [{ name: 'Worksheet “South”', message: 'Only one worksheet is read.' }],
  });
});

test('bytes that are not UTF-8 are read in the country’s usual encoding, or the chosen one', async () => {
  // "姓名,Email" and "李娜" as a Chinese Windows saves them.
  const bytes = Buffer.from('\xd0\xd5\xc3\xfb,Email\n\xc0\xee\xc4\xc8,na@acme.test', 'latin1');
  const readAs = (options) => readStaffSheet(bytes, { fileName: 'staff.csv', ...options });
  const asChinese = { encoding: 'gb18030', people: [{ name: '李娜' }] };

  expect(await readAs({ country: 'CN' })).toMatchObject(asChinese);
  expect(await readAs({ country: 'US' })).toMatchObject({ encoding: 'windows-1252', people: [] });
  expect(await readAs({ country: 'US', encoding: 'gb18030' })).toMatchObject(asChinese);
  expect(await read(Buffer.from('Name,Email\nSe\xe1n O\x92Neil,s@a.test', 'latin1'))).toMatchObject(
    {
      people: [{ name: 'Seán O’Neil' }],
    },
  );
  expect((await read(CLEAN)).encoding).toBeNull();
});

test('a start date is read in any spelling, and its order of day and month is never guessed', async () => {
  async function readDates(...texts) {
    const lines = texts.map((text, index) => `Al,al${index}@a.test,"${text}"`);
    const { people, problems } = await read(['Name,Email,Hire date', ...lines].join('\n'));
    return [...people.map(({ startDate }) => startDate), ...problems.map(({ message }) => message)];
  }
  const spellings = [
    ...['2019-03-04', '2019/3/4', '20190304', '2019年3月4日', '43528', '2019-03-04T00:00:00'],
    ...['04-MAR-19', '4 March 2019', 'March 4th, 2019', '4 de marzo de 2019'],
  ];
  expect(await readDates(...spellings)).toEqual(spellings.map(() => '2019-03-04'));
  expect(await readDates('04/03/2019', '25.12.1998')).toEqual(['2019-03-04', '1998-12-25']);
  expect(await readDates('4/3/19', '12/25/98')).toEqual(['2019-04-03', '1998-12-25']);
  expect(await readDates('04/03/2019', '31/02/2019')).toEqual([
    '“04/03/2019” could be 4 Mar 2019 or 3 Apr 2019. Write it like 2024-03-31.',
    '“31/02/2019” is not a date. Write it like 2024-03-31.',
  ]);
});

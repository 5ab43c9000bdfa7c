import { expect, test } from '@playwright/test';
import { readStaffSheet } from '../support/readStaffSheet.js';

const read = (lines) =>
  readStaffSheet(Buffer.from(lines.join('\n')), { fileName: 'staff.csv', country: 'US' });

const PEOPLE = [
  {
    name: 'Dana Reyes',
    staffNumber: '1',
    email: 'dana@acme.test',
    title: 'Buyer',
    managerRow: null,
  },
  { name: 'Mei Lin', staffNumber: '2', phone: '+12015550123', title: 'Packer', managerRow: 2 },
].map((person) => ({ email: '', phone: '', ...person, department: ['Total Rewards'] }));

// Each holds those two, and Tom Becker, who has left.
const LAYOUTS = {
  'a numbered employee, the last name first, and a status': [
    'Employee #,"Last name, First name",Status,Reporting to,Work Email,Mobile Phone,Job Title,Department',
    '1,"Reyes, Dana",Active,,dana@acme.test,,Buyer,Total Rewards',
    '2,"Lin, Mei",Active,Dana Reyes,,201 555 0123,Packer,Total Rewards',
    '3,"Becker, Tom",Inactive,Dana Reyes,tom@acme.test,,Driver,Yard',
  ],
  'the department first, honorifics, two phones and two statuses': [
    'Department,Title,Name,Employee,Position,Email,Mobile,Work phone,Employment status,Status,Supervisor ID',
    'Total Rewards,Ms,Dana Reyes,1,Buyer,dana@acme.test,,x204,Full-Time,Active',
    'Total Rewards,Ms.,Mei Lin,2,Packer,,,20 15 55 01 23,Part-Time,On leave,1',
    'Yard,Mr,Tom Becker,3,Driver,not any more,,,Full-Time,Terminated',
  ],
  'payroll names, home contacts and a position status': [
    'File Number,Payroll Name,Position Status,Reports To Name,Work Email,Personal Email,Home Phone,Job Title Description,Home Department Description',
    '1,"Reyes, Dana",A - Active,,dana@acme.test,dana@home.test,201 555 0199,Buyer,Total Rewards',
    '2,"Lin, Mei",L - Leave,"Reyes, Dana",,,(201) 555-0123,Packer,Total Rewards',
    '3,"Becker, Tom",T - Terminated,,,,,Driver,Yard',
  ],
  'a manager with their number, and leaving dates': [
    'Employee ID,Worker,Manager,Email - Work,Phone 1,Phone 2,Business Title,Org Unit,Termination Date',
    '1,Dana Reyes,,dana@acme.test,,,Buyer,Total Rewards,12/31/2099',
    '2,Mei Lin,Dana Reyes (1),,,2015550123,Packer,Total Rewards,',
    '3,Tom Becker,Dana Reyes (1),tom@acme.test,,,Driver,Yard,03/04/2024',
  ],
  Spanish: [
    'Nº de empleado;Nombre;Apellidos;Correo electrónico;Teléfono móvil;Puesto;Departamento;Jefe directo;Estado',
    '1;Dana;Reyes;dana@acme.test;;Buyer;Total Rewards;;Activo',
    '2;Mei;Lin;;+1 201 555 0123;Packer;Total Rewards;Dana Reyes;Baja médica',
    '3;Tom;Becker;tom@acme.test;;Driver;Yard;;Baja',
  ],
  'Mexican, where a state is a place': [
    'Número de empleado,Nombre(s),Apellido paterno,Apellido materno,Correo,Celular,Cargo,Área,Reporta a,Estado,Fecha de baja',
    '1,Dana,Reyes,,dana@acme.test,,Buyer,Total Rewards,,Baja California,',
    '2,Mei,,Lin,,+12015550123,Packer,Total Rewards,1,Jalisco,',
    '3,Tom,Becker,,tom@acme.test,,Driver,Yard,1,Sonora,2024-04-03',
  ],
  German: [
    'Personalnummer;Name;Vorname;E-Mail;Telefon;Position;Abteilung;Vorgesetzter;Austrittsdatum',
    '1;Reyes;Dana;dana@acme.test;;Buyer;Total Rewards;;31.12.9999',
    '2;Lin;Mei;;0012015550123;Packer;Total Rewards;0001;31.12.9999',
    '3;Becker;Tom;tom@acme.test;;Driver;Yard;0001;03.04.2024',
  ],
  Chinese: [
    '工号,姓名,邮箱,手机号码,职位,部门,直属上级,员工状态',
    '1,Dana Reyes,dana@acme.test,,Buyer,Total Rewards,,在职',
    '2,Mei Lin,,+12015550123,Packer,Total Rewards,Dana Reyes,试用',
    '3,Tom Becker,tom@acme.test,,Driver,Yard,,已离职',
  ],
};

for (const [name, lines] of Object.entries(LAYOUTS)) {
  test(`an HR export gives its people and skips its leaver: ${name}`, async () => {
    expect(await read(lines)).toMatchObject({
      people: PEOPLE,
      skipped: [{ row: 4, name: 'Tom Becker' }],
      problems: [],
    });
  });
}

test('a title of Mr or Ms is no job title', async () => {
  const { people } = await read(['Title,Name,Email', 'Mr,Al,al@a.test', 'Ms,Bo,bo@a.test']);
  expect(people).toMatchObject([{ title: '' }, { title: '' }]);
});

test('every row that is not imported is named, with its cause', async () => {
  const header = 'Department,Name,Email,Status';
  const { people, skipped, problems } = await read([
    'Staff list',
    header,
    'Total Rewards,Al,al@a.test,Active',
    header,
    'Total Rewards,Bo,,Active',
    'Yard,Cy,cy@a.test,Code 7',
    'Total employees,3',
  ]);
  expect(people).toMatchObject([{ row: 3 }]);
  expect([...skipped, ...problems].map(({ row, message }) => `${row} ${message}`)).toEqual([
    '1 It stands above the header.',
    '4 It repeats the header.',
    '7 It is a total.',
    '5 An email or a phone number is needed to sign in.',
    '6 The status “Code 7” does not say whether they still work here. Write Active or Inactive.',
  ]);
});

test('no leaver is invited, whatever the column or the status is called', async () => {
  const gone = [
    'Ex-employee',
    'No longer employed',
    'Contract ended',
    'Internship completed',
    'Probation failed',
    'Laid off',
    'No activo',
    'Nicht aktiv',
  ];
  const dates = [
    'End Date',
    'Employment End Date',
    'Last Day of Work',
    'Term Date',
    'Dismissal date',
  ];
  const columns = [
    ...gone.map((status) => ['Status', 'Probation completed', status]),
    ...dates.map((header) => [header, '2099-01-01', '2024-03-01']),
    ['Lifecycle status', 'Employed', 'Terminated'],
    ['Status [READ ONLY]', 'Active', 'Archived'],
    ['Active Status', 'Yes', 'No'],
    ['Account Enabled', 'True', 'False'],
    ['Leaver', 'No', 'Yes'],
  ];
  for (const [header, stays, left] of columns) {
    const lines = [
      `Name,Work Contact: Work Email,${header}`,
      `Al,al@a.test,${stays}`,
      `Bo,bo@a.test,${left}`,
    ];
    expect(await read(lines), `${header}: ${left}`).toMatchObject({
      people: [{ name: 'Al' }],
      skipped: [{ name: 'Bo' }],
      problems: [],
    });
  }
});

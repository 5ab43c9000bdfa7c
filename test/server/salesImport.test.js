import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { customerOf } from '../../dev/data/sales.js';
import { database, fetchRow } from '../../functions/platform/database.js';
import { importCustomers } from '../../functions/sales/importRecords.js';
import { addOffice } from '../support/office.js';
import { entryFor, rowsIn, sellAs } from '../support/selling.js';

const sheetOf = (...lines) => ({
  fileName: 'list.csv',
  base64: Buffer.from(lines.join('\n')).toString('base64'),
});

const byName = (rows) => rows.sort((a, b) => a.name.localeCompare(b.name));

test('700 customers that are imported twice are 700, and an extension is kept', async () => {
  const { company, eve } = await addOffice();
  // Outside `companies`, where storing many records sets off no trigger.
  const copy = { ref: database().collection('unwatched').doc(company.id) };
  await copy.ref.set({ country: 'US' });
  const input = sheetOf(
    'Customer,Phone',
    ...Array.from({ length: 700 }, (_, index) => `Shop ${index},(201) 555-0123 ext. ${index + 1}`),
  );
  const run = () => importCustomers.run({ input, caller: eve, company: copy.ref });

  expect(await run()).toMatchObject({ added: 700, toMend: 0 });
  expect(await run()).toMatchObject({ added: 0, updated: 0, skipped: 700 });
  const customers = await rowsIn(copy, 'customers');
  expect(customers).toHaveLength(700);
  expect(customers.find(({ name }) => name === 'Shop 44').phone).toBe('+12015550123;ext=45');
});

test('a likely duplicate is asked about, a known customer is filled in, and undoing spares what was worked on', async () => {
  const { company, eve } = await addOffice();
  await storeAll([
    customerOf(company, { id: 'nadia', owner: eve, phone: '+12015550123', note: 'Fridays' }),
  ]);
  const sheet = sheetOf(
    'Contact;Tel;E-mail;Street;City;Notes',
    'FROST, Nadia;201 555 0123;NADIA@frost.example;1 Quay St;Albany;Pays late',
    'Walter Ames;201 555 0123;;;;',
    'Ida Brook;;ida@brook.example;;;',
    'Ida Brook;201 555 0199;;;;',
  );
  const { questions, counts } = await sellAs(eve, 'previewCustomers', sheet);
  expect(questions).toMatchObject([
    { row: 3, choices: [{ value: 'nadia' }, { value: 'new' }, { value: 'skip' }] },
  ]);
  expect(counts).toMatchObject({ added: 1, updated: 1, skipped: 1, toMend: 1 });

  await sellAs(eve, 'importCustomers', { ...sheet, answers: { 3: 'new' } });
  const customers = byName(await rowsIn(company, 'customers'));
  expect(customers).toMatchObject([
    { name: 'Ida Brook', phone: '+12015550199', email: 'ida@brook.example' },
    {
      name: 'Nadia Frost',
      email: 'nadia@frost.example',
      address: '1 Quay St, Albany',
      note: 'Fridays\nPays late',
    },
    { name: 'Walter Ames' },
  ]);
  expect((await sellAs(eve, 'previewCustomers', sheet)).counts).toMatchObject({ skipped: 4 });

  await sellAs(eve, 'addActivity', entryFor('customers', customers[0].id, 'note', { text: 'Met' }));
  expect(await sellAs(eve, 'undoImport', { collection: 'customers' })).toEqual({ count: 1 });
  expect(byName(await rowsIn(company, 'customers'))).toMatchObject([
    { name: 'Ida Brook' },
    { name: 'Nadia Frost' },
  ]);
});

test('leads are imported for the caller’s own team, with values and dates as people write them', async () => {
  const { company, eve, max, pat } = await addOffice();
  const sheet = sheetOf(
    'Company;Status;Deal value;Follow-up date;Sales rep',
    `Ames;Proposal sent;$1,200.50;31/01/2027;${eve.name}`,
    `Brook;;1.200,50;01/02/2027;${eve.email}`,
    `Cole;;;;${pat.name}`,
    'Dahl;Won;;;',
    'Eck;;€5;;',
  );
  const { problems } = await sellAs(max, 'previewLeads', sheet);
  expect(problems.map(({ row, field }) => [row, field])).toEqual([
    [4, 'owner'],
    [5, 'stage'],
    [6, 'amount'],
  ]);

  await sellAs(max, 'importLeads', sheet);
  expect(byName(await rowsIn(company, 'leads'))).toMatchObject([
    { ownerId: eve.id, stage: 'qualified', amount: 1200.5, nextDate: '2027-01-31' },
    { ownerId: eve.id, stage: 'new', amount: 1200.5, nextDate: '2027-02-01' },
  ]);
  const { values } = await fetchRow(company.ref.collection('salesSummaries').doc(eve.id));
  expect(values).toMatchObject({ new: { USD: 120_050 }, qualified: { USD: 120_050 } });
});

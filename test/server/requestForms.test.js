import { randomUUID } from 'node:crypto';
import { startOfMonth } from '@muster/domain/calendar';
import { expect, test } from '@playwright/test';
import { fetchRows } from '../../functions/platform/database.js';
import { addOffice, MONDAY } from '../support/office.js';
import { callAs, linesOf, move, requestIn, submit } from '../support/requests.js';

const question = (id, kind, more) => ({
  id,
  kind,
  label: `The ${kind}`,
  isRequired: true,
  ...more,
});

const filledIn = (formId, answers, version = 1) => ({
  kind: 'form',
  fields: { formId, version, answers },
});

test('a ready form is used only while it is on, and its two dates are no absence', async () => {
  const { company, ada, max, eve } = await addOffice();
  const details = filledIn('home', { ffirst: MONDAY, flast: '2099-01-06' });
  await expect(submit(company, eve, details)).rejects.toThrow('no longer in use');
  await expect(callAs(max, 'switchForm', { formId: 'home', isOn: true })).rejects.toThrow(
    'Only admins',
  );

  await callAs(ada, 'switchForm', { formId: 'home', isOn: true });
  const request = await submit(company, eve, details);
  await callAs(ada, 'switchForm', { formId: 'home', isOn: false });
  await move(max, request, 'approved');
  expect(await requestIn(company, request.id)).toMatchObject({
    status: 'approved',
    duty: null,
    payment: null,
  });
  expect(await fetchRows(company.ref.collection('away'))).toEqual([]);
  await expect(submit(company, eve, details)).rejects.toThrow('no longer in use');
});

test('answers are checked against the version that they were filled in, and exported across versions', async () => {
  const { company, ada, eve, joe, fay } = await addOffice({ fay: { duties: ['finance'] } });
  const formId = randomUUID();
  const size = question('fsize', 'choice', { options: [' S', '', 'L'] });
  const save = (...questions) => callAs(ada, 'saveForm', { formId, name: 'Boots', questions });
  await save(size, question('fwho', 'person'), question('fnote', 'text', { isRequired: false }));
  await save(size, question('fcost', 'amount'));
  await save(size, question('fcost', 'amount'));

  for (const [details, cause] of [
    [filledIn(formId, { fsize: 'XL', fwho: joe.id }), 'This answer is not valid.'],
    [filledIn(formId, { fsize: 'S', fwho: 'nobody' }), 'no longer in the company'],
    [filledIn(formId, { fsize: 'S', fwho: joe.id }, 2), 'This answer is required.'],
    [filledIn(formId, { fsize: 'S', fcost: 5 }, 3), 'no longer in use'],
  ])
    await expect(submit(company, eve, details)).rejects.toThrow(cause);

  const first = await submit(
    company,
    eve,
    filledIn(formId, { fsize: 'S', fwho: joe.id, fnote: '=steel toes' }),
  );
  const second = await submit(company, joe, filledIn(formId, { fsize: 'L', fcost: 80.5 }, 2));
  expect([first, second]).toMatchObject([
    { amount: null, duty: null, terms: expect.arrayContaining(['boot', 'toes']) },
    { amount: 80.5, duty: 'finance' },
  ]);

  const month = startOfMonth(first.fields.date);
  const answersFor = async (member) =>
    linesOf(await callAs(member, 'exportForm', { formId, month, format: 'csv' })).map((line) =>
      line.split(',').slice(7),
    );
  expect(await answersFor(ada)).toEqual([
    ['The choice', 'The amount', 'The person', 'The text'],
    ['S', '', 'Joe Tester', `"'=steel toes"`],
    ['L', '80.5', '', ''],
  ]);
  expect(await answersFor(fay)).toEqual([
    ['The choice', 'The amount'],
    ['L', '80.5'],
  ]);
});

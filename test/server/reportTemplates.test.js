import { randomUUID } from 'node:crypto';
import { formOf } from '@muster/domain/reports/templates';
import { expect, test } from '@playwright/test';
import { storeAll } from '../../dev/data/company.js';
import { pointsOf, reportOf } from '../../dev/data/office.js';
import { callerFor } from '../../dev/drive/backend.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { runJobsOf } from '../support/jobs.js';
import { addOffice, MONDAY } from '../support/office.js';
import { linesOf } from '../support/requests.js';
import { grantLeave } from '../support/workday.js';

async function saveTemplate({ company, ada }, { templateId = randomUUID(), ...fields }) {
  const usual = {
    name: 'Picking',
    audience: ['everyone'],
    repeat: { every: 'day' },
    questions: pointsOf({ Pallets: 'number' }),
  };
  await (
    await callerFor(ada)
  )('reports.saveTemplate', { ...usual, templateId, ...fields });
  return fetchRow(company.ref.collection('reportTemplates').doc(templateId));
}

test('before a weekly deadline, those who worked and have not reported are reminded once', async () => {
  const office = await addOffice();
  const { company, max, pat, eve, joe } = office;
  const audience = [max, eve, joe].map(({ id }) => `member:${id}`);
  await saveTemplate(office, {
    audience,
    repeat: { every: 'week', weekdays: [5] },
    dueTime: '16:00',
  });
  await expect(saveTemplate({ company, ada: pat }, {})).rejects.toThrow('Only admins');
  await grantLeave(max, joe, MONDAY, { endDate: '2099-01-09' });
  await storeAll([reportOf(company, { from: max, type: 'weekly', periodStart: MONDAY })]);

  for (const time of ['08T20:00', '09T20:00', '09T20:30'])
    await runJobsOf(company, Date.parse(`2099-01-${time}Z`));
  const reminders = await fetchRows(
    company.ref.collection('broadcasts').where('body', '==', 'Picking'),
  );
  expect(reminders).toMatchObject([
    { memberIds: [eve.id], path: `/write-report?type=weekly&periodStart=${MONDAY}` },
  ]);
});

test('a reader exports what they received, across a template’s versions, without a forged answer', async () => {
  const office = await addOffice();
  const { company, ada, pat, eve, joe } = office;
  const first = await saveTemplate(office, { readerIds: [pat.id] });
  const same = await saveTemplate(office, {
    templateId: first.id,
    readerIds: [pat.id],
    dueTime: '17:00',
  });
  const second = await saveTemplate(office, {
    templateId: first.id,
    readerIds: [pat.id],
    questions: pointsOf({ Pallets: 'number', Damaged: 'number' }),
  });
  expect([first, same, second].map(({ version }) => version)).toEqual([1, 1, 2]);
  await storeAll([
    reportOf(company, {
      from: eve,
      periodStart: MONDAY,
      form: formOf(first),
      answers: { f0: 12.5 },
    }),
    reportOf(company, {
      from: joe,
      periodStart: MONDAY,
      form: formOf(second),
      answers: { f0: { formula: 'A1' }, f1: 2 },
    }),
  ]);

  const exportAs = async (member) =>
    linesOf(
      await (
        await callerFor(member)
      )('reports.exportMonth', { month: '2099-01-01', format: 'csv' }),
    );
  expect((await exportAs(pat)).map((line) => line.split(',').slice(6))).toEqual([
    ['Pallets', 'Damaged'],
    ['12.5', ''],
    ['', '2'],
  ]);
  expect(await exportAs(ada)).toHaveLength(1);
});

import { readFile } from 'node:fs/promises';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { addChat } from '../../dev/data/chat.js';
import { storeAll } from '../../dev/data/company.js';
import { recordOf, reportOf, taskOf } from '../../dev/data/office.js';
import { leadOf } from '../../dev/data/sales.js';
import { button, row } from '../../dev/drive/app.js';
import { expect, test } from '../support/browser.js';
import { addLeaver, DEFAULT_HOLDERS } from '../support/handover.js';
import { addOffice, MONDAY } from '../support/office.js';
import { auditLines } from '../support/organisation.js';
import { checkScreen } from '../support/screens.js';

test('workplace: removing a member previews what they hold, and passes it to the people chosen', async ({
  signedIn,
}) => {
  const { company, ada, max, holders } = await addLeaver();
  const page = await signedIn(ada, { path: `/admin/members/${max.id}` });
  await button(page, 'Remove member').click();
  await expect(page.getByText('Eve Tester and Joe Tester')).toBeVisible();
  await expect(page.getByText('1 customer with 1 order.')).toBeVisible();
  await expect(button(page, 'Leads (1): Ada Tester')).toBeVisible();

  const choices = {
    'Direct reports (2)': 'Eve',
    'Waiting approvals (1)': 'Pat',
    'Open tasks (2)': 'Pat',
    // She is not in the team, and must not get in this way.
    'Teams and groups (1)': 'Ada',
    'Customers and orders (1)': 'Joe',
  };
  for (const [label, name] of Object.entries(choices)) {
    await row(page, label).click();
    await row(page.getByRole('dialog'), `${name} Tester`).click();
  }
  await button(page, 'Remove Max Tester').click();
  await expect(page.getByText('Max Tester was removed.')).toBeVisible();

  expect(await holders()).toEqual({
    ...DEFAULT_HOLDERS,
    directReport: 'eve',
    request: 'pat',
    leaveAhead: 'pat',
    taskGiven: 'pat',
    taskTaken: 'pat',
    customer: 'joe',
    order: 'joe',
  });
  expect(await auditLines(company)).toEqual([expect.stringContaining('Open tasks to Pat Tester')]);
});

test('workplace: an admin exports the company’s records and nothing private, across a lost connection', async ({
  signedIn,
}) => {
  const [{ company, ada, max, eve }, other] = await Promise.all([addOffice(), addOffice()]);
  const longLog = Array.from({ length: 600 }, () =>
    recordOf(company, 'auditLog', { summary: 'é\n'.repeat(1000) }),
  );
  await addChat(company, { members: [ada, eve], messages: [{ from: eve, body: 'Secret' }] });
  await storeAll([
    ...longLog,
    leadOf(company, { owner: eve, name: '=1+1', createdAt: Date.UTC(2026, 0, 2) }),
    taskOf(company, { from: max, to: [eve], title: 'Secret' }),
    reportOf(company, { from: eve, periodStart: MONDAY, text: 'Secret' }),
    recordOf(company, 'announcements/one/readers', { id: 'all', readBy: [eve.id] }),
    recordOf(other.company, 'announcements/one/readers', { id: 'all', readBy: ['Secret'] }),
    ...Array.from({ length: 11 }, (_, index) =>
      recordOf(company, `announcements/x${index}/readers`, { id: 'all', readBy: [] }),
    ),
  ]);

  const page = await signedIn(ada, { path: '/admin/export' });
  await page.route('**/admin', (route) =>
    route.request().postData()?.includes('after') ? route.abort() : route.continue(),
  );
  await button(page, 'Export').click();
  await expect(page.getByText('needs a connection')).toBeVisible();
  await checkScreen(page, 'export-records');
  await page.unrouteAll();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Continue').click(),
  ]);

  const zip = await JSZip.loadAsync(await readFile(await download.path()), { checkCRC32: true });
  const tables = {};
  for (const file of Object.values(zip.files)) {
    tables[file.name] = Papa.parse(await file.async('string'), {
      header: true,
      skipEmptyLines: true,
    }).data;
  }
  expect(tables['company.csv']).toMatchObject([{ name: 'Acme' }]);
  expect(tables['members.csv']).toHaveLength(5);
  expect(tables['leads.csv']).toMatchObject([
    { name: "'=1+1", createdAt: '2026-01-02T00:00:00.000Z' },
  ]);
  expect(tables['announcement-readers.csv']).toHaveLength(12);
  expect(tables['audit-log.csv']).toHaveLength(longLog.length + 1);
  expect(JSON.stringify(tables)).not.toContain('Secret');
  expect(await auditLines(company)).toEqual(['Exported the company’s records']);
});

import { instantOf } from '@muster/domain/calendar';
import { msg } from '@muster/domain/words';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { addNotices } from '../../dev/data/notifications.js';
import { taskOf } from '../../dev/data/office.js';
import { button, field, row, tab } from '../../dev/drive/app.js';
import { catchCode, deliveriesTo } from '../../dev/drive/backend.js';
import { untilCached } from '../../dev/drive/storage.js';
import { fetchRow } from '../../functions/platform/database.js';
import { expect, test } from '../support/browser.js';
import { addOffice } from '../support/office.js';

const choose = (page, language) => page.getByRole('radio', { name: language }).click();

test('a language is chosen before sign-in and after it, and then holds offline', async ({
  device,
}) => {
  const company = await addCompany({ ann: {} });
  const { ann } = company.people;
  await addNotices(company, ann, [{ title: msg('{name} assigned you a task', { name: 'Max' }) }]);
  const settings = company.ref.collection(`members/${ann.id}/settings`).doc('notifications');

  const page = await device({ serviceWorkers: 'allow' });
  await page.goto('/notifications');
  await button(page, 'English').click();
  await choose(page, 'Español');
  await field(page, 'Correo o teléfono del trabajo').fill(ann.email);
  const code = await catchCode(ann.email, () => button(page, 'Enviar código').click());
  expect((await deliveriesTo(ann.email))[0].text).toContain('es tu código de Muster');
  await field(page, 'Código de 6 dígitos').fill(code);
  await expect(page.getByText('Max te asignó una tarea')).toBeVisible();
  await untilCached(page, 'notices');
  await expect.poll(() => fetchRow(settings)).toMatchObject({ locale: 'es-US' });

  await page.goto('/new-group');
  await button(page, 'Crear grupo').click();
  await expect(page.getByRole('alert')).toHaveText([
    'El campo «Nombre del grupo» es obligatorio.',
    'Elige al menos a un colega.',
  ]);

  await page.goto('/me');
  await row(page, 'Idioma').click();
  await choose(page, '简体中文');
  await expect(tab(page, '工作台')).toBeVisible();
  await expect.poll(() => fetchRow(settings)).toMatchObject({ locale: 'zh-US' });

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.goto('/notifications');
  await expect(page.getByText('Max 给你分配了一项任务')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh');
});

test('dates and hours follow the device’s region', async ({ signedIn }) => {
  const { company, max, eve, joe } = await addOffice();
  const dueAt = instantOf('2099-01-08', '14:30', 'America/New_York');
  await storeAll([taskOf(company, { from: max, to: [eve, joe], title: 'Count', dueAt })]);

  const [american, briton] = await Promise.all([
    signedIn(eve, { path: '/tasks', locale: 'en-US' }),
    signedIn(joe, { path: '/tasks', locale: 'en-GB' }),
  ]);
  await expect(row(american, 'Count')).toContainText('Jan 8, 2099, 2:30 PM');
  await expect(row(briton, 'Count')).toContainText('8 Jan 2099, 14:30');
});

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { datesWords, formatDate, formatDateTitle, formatTime } from '@muster/domain/calendar';
import { chatNameOf } from '@muster/domain/chat/conversation';
import { countPeople, listNames } from '@muster/domain/directory/names';
import { formatShift } from '@muster/domain/rota/slots';
import { MINUTE } from '@muster/domain/time';
import { say, t } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import { urgentInput } from '../../dev/data/alerts.js';
import { addChat } from '../../dev/data/chat.js';
import { callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';
import { inLocale } from '../../functions/platform/languages.js';
import { datesSeenFrom } from '../../src/utils/dates.js';
import { partsOf, readCatalogue } from '../support/catalogues.js';
import { runJobsOf } from '../support/jobs.js';
import { noticesOf } from '../support/notices.js';
import { addOffice, MONDAY } from '../support/office.js';
import { newPhone } from '../support/server.js';
import { askForLeave } from '../support/workday.js';

const setLocale = (company, { id }, locale) =>
  company.ref.collection(`members/${id}/settings`).doc('notifications').set({ locale });

test('every message is translated into each language, and shows the same values there', async () => {
  const config = getConfig();
  const [catalog] = await getCatalogs(config);
  const ids = Object.keys(await catalog.collect());
  const lacking = (message, other) =>
    partsOf(message).filter(
      ({ name, isShown }) => isShown && !partsOf(other).some((part) => part.name === name),
    );

  for (const language of config.locales) {
    const catalogue = readCatalogue(language);
    expect([...catalogue.keys()].sort(), 'Run npm run words').toEqual(ids.sort());
    const faulty = [...catalogue].filter(
      ([id, text]) => !text || [...lacking(id, text), ...lacking(text, id)].length > 0,
    );
    expect(faulty, `${language}.po`).toEqual([]);
  }
});

for (const [locale, counts, names, moment] of [
  ['en-US', '0 people|1 person|2 people|1,000 people', 'Ann, Ben and Inés', 'Jan 8 2:30 PM'],
  ['en-GB', '0 people|1 person|2 people|1,000 people', 'Ann, Ben and Inés', '8 Jan 14:30'],
  ['es-ES', '0 personas|1 persona|2 personas|1000 personas', 'Ann, Ben e Inés', '8 ene 14:30'],
  ['zh-CN', '0 人|1 人|2 人|1,000 人', 'Ann、Ben和Inés', '1月8日 14:30'],
]) {
  test(`counts, lists, dates and hours in ${locale}`, () =>
    inLocale(locale, () => {
      expect([0, 1, 2, 1000].map(countPeople).join('|')).toBe(counts);
      expect(listNames(['Ann', 'Ben', 'Inés'].map((name) => ({ name })))).toBe(names);
      const shown = `${formatDate('2027-01-08', 'MMMd')} ${formatTime('14:30')}`;
      expect(shown.replace(/\s/g, ' ')).toBe(moment);

      for (const name of ['{count}', '<b>', '#', '$&', String.raw`C:\x41\u0042`])
        expect(t('{name} needs your approval', { name })).toContain(`${name} `);
    }));
}

test('a span of dates has its year where the language puts it', () => {
  const spanIn = (locale) => inLocale(locale, () => say(datesWords('2027-01-04', '2027-01-17')));
  expect(['en-US', 'es-ES', 'zh-CN'].map(spanIn)).toEqual([
    'Jan 4 to Jan 17, 2027',
    '4 ene a 17 ene 2027',
    '2027年1月4日至1月17日',
  ]);
});

test('a date that starts a line has a capital, also in Spanish', () => {
  const titleIn = (locale) => inLocale(locale, () => formatDateTitle('2027-01-04', 'EEEE'));
  expect(['en-US', 'es-ES', 'zh-CN'].map(titleIn)).toEqual(['Monday', 'Lunes', '星期一']);

  const { formatMoment } = datesSeenFrom(new Date(2027, 0, 7).getTime());
  inLocale('es-ES', () => {
    expect(formatMoment(new Date(2027, 0, 4, 10, 42).getTime())).toBe('Lun, 10:42');
    expect(formatShift('2027-01-04', { start: '14:00', end: '22:00' })).toMatch(/^Lun, 4 ene/);
  });
});

test('the chat for everyone has its name in each reader’s language until it is renamed', () => {
  const chat = { audienceKey: 'everyone', audienceName: 'Todos', name: 'Todos' };
  const nameIn = (locale, fields) =>
    inLocale(locale, () => say(chatNameOf({ ...chat, ...fields })));
  expect(nameIn('en-US')).toBe('Everyone');
  expect(nameIn('en-US', { name: 'La plantilla' })).toBe('La plantilla');
  expect(nameIn('en-US', { audienceKey: 'department:all' })).toBe('Todos');
});

test('each language has one word for each of Muster’s own terms', () => {
  const terms = [
    [/\bworkplaces?\b(?!})/i, { es: /sede/i, zh: /办公地点/ }],
    [/\brota\b/i, { es: /cuadrante/i, zh: /排班/ }],
    [/\btimesheet/i, { es: /hojas? de horas/i, zh: /考勤表/ }],
    [/\baudit log/i, { es: /auditoría/i, zh: /操作日志/ }],
    [/\bdut(y|ies)\b(?![|}])/i, { es: /funci/i, zh: /职责/ }],
  ];
  for (const language of ['es', 'zh']) {
    const strays = [...readCatalogue(language)].filter(([id, text]) =>
      terms.some(([english, words]) => english.test(id) && !words[language].test(text)),
    );
    expect(strays).toEqual([]);
  }
});

test('a notice, push and mail are in their reader’s language, whatever the sender’s', async () => {
  const { company, max, eve } = await addOffice();
  await Promise.all([setLocale(company, eve, 'es-ES'), setLocale(company, max, 'es-ES')]);
  const requestId = await askForLeave(eve, MONDAY);
  await expect.poll(() => fetchRow(company.ref.collection('mailQueues').doc(max.id))).toBeTruthy();
  await runJobsOf(company, Date.now() + 15 * MINUTE);
  expect(await deliveriesTo(max.email)).toMatchObject([
    { text: expect.stringMatching(/^Eve Tester necesita tu aprobación\n[^]*Abre Muster/) },
  ]);

  const asMax = await callerFor(max);
  await inLocale('en-US', () => asMax('requests.move', { requestId, status: 'approved' }));
  const [title, body] = ['Max Tester aprobó tu solicitud', 'Solicitud de permiso, 5 ene 2099'];
  await expect.poll(() => deliveriesTo(eve.id)).toMatchObject([{ request: { title, body } }]);
  expect(await inLocale('es-ES', () => noticesOf(company, eve))).toMatchObject([{ title, body }]);
  expect(await inLocale('zh-CN', () => noticesOf(company, eve))).toMatchObject([
    { title: 'Max Tester 批准了你的申请' },
  ]);
});

test('an SMS is framed in its recipient’s language, around the sender’s own words', async () => {
  const { company, max, li } = await addOffice({ li: { phone: newPhone() } });
  await setLocale(company, li, 'zh-CN');
  const messages = [{ from: max, body: 'Dock 2 is closed' }];
  const chat = await addChat(company, { members: [max, li], messages });
  const asMax = await callerFor(max);
  await inLocale('es-ES', () => asMax('alerts.sendUrgent', urgentInput(chat, [li])));
  expect((await deliveriesTo(li.phone))[0].text).toContain(
    'Max Tester 的加急消息：Dock 2 is closed',
  );
});

test('refusals are in the caller’s language, and exports in English', async () => {
  const { ada, eve } = await addOffice();
  await askForLeave(eve, MONDAY);
  const [asAda, asEve] = await Promise.all([ada, eve].map(callerFor));
  const input = { month: '2099-01-01', format: 'csv' };
  const inEnglish = await asAda('requests.exportMonth', input);

  await inLocale('es-MX', async () => {
    expect(await asAda('requests.exportMonth', input)).toEqual(inEnglish);
    await expect(asEve('requests.exportMonth', input)).rejects.toThrow('los administradores');
    await expect(asAda('requests.exportMonth', { format: 'csv' })).rejects.toThrow(
      'El campo «Mes» es obligatorio.',
    );
  });
});

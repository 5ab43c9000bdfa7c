import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { addChat } from '../../dev/data/chat.js';
import { addCompany, unsignedStaff } from '../../dev/data/company.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { countFetches } from '../../dev/drive/serverWork.js';
import { answerLinkRef } from '../../functions/delivery/links.js';
import { sendLinksOfNotice } from '../../functions/links/send.js';
import { fetchRow, fetchRows, stored } from '../../functions/platform/database.js';
import { addDawn, linkSentTo, press, willing } from '../support/frontLine.js';
import { linesOf } from '../support/requests.js';
import { newPhone } from '../support/server.js';

const tokenOf = (link) => new URL(link).searchParams.get('k');
const read = async (link) => (await fetch(link)).text();

async function addNotice() {
  const dawn = await addDawn({ kim: willing({ userId: null }) });
  const { company, ada, kim, as } = dawn;
  const announcementId = randomUUID();
  const save = (fields) =>
    as(ada, 'announcements.save', { announcementId, writeId: randomUUID(), ...fields });
  await save({ title: 'Exits', body: '<b>North</b>', chosen: ['everyone'], mustConfirm: true });
  const readers = () =>
    fetchRows(company.ref.collection(`announcements/${announcementId}/readers`));
  return { ...dawn, announcementId, save, readers, link: await linkSentTo(kim.email) };
}

test('a scanner changes nothing, a button confirms the version that it shows, and the export names the contact', async () => {
  const { ada, kim, as, announcementId, save, readers, link } = await addNotice();
  const page = await read(`${link}&choice=1`);
  expect(page).toContain('&lt;b&gt;North');
  expect(page.length).toBeLessThan(4000);
  expect(JSON.stringify(await fetchRow(answerLinkRef(tokenOf(link))))).not.toContain(tokenOf(link));

  await save({ body: 'South', seen: {} });
  await press(link, '1');
  expect(await readers()).toEqual([]);
  expect(await (await press(link, '2')).text()).toContain('You have confirmed this.');
  const lines = linesOf(
    await as(ada, 'announcements.exportReaders', { announcementId, format: 'csv' }),
  );
  expect(lines.find((line) => line.startsWith('Kim'))).toContain(`,${kim.email},2,`);
});

test('the links of a notice are admitted together, and go by SMS to those who have no mail', async () => {
  const phone = newPhone();
  const company = await addCompany({
    ...unsignedStaff(20),
    kim: { userId: null, email: '', phone },
    lou: { userId: null, declined: true },
  });
  const people = Object.values(company.people);
  const link = { kind: 'shifts', subjectId: null, headline: 'Your shifts are published' };
  const ids = people.map(({ id }) => id);

  // It takes 9, and a few more when another test's transaction counts against the same caps.
  expect(await countFetches(() => sendLinksOfNotice(company.ref, ids, link))).toBeLessThan(25);
  const sent = await Promise.all(people.map(({ email }) => deliveriesTo(email || phone)));
  expect(sent.map(({ length }) => length)).toEqual([...Array(21).fill(1), 0]);
});

test('a link that has expired, or whose member has left or has another contact, shows and changes nothing', async () => {
  const { company, kim, readers, link } = await addNotice();
  const member = company.ref.collection('members').doc(kim.id);
  const spoilers = [
    [answerLinkRef(tokenOf(link)), { expiresAt: Date.now() }],
    [member, { email: 'other@acme.test' }],
    [member, { active: false }],
  ];
  for (const [ref, change] of spoilers) {
    expect(await read(link)).toContain('Exits');
    const before = (await ref.get()).data();
    await ref.update(stored(change));
    expect([await read(link), await (await press(link, '1')).text()].join()).not.toMatch(
      /Exits|Acme/,
    );
    await ref.set(before);
  }
  expect(await readers()).toEqual([]);
});

test('guessed links are limited to 20 an hour, which locks no right one out', async () => {
  const { link } = await addNotice();
  const headers = { 'x-forwarded-for': randomUUID() };
  const statuses = [];
  for (let guess = 0; guess <= 20; guess += 1)
    statuses.push((await fetch(`${link}${guess}`, { headers })).status);
  expect(statuses).toEqual([...Array(20).fill(404), 429]);
  expect((await fetch(link, { headers })).status).toBe(200);
});

test('an urgent alert is confirmed by the link in its SMS, and a recall ends the one in its mail', async () => {
  const { company, max, kim, as } = await addDawn({ kim: willing({ userId: null }) });
  const chat = await addChat(company, {
    name: 'Crew',
    members: [max, kim],
    messages: [{ from: max, body: 'Gate 2' }],
  });
  const place = { conversationId: chat.id, messageId: chat.messages[0].id };
  await as(max, 'alerts.sendUrgent', {
    ...place,
    sendId: randomUUID(),
    channel: 'sms',
    text: 'Gate 2',
    recipientIds: [kim.id],
  });
  const mailed = await linkSentTo(kim.email);
  expect(await read(mailed)).toContain('Gate 2');

  await press(await linkSentTo(kim.phone), 'confirm');
  expect(await fetchRows(company.ref.collection('alerts'))).toMatchObject([
    { awaitsConfirmation: false, byLink: kim.phone },
  ]);
  await chat.ref.collection('messages').doc(place.messageId).update({ recalled: true, body: '' });
  await expect.poll(() => read(mailed)).toContain('no longer works');
});

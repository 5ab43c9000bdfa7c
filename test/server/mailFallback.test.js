import { randomUUID } from 'node:crypto';
import { clockAt } from '@muster/domain/calendar';
import { mentionFields } from '@muster/domain/chat/mentions';
import { UNSEEN_MAIL } from '@muster/domain/notifications/kinds';
import { HOUR, MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { clockIn, rollCallInput, urgentInput } from '../../dev/data/alerts.js';
import { addChat, addMessages, chatStateOf } from '../../dev/data/chat.js';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { callerFor, deliveriesTo, setDeliveryMode } from '../../dev/drive/backend.js';
import { fetchRow } from '../../functions/platform/database.js';
import { addShift } from '../support/alerts.js';
import { runJobsOf } from '../support/jobs.js';
import { expectLogs } from '../support/logs.js';
import { addOffice, MONDAY } from '../support/office.js';
import { withSettings } from '../support/server.js';
import { askForLeave } from '../support/workday.js';

const after = (company, minutes) => runJobsOf(company, Date.now() + minutes * MINUTE);

const mailsTo = async ({ email }) =>
  (await deliveriesTo(email)).filter(({ status }) => status === 'delivered');

const settingsOf = (company, { id }, settings) => [
  company.ref.collection(`members/${id}/settings`).doc('notifications'),
  settings,
];

const addPhone = async (member) =>
  (await callerFor(member))('notifications.registerDevice', {
    platform: 'android',
    token: randomUUID(),
  });

async function untilQueued(company, members, count = 1) {
  for (const { id } of members) {
    const queued = async () =>
      (await fetchRow(company.ref.collection('mailQueues').doc(id)))?.items ?? [];
    await expect.poll(queued).toHaveLength(count);
  }
}

/** Ann mentions all the others in a group. */
async function mentionAll(company) {
  const [ann, ...others] = Object.values(company.people);
  const body = `${others.map(({ name }) => `@${name}`).join(' ')} Secret`;
  const messages = [{ from: ann, body, ...mentionFields(others) }];
  const chat = await addChat(company, { name: 'Crew', members: [ann, ...others], messages });
  await untilQueued(company, others);
  return chat;
}

test('what is unseen for 15 minutes comes in one mail with links, and the next waits an hour', async () => {
  const company = await addCompany({ ann: {}, ben: {} });
  const { ann, ben } = company.people;
  const group = await mentionAll(company);
  await addMessages(group, [{ from: ann, body: 'Small talk' }]);
  const direct = await addChat(company, {
    members: [ann, ben],
    messages: [{ from: ann, body: 'Call me' }],
  });
  await untilQueued(company, [ben], 2);

  await after(company, 10);
  expect(await mailsTo(ben)).toEqual([]);
  await withSettings({ APP_URL: 'https://muster.acme.test' }, () => after(company, 15));
  const [{ title, text }] = await mailsTo(ben);
  expect(title).toBe('2 things that you have not seen in Muster');
  expect(text).toContain(
    `Crew\nAnn Tester: @Ben Tester Secret\nhttps://muster.acme.test/chat/${group.id}`,
  );
  expect(text).toContain('Ann Tester\nCall me');
  expect(text).not.toContain('Small talk');

  await addMessages(direct, [{ from: ann, body: 'Still there?' }]);
  await untilQueued(company, [ben]);
  await after(company, 70);
  expect(await mailsTo(ben)).toHaveLength(1);
  await after(company, 75);
  expect((await mailsTo(ben))[1].text).toMatch(/^Ann Tester\nStill there\?\n\nOpen Muster/);
  expect(await mailsTo(ann)).toEqual([]);
});

test('the mail follows reading, membership, the switches, hidden previews, quiet hours and a new phone', async () => {
  expectLogs(/A mail about unseen things failed/);
  const keys = ['ann', 'read', 'left', 'gone', 'off', 'mute', 'phone', 'shy', 'quiet', 'down'];
  const company = await addCompany(Object.fromEntries(keys.map((key) => [key, { name: key }])));
  const { ann, read, left, gone, off, mute, phone, shy, quiet, down } = company.people;
  const chat = await mentionAll(company);
  const [quietFrom, quietUntil] = [-1, 2].map((hours) => clockAt(Date.now() + hours * HOUR, 'UTC'));
  const stayers = Object.values(company.people).filter((member) => member !== left);
  await storeAll([
    chatStateOf(company, read, chat, { readAt: chat.messages[0].sentAt }),
    [chat.ref, { memberIds: stayers.map(({ id }) => id) }, { merge: true }],
    [company.ref.collection('members').doc(gone.id), { active: false }, { merge: true }],
    settingsOf(company, off, { silencedKinds: [UNSEEN_MAIL] }),
    settingsOf(company, mute, { silencedKinds: ['mentions', 'messages'] }),
    settingsOf(company, shy, { hidePreviews: true }),
    settingsOf(company, quiet, { hasQuietHours: true, quietFrom, quietUntil }),
  ]);
  await addPhone(phone);
  await setDeliveryMode(down.email, 'fail');

  await after(company, 15);
  expect((await mailsTo(shy))[0].text).toMatch(/^Muster\nNew message\n\nOpen Muster/);
  expect([await mailsTo(quiet), await mailsTo(down)]).toEqual([[], []]);

  await setDeliveryMode(down.email, 'deliver');
  await after(company, 121);
  for (const member of [shy, quiet, down])
    expect(await mailsTo(member), member.name).toHaveLength(1);
  for (const member of [ann, read, left, gone, off, mute, phone])
    expect(await mailsTo(member), member.name).toEqual([]);
});

test('a recalled message is not mailed, and with no gateway a phone is no reason to send no mail', async () => {
  const company = await addCompany({ ann: {}, ben: {} });
  const { ann, ben } = company.people;
  const messages = ['Oops', 'Call me'].map((body) => ({ from: ann, body }));
  const chat = await addChat(company, { members: [ann, ben], messages });
  await untilQueued(company, [ben], 2);
  await chat.ref.collection('messages').doc(chat.messages[0].id).update({ recalled: true });
  await addPhone(ben);

  await withSettings({ GATEWAY_URL: '' }, () => after(company, 15));
  expect(await mailsTo(ben)).toMatchObject([
    { text: expect.stringMatching(/^Ann Tester\nCall me\n\nOpen/) },
  ]);
});

test('an approval is mailed while it waits, and not once it is decided', async () => {
  const { company, max, eve, joe } = await addOffice();
  const requestId = await askForLeave(joe, MONDAY);
  await askForLeave(eve, MONDAY);
  await untilQueued(company, [max], 2);
  await (
    await callerFor(max)
  )('requests.move', { requestId, status: 'approved' });

  await after(company, 15);
  expect(await mailsTo(max)).toMatchObject([
    {
      text: expect.stringMatching(
        /^Eve Tester needs your approval\nLeave request, 5 Jan 2099\n\nOpen Muster/,
      ),
    },
  ]);
  expect(await mailsTo(joe)).toEqual([]);
});

test('an urgent alert and a whole roll-call are mailed at once to those with no phone, also after an outage', async () => {
  const { company, chat, ann, ben, cat, dan } = await addShift();
  await Promise.all([addPhone(ben), setDeliveryMode(cat.email, 'fail'), clockIn(company, [dan])]);
  const call = await callerFor(ann);
  await call('alerts.sendUrgent', urgentInput(chat, [ben, cat, dan]));
  const urgent = {
    title: 'Urgent from Ann Tester',
    text: expect.stringContaining('Dock 2 is closed'),
  };
  await expect.poll(() => mailsTo(dan)).toMatchObject([urgent]);
  await expect.poll(() => deliveriesTo(cat.email)).toHaveLength(1);

  const text = `${'Leave by the east stairs. '.repeat(11)}Meet at gate B.`;
  await call('alerts.startRollCall', rollCallInput({ channel: 'call', text }));
  await expect
    .poll(() => mailsTo(dan))
    .toMatchObject([urgent, { text: expect.stringContaining(text) }]);

  await setDeliveryMode(cat.email, 'deliver');
  await expect.poll(() => after(company, 2).then(() => mailsTo(cat))).toMatchObject([urgent]);
  expect([await mailsTo(ben), (await mailsTo(dan)).length]).toEqual([[], 2]);
});

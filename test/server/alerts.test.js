import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { addUrgentSend, urgentInput } from '../../dev/data/alerts.js';
import { storeAll } from '../../dev/data/company.js';
import { addMedia, hummedVoice } from '../../dev/data/media.js';
import { callerFor, deliveriesTo, ports, setDeliveryMode } from '../../dev/drive/backend.js';
import { reportStatus } from '../../dev/fakes/gateway.js';
import { functionUrl } from '../../dev/stack/settings.js';
import { attemptIdOf } from '../../functions/alerts/outcome.js';
import { sendUrgent } from '../../functions/alerts/sendUrgent.js';
import { withdrawAlerts } from '../../functions/alerts/endAlerts.js';
import { fetchRows } from '../../functions/platform/database.js';
import { addShift } from '../support/alerts.js';
import { runJobsOf } from '../support/jobs.js';
import { expectLogs } from '../support/logs.js';
import { noticesOf } from '../support/notices.js';
import { withSettings } from '../support/server.js';

async function prepare() {
  const shift = await addShift();
  const { company, chat, ann } = shift;
  const call = await callerFor(ann);
  return {
    ...shift,
    send: (recipients, fields) => call('alerts.sendUrgent', urgentInput(chat, recipients, fields)),
    alertsTo: ({ id }) =>
      fetchRows(company.ref.collection('alerts').where('recipientId', '==', id)),
    async smsUsed() {
      const months = await fetchRows(company.ref.collection('alertUsage'));
      return months.reduce((sum, { sms }) => sum + sms, 0);
    },
  };
}

test('ten concurrent alerts to one person let exactly 3 through, and the hour slides', async () => {
  const { company, ben, send, alertsTo, smsUsed } = await prepare();
  await Promise.all(Array.from({ length: 10 }, () => send([ben])));

  expect(await deliveriesTo(ben.phone)).toHaveLength(3);
  expect(await smsUsed()).toBe(3);
  expect((await alertsTo(ben)).filter(({ status }) => status === 'failed')).toMatchObject(
    Array(7).fill({ reason: 'already had 3 alerts in the last hour', awaitsConfirmation: false }),
  );

  const sentAt = [HOUR + MINUTE, 30 * MINUTE, MINUTE].map((ago) => Date.now() - ago);
  await storeAll([[company.ref.collection('alertHistories').doc(ben.id), { sentAt }]]);
  await send([ben]);
  await send([ben]);
  expect(await deliveriesTo(ben.phone)).toHaveLength(4);
});

test('a repeated send dials once, and what cannot be dialled fails at once with its reason', async () => {
  const { company, ben, cat, dan, send, alertsTo, smsUsed } = await prepare();
  await company.ref.collection('allowances').doc('alerts').set({ monthly: 1 });
  const sendId = randomUUID();
  await send([dan, ben, ben, cat], { sendId });
  await send([dan, ben, ben, cat], { sendId });

  expect(await deliveriesTo(ben.phone)).toMatchObject([
    { type: 'sms', text: 'Urgent from Ann Tester, Acme: Dock 2 is closed' },
  ]);
  expect(await alertsTo(cat)).toMatchObject([{ reason: 'this month’s allowance is used up' }]);
  expect(await alertsTo(dan)).toMatchObject([
    { status: 'failed', reason: 'no phone number', awaitsConfirmation: true },
  ]);

  await company.ref.collection('members').doc(dan.id).update({ phone: '+61491570156' });
  await send([dan]);
  expect((await alertsTo(dan)).map(({ reason }) => reason)).toContain(
    'this number’s country cannot be dialled',
  );
  expect([await smsUsed(), await deliveriesTo(cat.phone)]).toEqual([1, []]);
});

test('an SMS takes 140 characters as a person sees them, and voice goes by call only', async () => {
  const { company, chat, ann, ben, cat, send } = await prepare();
  const text = `${'👨‍👩‍👧'.repeat(70)}${'e\u0301'.repeat(70)}`;
  await send([ben], { text });
  expect(await deliveriesTo(ben.phone)).toMatchObject([
    { text: `Urgent from Ann Tester, Acme: ${text}` },
  ]);
  await expect(send([ben], { text: `${text}!` })).rejects.toThrow(
    'at most 140 characters. Shorten this by 1.',
  );

  const parent = `conversations/${chat.id}/messages/${chat.messages[0].id}`;
  const content = hummedVoice(1);
  const mediaUrl = await addMedia(company, { uploader: ann, parent, content });
  await chat.ref
    .collection('messages')
    .doc(chat.messages[0].id)
    .update({ kind: 'voice', mediaUrl });
  await expect(send([cat])).rejects.toThrow('voice only by call');
  await send([cat], { channel: 'call' });
  expect(await deliveriesTo(cat.phone)).toMatchObject([
    {
      type: 'call',
      request: { clip: { mimeType: 'audio/wav', base64: content.bytes.toString('base64') } },
    },
  ]);
});

test('only a chat’s members send and get its messages, and only the recipient confirms', async () => {
  const { chat, ben, cat, eve, send, alertsTo } = await prepare();
  await expect(send([eve])).rejects.toThrow('only other people in this chat');
  await expect(
    (await callerFor(eve))('alerts.sendUrgent', urgentInput(chat, [ben])),
  ).rejects.toThrow('no longer available');

  await send([ben]);
  const input = { alertId: (await alertsTo(ben))[0].id, writeId: randomUUID() };
  await expect((await callerFor(cat))('alerts.confirmAlert', input)).rejects.toThrow(
    'not sent to you',
  );
});

test('statuses must be signed, and may repeat or come out of order', async () => {
  const { company, chat, ben, alertsTo } = await prepare();
  await addUrgentSend(company, {
    message: chat.messages[0],
    channel: 'call',
    alerts: [{ to: ben, status: 'queued' }],
  });
  const id = attemptIdOf(company, (await alertsTo(ben))[0]);
  const report = async (status, secret) =>
    (await reportStatus(functionUrl(ports, 'gatewayStatus'), { id, status }, secret)).status;

  expect(await report('answered', randomBytes(32).toString('base64'))).toBe(401);
  expect(await report('lost')).toBe(400);
  expect(await alertsTo(ben)).toMatchObject([{ status: 'queued' }]);

  for (const status of ['answered', 'delivered', 'answered', 'failed', 'queued']) {
    expect(await report(status)).toBe(204);
  }
  expect(await alertsTo(ben)).toMatchObject([{ status: 'answered', reason: null }]);
});

test('an outage is retried, and one that lasts fails with the reason and costs nothing', async () => {
  expectLogs(/A gateway request failed/);
  const { company, ben, cat, send, alertsTo, smsUsed } = await prepare();
  await Promise.all([ben, cat].map(({ phone }) => setDeliveryMode(phone, 'outage')));
  await send([ben, cat]);
  expect(await alertsTo(ben)).toMatchObject([{ status: 'queued' }]);

  await setDeliveryMode(ben.phone, 'deliver');
  await runJobsOf(company, Date.now() + 2 * MINUTE);
  await runJobsOf(company, Date.now() + 4 * MINUTE);
  await expect.poll(() => alertsTo(ben)).toMatchObject([{ status: 'delivered' }]);
  expect(await deliveriesTo(ben.phone)).toHaveLength(1);

  await runJobsOf(company, Date.now() + 11 * MINUTE);
  expect(await alertsTo(cat)).toMatchObject([{ status: 'failed', reason: 'gateway unreachable' }]);
  expect(await smsUsed()).toBe(1);
});

test('with no gateway an alert fails as "not set up", and a recall takes its words away', async () => {
  const { company, chat, ann, ben, alertsTo, smsUsed } = await prepare();
  await withSettings({ GATEWAY_URL: '' }, () =>
    sendUrgent.run({ input: urgentInput(chat, [ben]), caller: ann, company: company.ref }),
  );
  expect(await alertsTo(ben)).toMatchObject([{ status: 'failed', reason: 'not set up' }]);
  await expect.poll(() => noticesOf(company, ben)).toMatchObject([{ body: 'Dock 2 is closed' }]);

  await withdrawAlerts(company.ref, chat.messages[0]);
  const kept = await Promise.all(
    ['alerts', 'urgentSends', 'broadcasts'].map((name) => fetchRows(company.ref.collection(name))),
  );
  expect(await alertsTo(ben)).toMatchObject([
    { awaitsConfirmation: false, endedAt: expect.any(Number) },
  ]);
  expect(JSON.stringify(kept)).not.toContain('Dock 2');
  expect([await noticesOf(company, ben), await smsUsed()]).toEqual([[], 0]);
});

test('with APP_URL an SMS ends in a link, which a call does not read aloud', async () => {
  const { company, chat, ann, ben } = await addShift();
  for (const channel of ['sms', 'call']) {
    const input = urgentInput(chat, [ben], { channel });
    await withSettings({ APP_URL: 'https://muster.acme.test' }, () =>
      sendUrgent.run({ input, caller: ann, company: company.ref }),
    );
  }
  expect(await deliveriesTo(ben.phone)).toMatchObject([
    { text: 'Urgent from Ann Tester, Acme: Dock 2 is closed\nhttps://muster.acme.test/alerts' },
    { text: 'Urgent from Ann Tester, Acme: Dock 2 is closed' },
  ]);
});

test('a large file that passes for a voice clip is refused before anyone is alerted', async () => {
  const media = { ...hummedVoice(1), bytes: Buffer.alloc(4_000_001) };
  const { company, chat, ann, ben } = await addShift(() => ({ media }));
  const input = urgentInput(chat, [ben], { channel: 'call' });

  await expect((await callerFor(ann))('alerts.sendUrgent', input)).rejects.toThrow('too long');
  expect(await fetchRows(company.ref.collection('alerts'))).toEqual([]);
});

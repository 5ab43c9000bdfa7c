import { randomUUID } from 'node:crypto';
import { alertIdOf } from '@muster/domain/alerts/records';
import { HOUR, MINUTE } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { expect, test } from '@playwright/test';
import { clockIn, rollCallInput, urgentInput } from '../../dev/data/alerts.js';
import { workplaceWith } from '../../dev/data/attendance.js';
import { addCompany, storeAll, unsignedStaff } from '../../dev/data/company.js';
import { callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { confirmAlert } from '../../functions/alerts/confirmAlert.js';
import { fetchRow, fetchRows } from '../../functions/platform/database.js';
import { addShift } from '../support/alerts.js';
import { runJobsOf } from '../support/jobs.js';
import { noticesOf } from '../support/notices.js';
import { newPhone } from '../support/server.js';
import { grantLeave, midWorkday } from '../support/workday.js';

const after = (company, minutes) => runJobsOf(company, Date.now() + minutes * MINUTE);

const dialsTo = async ({ phone }) => (await deliveriesTo(phone)).map(({ type }) => type);

const alertOf = (company, sendId, { id }) =>
  fetchRow(company.ref.collection('alerts').doc(alertIdOf(sendId, id)));

const confirm = (company, sendId, caller, fields) =>
  confirmAlert.run({
    company: company.ref,
    caller,
    input: {
      alertId: alertIdOf(sendId, caller.id),
      writeId: randomUUID(),
      answer: null,
      ...fields,
    },
  });

const giveRecentAlerts = (company, { id }, count) =>
  storeAll([
    [company.ref.collection('alertHistories').doc(id), { sentAt: Array(count).fill(Date.now()) }],
  ]);

const several = (name, count, fieldsOf) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [name + index, fieldsOf()]));

test('keep trying moves on after 3 minutes, within the limits, until it is confirmed', async () => {
  const { company, chat, ann, ben, cat, dan, eve } = await addShift();
  const call = await callerFor(ann);
  const send = async (recipients, fields) =>
    (
      await call(
        'alerts.sendUrgent',
        urgentInput(chat, recipients, { keepTrying: true, ...fields }),
      )
    ).sendId;
  const first = await send([ben, cat, dan], {
    channel: 'call',
    text: 'Dock 2 is closed. '.repeat(20),
  });
  await confirm(company, first, ben);

  await runJobsOf(company, (await alertOf(company, first, cat)).createdAt + 3 * MINUTE - 1);
  expect(await dialsTo(cat)).toEqual(['call']);
  await after(company, 3);
  expect([await dialsTo(ben), await dialsTo(cat)]).toEqual([['call'], ['call', 'sms']]);
  expect((await deliveriesTo(cat.phone))[1].text).toMatch(
    /^Urgent from Ann Tester, Acme: .{126} \(open Muster\)$/,
  );

  await after(company, 6);
  await expect
    .poll(() => noticesOf(company, eve))
    .toMatchObject([
      {
        title: 'Cat Tester has not confirmed an urgent alert from Ann Tester',
        body: 'Please check on them.',
      },
    ]);
  expect(await alertOf(company, first, dan)).toMatchObject({ toldId: ann.id });
  expect(await alertOf(company, first, ben)).toMatchObject({ toldId: null });

  await company.ref.collection('allowances').doc('alerts').set({ monthly: 5 });
  const second = await send([ben, cat]);
  await after(company, 3);
  expect([await alertOf(company, second, ben), await alertOf(company, second, cat)]).toMatchObject([
    { channel: 'call', reason: 'this month’s allowance is used up' },
    { channel: 'call', reason: 'already had 3 alerts in the last hour' },
  ]);
  expect(await dialsTo(cat)).toHaveLength(3);
});

test('keep trying says what really happened to an alert that could not go', async () => {
  const { company, chat, ann, cat, dan, eve } = await addShift();
  await giveRecentAlerts(company, cat, 3);
  const input = urgentInput(chat, [cat, dan], { keepTrying: true });
  const { sendId } = await (await callerFor(ann))('alerts.sendUrgent', input);
  expect([await alertOf(company, sendId, cat), await alertOf(company, sendId, dan)]).toMatchObject([
    { nextObstacle: 'already had 3 alerts in the last hour' },
    { nextObstacle: 'no phone number' },
  ]);

  await after(company, 3);
  await after(company, 6);
  await expect
    .poll(() => noticesOf(company, eve))
    .toMatchObject([
      {
        title: 'Cat Tester has not received an urgent alert from Ann Tester',
        body: 'They already had 3 alerts in the last hour, so nothing was sent. Please check on them.',
      },
    ]);
  await expect
    .poll(() => noticesOf(company, ann))
    .toMatchObject([
      {
        title: 'Dan Tester has not confirmed an urgent alert from Ann Tester',
        body: 'No call or SMS reached them: no phone number. Please check on them.',
      },
    ]);
});

test('someone who clocks in during a roll-call is asked, and chased by their own clock', async () => {
  const { company, ann, ben, cat, eve } = await addShift();
  await company.ref.update({ officeLat: 40.7, officeLng: -74 });
  await clockIn(company, [ben]);
  const call = await callerFor(ann);
  const { sendId } = await call('alerts.startRollCall', rollCallInput());
  const punchIn = async (member) =>
    (await callerFor(member))('attendance.punch', {
      ...{ clientId: randomUUID(), kind: 'in', at: Date.now() },
      ...{ lat: 40.7, lng: -74, accuracyM: 5, note: 'At the gate' },
    });

  await punchIn(cat);
  expect(await deliveriesTo(cat.phone)).toMatchObject([
    { text: 'Roll-call from Ann Tester, Acme: Fire drill. Meet at gate B.' },
  ]);
  await runJobsOf(company, (await alertOf(company, sendId, ben)).nextStepAt);
  expect([await dialsTo(ben), await dialsTo(cat)]).toEqual([['sms', 'call'], ['sms']]);
  await after(company, 3);
  expect(await dialsTo(cat)).toEqual(['sms', 'call']);

  await call('alerts.endRollCall', { sendId });
  await punchIn(eve);
  expect(await fetchRows(company.ref.collection('rollCalls'))).toMatchObject([
    { recipientCount: 2 },
  ]);
});

test('with 40 people clocked in, 3 on leave and 5 elsewhere, a roll-call alerts exactly the 40, and 2 who stay silent reach their nearest managers at work', async () => {
  const { today, fields } = midWorkday();
  const company = await addCompany(
    {
      ann: { role: 'admin' },
      max: { role: 'manager' },
      mia: { role: 'manager' },
      sam: { manager: 'max', phone: newPhone(), userId: null },
      sue: { manager: 'away2', phone: newPhone(), userId: null },
      ...several('safe', 38, () => ({ manager: 'max', userId: null })),
      ...several('away', 2, () => ({ manager: 'ann' })),
      away2: { manager: 'mia' },
      ...several('depot', 5, () => ({ workplaceId: 'depot', userId: null })),
    },
    { ...fields, workplaces: { depot: workplaceWith({ officeName: 'Depot' }) } },
  );
  const { ann, max, mia, sam, sue, depot0, away0 } = company.people;
  const named = (start) => Object.values(company.people).filter(({ id }) => id.startsWith(start));
  const present = [...named('safe'), sam, sue];
  await clockIn(company, present);
  await clockIn(company, named('depot'), { workplaceId: 'depot' });
  // One moved on to the depot, one went home, and one forgot to clock out before their leave.
  await clockIn(company, [depot0, mia], { at: Date.now() - 2 * HOUR });
  await clockIn(company, [mia], { kind: 'out' });
  await clockIn(company, [away0], { at: Date.now() - 20 * HOUR });
  for (const member of named('away'))
    await grantLeave(member.managerId === mia.id ? mia : ann, member, today);

  const call = await callerFor(ann);
  const input = rollCallInput();
  await call('alerts.startRollCall', input);
  await call('alerts.startRollCall', input);
  const alerts = await fetchRows(company.ref.collection('alerts'));
  expect(alerts.map(({ recipientId }) => recipientId).sort()).toEqual(
    present.map(({ id }) => id).sort(),
  );
  expect(JSON.stringify(alerts)).not.toMatch(/"(at|lat|lng)"/);

  await Promise.all(
    named('safe').map((member) => confirm(company, input.sendId, member, { answer: 'safe' })),
  );
  await after(company, 3);
  await after(company, 6);
  for (const [silent, manager] of [
    [sam, max],
    [sue, mia],
  ]) {
    expect(await dialsTo(silent)).toEqual(['sms', 'call']);
    await expect
      .poll(() => noticesOf(company, manager))
      .toContainEqual(
        expect.objectContaining({
          title: `${silent.name} has not answered the roll-call`,
          path: `/roll-calls/${input.sendId}`,
        }),
      );
  }
  expect(await fetchRows(company.ref.collection('auditLog'))).toMatchObject([
    {
      actorId: ann.id,
      summary: msg('Started a roll-call at {workplaceName}', { workplaceName: 'Head office' }),
    },
  ]);
});

test('a roll-call passes the hourly limit and silenced pushes, relays a call for help, and ends', async () => {
  const { company, ben, cat, eve } = await addShift();
  const call = await callerFor(eve);
  const start = (fields) => call('alerts.startRollCall', rollCallInput(fields));
  const pushesTo = async ({ id }) => (await deliveriesTo(id)).map(({ title }) => title);
  const members = company.ref.collection('members');
  await company.ref.update({ workplaces: { depot: workplaceWith() } });
  await expect(start({ workplaceId: 'depot' })).rejects.toThrow('that workplace’s managers');
  await expect(start()).rejects.toThrow('Nobody is clocked in at Head office.');

  await clockIn(company, [ben, cat]);
  await giveRecentAlerts(company, ben, 3);
  await members
    .doc(`${ben.id}/settings/notifications`)
    .set({ silencedKinds: ['alerts', 'rollCalls'] });
  const { sendId } = await start();
  expect(await alertOf(company, sendId, ben)).toMatchObject({
    awaitsConfirmation: true,
    status: 'failed',
  });
  await expect.poll(() => pushesTo(ben)).toContain('Roll-call at Head office: are you safe?');

  const help = { answer: 'help', writeId: randomUUID() };
  await confirm(company, sendId, ben, help);
  await expect.poll(() => pushesTo(eve)).toEqual(['Ben Tester needs help']);
  await confirm(company, sendId, ben, { answer: 'safe' });
  await confirm(company, sendId, ben, help);
  expect(await alertOf(company, sendId, ben)).toMatchObject({
    answer: 'safe',
    awaitsConfirmation: false,
  });
  await expect.poll(() => pushesTo(eve)).toContain('Ben Tester is safe now');

  await call('alerts.endRollCall', { sendId });
  await after(company, 3);
  for (const member of [ben, cat]) {
    expect(await alertOf(company, sendId, member)).toMatchObject({
      awaitsConfirmation: false,
      endedAt: expect.any(Number),
    });
  }
  await expect(confirm(company, sendId, cat, { answer: 'help' })).rejects.toThrow('had ended');
  await expect.poll(() => noticesOf(company, cat)).toMatchObject([{ readAt: expect.any(Number) }]);
  expect([await dialsTo(ben), await dialsTo(cat)]).toEqual([[], ['sms']]);

  await members.doc(eve.id).update({ workplaceId: 'depot' });
  await expect(call('alerts.endRollCall', { sendId })).rejects.toThrow('that workplace’s managers');
});

test('a roll-call reaches more people than one urgent send can, and ends for all of them', async () => {
  const company = await addCompany({ ann: { role: 'admin' }, ...unsignedStaff(501) });
  const [ann, ...staff] = Object.values(company.people);
  await clockIn(company, staff);
  const call = await callerFor(ann);
  const input = rollCallInput();
  const waiting = async () =>
    (await fetchRows(company.ref.collection('alerts'))).filter((alert) => alert.awaitsConfirmation);

  await call('alerts.startRollCall', input);
  expect(await waiting()).toHaveLength(501);
  expect(await fetchRows(company.ref.collection('rollCalls'))).toMatchObject([
    { recipientCount: 501 },
  ]);
  const notices = await fetchRows(company.ref.collection('broadcasts'));
  expect(new Set(notices.flatMap(({ memberIds }) => memberIds)).size).toBe(501);

  await call('alerts.endRollCall', { sendId: input.sendId });
  expect(await waiting()).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { FIXTURE_TOKEN } from '../support/fixtureFile.js';

const picture = Object.assign(new PNG({ width: 12, height: 8 }), { data: Buffer.alloc(384, 200) });

export const TINY_PHOTO = {
  kind: 'image',
  name: 'dock.png',
  mimeType: 'image/png',
  width: 12,
  height: 8,
  bytes: PNG.sync.write(picture),
};

const person = (key, fields) => ({ id: `${key}-${FIXTURE_TOKEN}`, ...fields });

/** What cannot be made by a call: the past, and what the app writes itself. */
async function addHistory(released) {
  const [{ addCompany, storeAll }, attendance, chats, office, sales] = await Promise.all(
    ['company', 'attendance', 'chat', 'office', 'sales'].map((name) =>
      released(`dev/data/${name}.js`),
    ),
  );
  const company = await addCompany(
    {
      ada: person('ada', { role: 'admin' }),
      max: person('max', { role: 'manager', manager: 'ada', departmentId: 'yard' }),
      eve: person('eve', { manager: 'max', departmentId: 'yard', phone: '+12015550177' }),
      joe: person('joe', { manager: 'max', userId: null }),
    },
    {
      id: `acme-${FIXTURE_TOKEN}`,
      departments: [{ id: 'yard', name: 'Yard' }],
      ...attendance.OFFICE,
    },
  );
  const { ada, max, eve } = company.people;
  const crew = await chats.addChat(company, {
    name: 'Crew',
    members: [max, eve, ada],
    messages: [
      { from: eve, media: { ...TINY_PHOTO, thumbnail: TINY_PHOTO.bytes }, readBy: [max] },
      {
        from: eve,
        body: '@Max Tester see INV004512',
        mentionIds: [max.id],
        reactions: { [max.id]: '👍' },
      },
      { from: max, body: 'Dock 2 is closed', readBy: [eve] },
    ],
  });
  const direct = await chats.addChat(company, {
    members: [max, ada],
    messages: [{ from: ada, body: 'Call me' }],
  });

  const inJune = (day, clock) => Date.parse(`2026-06-0${day}T${clock}-04:00`);
  const punches = [
    ['in', 1, '08:55'],
    ['out', 1, '17:30'],
    ['in', 2, '09:20'],
    ['out', 2, '17:30'],
    ['in', 3, '09:00'],
  ].map(([kind, day, clock]) => ({ kind, at: inJune(day, clock) }));
  const customer = sales.customerOf(company, { id: 'obrien', owner: max, name: 'Pat O’Brien' });
  await sales.storeSales(company, [
    customer,
    sales.leadOf(company, { id: 'frost', owner: max }),
    sales.orderOf(company, { id: 'pallets', customer, amount: 500, closedAt: inJune(2, '12:00') }),
  ]);
  await storeAll([
    ...attendance.punchesOf(company, eve, attendance.judged(punches, attendance.workplaceWith())),
    ...attendance.routeOf(company, eve, attendance.windingTrack(Date.now() - 864e5, 3, 60_000)),
    office.reportOf(company, { from: eve, periodStart: '2026-06-01', text: 'Unloaded PO-48213' }),
    office.announcementOf(company, { id: 'drill', from: ada, title: 'Fire drill' }),
    office.recordOf(company, `members/${eve.id}/settings`, {
      id: 'notifications',
      ...(await released('functions/domain/notifications/settings.js')).withDefaults({
        hidePreviews: true,
        silencedKinds: ['attendance'],
      }),
    }),
  ]);
  return { company, crew, direct };
}

/** A company with every kind of record. Ada is its admin, Max reports to her, and Eve and Joe to Max. */
export async function fillCompany(released) {
  const world = await addHistory(released);
  const { ada, max, eve, joe } = world.company.people;
  const { callerFor, ports } = await released('dev/drive/backend.js');
  const { leaveOn } = await released('dev/data/office.js');
  const { punchInput, workplaceInput } = await released('dev/data/attendance.js');
  const { rollCallInput, urgentInput } = await released('dev/data/alerts.js');
  const { demoMailboxLogin } = await released('dev/fakes/demoMailbox.js');
  const { linkMailboxOf } = await released('functions/mail/accounts.js');
  const [asAda, asMax, asEve] = await Promise.all([ada, max, eve].map(callerFor));

  async function ask(details, status) {
    const requestId = randomUUID();
    await asEve('requests.submit', { requestId, writeId: requestId, ...details });
    if (status) await asMax('requests.move', { requestId, status });
  }
  const correction = (date) => ({
    kind: 'correction',
    fields: { punchKind: 'out', date, clock: '17:30', reason: 'Forgot' },
  });
  const trip = {
    destination: 'Albany',
    startDate: '2026-06-08',
    endDate: '2026-06-09',
    purpose: 'Fair',
  };
  await ask(leaveOn('2026-06-04'), 'approved');
  await ask(correction('2026-06-03'), 'approved');
  await ask({ kind: 'trip', amount: 900, fields: trip }, 'approved');
  await ask(correction('2026-06-05'));
  await ask(leaveOn('2099-01-05'));
  await ask({
    kind: 'expense',
    amount: 42.5,
    fields: { category: 'travel', date: '2026-06-02', note: 'Taxi' },
  });

  const taskId = randomUUID();
  const task = {
    title: 'Count aisle 7',
    description: '',
    priority: 'normal',
    dueAt: Date.UTC(2099, 0, 5),
  };
  await asMax('tasks.save', { ...task, taskId, writeId: taskId, assigneeIds: [eve.id] });
  await world.company.ref.collection(`tasks/${taskId}/comments`).add({
    parentType: 'task',
    parentId: taskId,
    authorId: eve.id,
    text: 'On it',
    createdAt: new Date(),
  });
  await asMax('teams.createTeam', {
    conversationId: randomUUID(),
    name: 'Night',
    memberIds: [],
    code: 'ABCD2345',
  });
  await asAda(
    'attendance.saveWorkplace',
    workplaceInput({ workplaceId: 'depot', officeName: 'Depot', memberIds: [joe.id] }),
  );
  await asEve('notifications.registerDevice', { platform: 'ios', token: `phone-of-${eve.id}` });
  await asEve('announcements.markRead', { announcementId: 'drill' });
  await asEve('attendance.punch', punchInput());
  await asMax('alerts.sendUrgent', urgentInput(world.crew, [eve]));
  await asAda('alerts.startRollCall', rollCallInput());
  await linkMailboxOf(world.company.ref, ada, demoMailboxLogin(ports));
  return { ...world, taskId };
}

import { DAY, MINUTE } from '@muster/domain/time';
import { countUsage } from '../../../functions/alerts/allowance.js';
import { database, fetchRow } from '../../../functions/platform/database.js';
import { addRollCall, addUrgentSend, ignoredBy } from '../../data/alerts.js';
import { addChat, chatStateOf } from '../../data/chat.js';
import { storeAll } from '../../data/company.js';
import { addNotices } from '../../data/notifications.js';

export default async function seedAlerts(company) {
  const { dana, grace, tom, viktor, leo } = company.people;
  const members = [dana, grace, tom, viktor, leo];
  const now = Date.now();
  const chat = await addChat(company, {
    name: 'Key holders',
    members,
    messages: [
      {
        from: grace,
        sentAt: now - 4 * DAY,
        body: 'The alarm is going off at gate B. Who is nearest?',
      },
      {
        from: dana,
        sentAt: now - 2 * DAY,
        body: 'The yard is icy. No truck moves until it is gritted.',
      },
    ],
  });
  await storeAll(members.map((member) => chatStateOf(company, member, chat, { readAt: now })));

  const [alarm, ice] = chat.messages;
  await addUrgentSend(company, {
    message: alarm,
    channel: 'call',
    alerts: [{ to: dana, status: 'answered', confirmedAt: alarm.sentAt + MINUTE }],
  });
  await addUrgentSend(company, {
    message: ice,
    channel: 'sms',
    alerts: [
      { to: tom, confirmedAt: ice.sentAt + 2 * MINUTE },
      { ...ignoredBy(viktor, ice.sentAt), confirmedAt: ice.sentAt + 8 * MINUTE },
      { to: leo, status: 'failed', reason: 'no phone number' },
    ],
  });
  const drillAt = now - 3 * DAY;
  const safeAfter = (minutes) => ({ answer: 'safe', confirmedAt: drillAt + minutes * MINUTE });
  await addRollCall(company, {
    from: dana,
    workplaceName: (await fetchRow(company.ref)).officeName,
    createdAt: drillAt,
    endedAt: drillAt + 15 * MINUTE,
    alerts: [
      { to: dana, ...safeAfter(1) },
      { to: grace, ...safeAfter(1) },
      { to: tom, ...safeAfter(2) },
      { to: leo, status: 'failed', reason: 'no phone number', ...safeAfter(2) },
      ignoredBy(viktor, drillAt),
    ],
  });
  await addNotices(company, dana, [
    {
      kind: 'alerts',
      title: `Urgent from ${grace.name}`,
      body: alarm.body,
      path: `/chat/${chat.id}`,
      createdAt: alarm.sentAt,
      readAt: alarm.sentAt + MINUTE,
    },
  ]);

  const batch = database().batch();
  countUsage(batch, company.ref, { channel: 'call', at: drillAt, count: 3 });
  countUsage(batch, company.ref, { channel: 'sms', at: drillAt, count: 6 });
  await batch.commit();
}

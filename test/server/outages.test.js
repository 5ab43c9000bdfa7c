import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { mock } from 'node:test';
import { MINUTE } from '@muster/domain/time';
import { FORMAT } from '@muster/domain/format';
import { expect, test } from '@playwright/test';
import { WriteBatch } from 'firebase-admin/firestore';
import { SMTPServer } from 'smtp-server';
import { urgentInput } from '../../dev/data/alerts.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { MAILBOX_PASSWORD, mailboxLogin, startSilentServer } from '../../dev/fakes/imap.js';
import { localUrl, LOOPBACK } from '../../dev/stack/ports.js';
import { sendUrgent } from '../../functions/alerts/sendUrgent.js';
import { announceMessage } from '../../functions/chat/announceMessage.js';
import { Notifier } from '../../functions/delivery/notifier.js';
import { requestCode } from '../../functions/index.js';
import { linkMailboxOf } from '../../functions/mail/accounts.js';
import { deliverBroadcast } from '../../functions/notifications/deliverBroadcast.js';
import { fetchRow } from '../../functions/platform/database.js';
import { fromRoot } from '../../scripts/paths.js';
import { addShift } from '../support/alerts.js';
import { runJobsOf } from '../support/jobs.js';
import { logsOf } from '../support/logs.js';
import { newEmail } from '../support/organisation.js';
import { withSettings } from '../support/server.js';

const askForCode = (contact) =>
  requestCode.run({ data: { format: FORMAT, contact }, rawRequest: { headers: {}, ip: contact } });

const tell = (company, { id }) =>
  deliverBroadcast(company.id, {
    id: 'task',
    memberIds: [id],
    kind: 'tasks',
    title: 'New task',
    body: 'Count aisle 7',
    path: '/work',
  });

test.afterEach(() => mock.restoreAll());

const FAULTS = {
  'go down': (socket) => socket.resetAndDestroy(),
  hang: (socket) => socket.unref(),
};

for (const [fault, onConnection] of Object.entries(FAULTS)) {
  test(`when SMTP, the gateway and IMAP ${fault}, callers are told, and nothing is lost or leaked`, async () => {
    const { company, chat, ann, ben, cat, eve } = await addShift();
    const server = (await startSilentServer(0)).on('connection', onConnection).unref();
    const { port } = server.address();

    const logs = await logsOf(() =>
      withSettings(
        { SMTP_PORT: String(port), GATEWAY_URL: localUrl(port), IMAP_TIME_LIMIT_SECONDS: '5' },
        () =>
          Promise.all([
            expect(askForCode(cat.email)).rejects.toThrow('mail server is down'),
            expect(askForCode(cat.phone)).rejects.toThrow('gateway unreachable'),
            expect(
              linkMailboxOf(company.ref, cat, mailboxLogin(port, cat.email)),
            ).rejects.toMatchObject({ problem: 'unreachable' }),
            sendUrgent.run({ company: company.ref, caller: ann, input: urgentInput(chat, [ben]) }),
            tell(company, eve),
          ]),
      ),
    );
    server.close();
    for (const summary of [
      'A sign-in code could not be mailed',
      'A gateway request failed',
      'A mailbox could not be read',
    ])
      expect(logs).toContain(summary);
    for (const personal of [cat.email, cat.phone, ben.phone, MAILBOX_PASSWORD, 'Dock 2', 'aisle 7'])
      expect(logs).not.toContain(personal);

    const counts = async () => [
      (await deliveriesTo(ben.phone)).length,
      (await deliveriesTo(eve.id)).length,
    ];
    expect(await counts()).toEqual([0, 0]);
    for (const minutes of [2, 4]) await runJobsOf(company, Date.now() + minutes * MINUTE);
    expect(await counts()).toEqual([1, 1]);
  });
}

test('a refusal that quotes an address is logged by its codes, and a missing setting by name', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, answer) => answer(new Error(`No mailbox for ${address}`)),
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');
  const email = newEmail();
  const logsWith = (settings, message = 'mail server is down') =>
    logsOf(() => withSettings(settings, () => expect(askForCode(email)).rejects.toThrow(message)));

  const logs = await logsWith(
    { SMTP_PORT: String(smtp.server.address().port) },
    'refused that address',
  );
  smtp.close();
  expect(logs).toContain('"action":"requestCode"');
  expect(logs).toContain('"codes":["EENVELOPE",550]');
  expect(logs).not.toContain(email);
  expect(await logsWith({ SMTP_HOST: '' })).toContain('The setting SMTP_HOST is missing.');
});

test('server code logs only through platform/log.js', () => {
  const loggers = readdirSync(fromRoot('functions'), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('node_modules'))
    .map((file) => fromRoot('functions', file))
    .filter((file) =>
      /functions\/logger|\b(logger|console)\.\w+\(/.test(readFileSync(file, 'utf8')),
    );
  expect(loggers).toEqual([fromRoot('functions', 'platform', 'log.js')]);
});

test('a message takes 3 writes, and a function that dies before pushing loses no push', async () => {
  const { company, chat, ben, eve } = await addShift();
  const [message] = chat.messages;
  const announce = () => announceMessage(company.id, message);
  const mark = chat.ref.collection('announced').doc(message.id);
  const makeNewAgain = () => Promise.all([mark.delete(), chat.ref.update({ pushClaims: [] })]);
  await expect.poll(() => fetchRow(mark)).not.toBeNull();

  await makeNewAgain();
  const writes = ['create', 'set', 'update', 'delete'].map((name) =>
    mock.method(WriteBatch.prototype, name),
  );
  await announce();
  expect(
    writes.flatMap((write) => write.mock.calls),
    'besides the message',
  ).toHaveLength(2);

  await makeNewAgain();
  mock.method(Notifier, 'send', () => Promise.reject(new Error('Died')));
  await expect(announce()).rejects.toThrow('Died');
  await expect(tell(company, eve)).rejects.toThrow('Died');
  mock.restoreAll();

  const { length: before } = await deliveriesTo(ben.id);
  for (const minutes of [2, 4]) {
    await Promise.all([announce(), tell(company, eve)]);
    await runJobsOf(company, Date.now() + minutes * MINUTE);
  }
  expect(await deliveriesTo(ben.id)).toHaveLength(before + 1);
  expect(await deliveriesTo(eve.id)).toHaveLength(1);
});

import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { drawInviteCode } from '@muster/domain/inviteCode';
import { expect, test } from '@playwright/test';
import express from 'express';
import getPort from 'get-port';
import { urgentInput } from '../../dev/data/alerts.js';
import { uniqueSuffix } from '../../dev/data/company.js';
import { callerByCode, callerFor, deliveriesTo } from '../../dev/drive/backend.js';
import { Deliveries } from '../../dev/fakes/deliveries.js';
import { gatewayRoutes, reportStatus } from '../../dev/fakes/gateway.js';
import { localUrl, LOOPBACK } from '../../dev/stack/ports.js';
import { PROJECT_ID } from '../../dev/stack/settings.js';
import { countUsage, fetchDialsLeft } from '../../functions/alerts/allowance.js';
import { sendUrgent } from '../../functions/alerts/sendUrgent.js';
import { createCompany } from '../../functions/auth/membership.js';
import { companyRef, fetchRows, inBatch } from '../../functions/platform/database.js';
import { fromRoot } from '../../scripts/paths.js';
import { addShift } from '../support/alerts.js';
import { newPhone, withSettings } from '../support/server.js';

const runScript = (name, ...args) =>
  promisify(execFile)(process.execPath, [fromRoot('scripts', name), ...args]);

const companyInput = () => ({
  ...{ companyId: randomUUID(), companyCode: drawInviteCode(randomBytes) },
  ...{ personName: 'Ann', companyName: 'Acme', country: 'US', currency: 'USD', timeZone: 'UTC' },
});

/** Runs the check against the routes that `routesFor(statusUrl)` gives. */
async function checkGateway(routesFor) {
  const port = await getPort({ host: LOOPBACK });
  const server = express()
    .use(routesFor(localUrl(port)))
    .listen(0, LOOPBACK);
  await once(server, 'listening');
  const url = `${localUrl(server.address().port)}/gateway`;
  return runScript('checkGateway.js', url, '--phone', newPhone(), '--port', port).finally(() =>
    server.close(),
  );
}

test('the fake gateway keeps the contract', async () => {
  // The check stops listening once a call is delivered, and so misses that it is answered.
  const onUnreported = (error) => expect(error.message).toBe('fetch failed');
  const { stdout } = await checkGateway((statusUrl) =>
    gatewayRoutes(new Deliveries(), statusUrl, onUnreported),
  );
  expect(stdout.match(/^ok /gm)).toHaveLength(9);
});

test('the gateway check says what a careless gateway does wrong', async () => {
  const careless = (statusUrl) =>
    express.Router().post('/gateway', express.json(), async ({ body, headers }, response) => {
      const report = { id: headers['webhook-id'], status: 'delivered' };
      await reportStatus(statusUrl, report, randomBytes(32).toString('base64'));
      response.json({
        providerRef: randomUUID(),
        status: body.type === 'push' ? 'sent' : 'queued',
      });
    });
  const { code, stdout } = await checkGateway(careless).catch((failure) => failure);

  expect(code).toBe(1);
  for (const line of [
    'FAIL push: it is taken. In its answer, "status" must be one of',
    'FAIL a wrong signature is refused. It answered 200.',
    'FAIL a signature that is 10 minutes old is refused.',
    'ok   sms: it is taken',
    'FAIL sms: a repeat gets the first answer. It got a new providerRef',
    'FAIL call: its end is reported. A report was refused: No matching signature',
  ])
    expect(stdout).toContain(line);
});

test('a gateway that refuses everything passes no check, and the secret is named', async () => {
  const closed = () => (request, response) => response.sendStatus(401);
  const { stdout } = await checkGateway(closed).catch((failure) => failure);
  expect(stdout).toContain('Do both sides have the same GATEWAY_SECRET?');
  expect(stdout).not.toMatch(/^ok /m);
});

test('a command sets a company’s allowance, and puts the default back', async () => {
  const { company, ann } = await addShift();
  const call = await callerFor(ann);
  const set = (...args) => runScript('setAllowance.js', PROJECT_ID, ...args);

  expect((await set(ann.email, '500')).stdout).toBe('Acme now has 500 calls and SMS a month.\n');
  expect(await call('alerts.fetchAllowance')).toMatchObject({ monthly: 500 });
  await set(company.id, 'default');
  expect(await call('alerts.fetchAllowance')).toMatchObject({ monthly: 50 });
  await expect(set('nobody@acme.test', '5')).rejects.toThrow('No company was found');
  await expect(set(company.id, '-5')).rejects.toThrow('Usage');
});

test('a mistyped option is named, with no stack trace', async () => {
  await expect(runScript('checkGateway.js', '--fone')).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Unknown option '--fone'.*\n$/),
  });
});

test('one monthly limit covers the calls and SMS of all companies', async () => {
  const [first, second] = [await addShift(), await addShift()];
  const send = ({ company, chat, ann, ben }) =>
    sendUrgent.run({ input: urgentInput(chat, [ben]), caller: ann, company: company.ref });
  await send(first);
  await withSettings({ ALERTS_PER_MONTH: '1' }, () => send(second));

  expect(await deliveriesTo(second.ben.phone)).toEqual([]);
  expect(await fetchRows(second.company.ref.collection('alerts'))).toMatchObject([
    { reason: 'this server’s monthly limit is reached', awaitsConfirmation: true },
  ]);
});

test('a founder’s next company gets only what the last left of the month, even with a new account', async () => {
  const email = `${uniqueSuffix()}@acme.test`;
  const leftAtStart = [];
  for (const count of [30, 20, 0]) {
    const call = await callerByCode(email);
    const company = companyRef((await call('auth.createCompany', companyInput())).companyId);
    leftAtStart.push((await fetchDialsLeft(company, Date.now())).company);
    await inBatch((batch) =>
      countUsage(batch, company, { channel: 'call', at: Date.now(), count }),
    );
    await call('auth.deleteAccount', {});
  }
  expect(leftAtStart).toEqual([50, 20, 0]);
});

test('only those whom COMPANY_CREATORS names can create a company', async () => {
  const email = `${uniqueSuffix()}@acme.test`;
  const { claims } = await callerByCode(email);
  const create = (COMPANY_CREATORS) =>
    withSettings({ COMPANY_CREATORS }, () =>
      createCompany.run({ input: companyInput(), uid: claims.sub }),
    );

  for (const others of ['nobody', '@me.test, boss@acme.test', '@sub.acme.test'])
    await expect(create(others)).rejects.toThrow('You cannot create a company here');
  expect(await create('+12015550123, @ACME.test')).toHaveProperty('companyId');
});

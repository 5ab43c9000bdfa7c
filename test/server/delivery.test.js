import { randomBytes } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { uniqueSuffix } from '../../dev/data/company.js';
import { deliveriesTo } from '../../dev/drive/backend.js';
import { Alerter } from '../../functions/delivery/alerter.js';
import { Mailer } from '../../functions/delivery/mailer.js';
import { expectLogs } from '../support/logs.js';
import { newPhone, withSettings } from '../support/server.js';

test('with no gateway set, the result is "failed: not set up"', async () => {
  const result = await withSettings({ GATEWAY_URL: '' }, () =>
    Alerter.dispatch(newPhone(), 'call', 'Hello'),
  );
  expect(result).toEqual({ providerRef: null, status: 'failed', reason: 'not set up' });
});

test('the gateway takes a request only when it is signed with the shared secret', async () => {
  expectLogs(/A gateway request failed/);
  const phone = newPhone();
  const dispatch = (text) => Alerter.dispatch(phone, 'call', text);
  const otherSecret = { GATEWAY_SECRET: randomBytes(32).toString('base64') };
  expect(await withSettings(otherSecret, () => dispatch('Forged'))).toMatchObject({
    status: 'failed',
  });

  const { providerRef } = await dispatch('Signed');
  await expect
    .poll(() => deliveriesTo(phone))
    .toMatchObject([{ id: providerRef, type: 'call', text: 'Signed' }]);
});

test('mail needs TLS by default, and a subject cannot add a header', async () => {
  const to = `${uniqueSuffix()}@acme.test`;
  await expect(
    withSettings({ SMTP_TLS: '' }, () => Mailer.send(to, 'Plain', 'Text')),
  ).rejects.toThrow('STARTTLS');

  await Mailer.send(to, 'Hello\r\nBcc: other@acme.test', 'Grüße');
  expect(await deliveriesTo(to)).toMatchObject([
    { title: 'Hello Bcc: other@acme.test', text: 'Grüße\n' },
  ]);
});

import { expect, test } from '@playwright/test';
import { resolveAllowedAddress } from '../../functions/mail/allowedAddress.js';
import { diagnose } from '../../functions/mail/problem.js';
import { withSettings } from '../support/server.js';

test('private and loopback addresses are refused unless the operator lists them', async () => {
  const resolveTo = (addresses, IMAP_ALLOWED_NETWORKS = '') =>
    withSettings({ IMAP_ALLOWED_NETWORKS }, () =>
      resolveAllowedAddress('imap.corp.example', async () =>
        addresses.map((address) => ({ address })),
      ),
    );
  const PUBLIC = '93.184.216.34';
  const REFUSED =
    '127.0.0.1 0.0.0.0 10.1.2.3 172.16.0.9 192.168.1.1 169.254.0.7 100.64.0.1 ::1 fd12::1 fe80::1 ::ffff:10.1.2.3 ::a01:203 64:ff9b::a01:203';

  for (const address of REFUSED.split(' ')) {
    await expect(resolveTo([PUBLIC, address]), address).rejects.toThrow('private network');
  }
  expect(await resolveTo([PUBLIC])).toBe(PUBLIC);
  expect(await resolveTo(['10.1.2.3'], '::1, 10.1.0.0/16')).toBe('10.1.2.3');
  await expect(resolveTo(['10.2.0.1'], '::1, 10.1.0.0/16')).rejects.toThrow('private network');
});

test('a provider that allows no app passwords is told apart from a wrong password', () => {
  const refusal = { authenticationFailed: true, responseText: 'LOGIN failed.' };
  expect([
    diagnose(refusal, 'outlook.office365.com'),
    diagnose(
      { ...refusal, responseText: 'Basic authentication is disabled.' },
      'mail.corp.example',
    ),
    diagnose(refusal, 'mail.corp.example'),
    diagnose({ ...refusal, serverResponseCode: 'UNAVAILABLE' }, 'mail.corp.example'),
  ]).toEqual(['noPasswords', 'noPasswords', 'password', 'unreachable']);
});

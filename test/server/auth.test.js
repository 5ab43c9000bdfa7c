import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { drawInviteCode } from '@muster/domain/inviteCode';
import { MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { addCompany, uniqueSuffix, unsignedStaff } from '../../dev/data/company.js';
import {
  callAsStranger,
  caller,
  callerByCode,
  callerFor,
  catchCode,
  deliveriesTo,
  setDeliveryMode,
} from '../../dev/drive/backend.js';
import { issueCode, redeemCode } from '../../functions/auth/codes.js';
import { companyRef, database, fetchRows } from '../../functions/platform/database.js';
import { newEmail } from '../support/organisation.js';
import { newPhone, withSettings } from '../support/server.js';

const requestCode = (contact) => callAsStranger('requestCode', { contact });
const newCode = (contact) => catchCode(contact, () => requestCode(contact));
const verify = (contact, code) => callAsStranger('verifyCode', { contact, code });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

const companyInput = () => ({
  companyId: randomUUID(),
  personName: ' Robin  Vale ',
  companyName: 'Acme Test',
  companyCode: drawInviteCode(randomBytes),
  country: 'US',
  currency: 'USD',
  timeZone: 'Europe/Berlin',
});

test('a code is stored only as a hash, and works once, also when used twice at once', async () => {
  const email = newEmail();
  const code = await newCode(email);
  const stored = JSON.stringify(await fetchRows(database().collection('signInCodes')));
  expect(stored).not.toMatch(new RegExp(`"${code}"|${email}`));

  const outcomes = await Promise.allSettled([verify(email, code), verify(email, code)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code lasts ten minutes', async () => {
  const contact = { kind: 'email', value: newEmail() };
  const code = await issueCode(contact);
  await expect(redeemCode(contact, code, Date.now() + 10 * MINUTE)).rejects.toThrow(
    'no longer valid',
  );
  await redeemCode(contact, code, Date.now() + 9 * MINUTE);
});

test('a code has five tries, and an address fifteen across resends', async () => {
  const email = newEmail();
  for (let round = 0; round < 3; round += 1) {
    const code = await newCode(email);
    for (let tries = 0; tries < 5; tries += 1)
      await expect(verify(email, otherThan(code))).rejects.toThrow('not right');
    await expect(verify(email, code)).rejects.toThrow(round < 2 ? 'no longer valid' : 'Too many');
  }
  await expect(verify(email, await newCode(email))).rejects.toThrow(
    'Too many wrong codes. Try again in',
  );
});

test('an address gets eight codes an hour, however it is spelled', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 8; sent += 1) await requestCode(email);
  await expect(requestCode(email.toUpperCase())).rejects.toThrow('Too many codes');
  expect(await deliveriesTo(email)).toHaveLength(8);
});

test('the answer is the same for a known and an unknown address', async () => {
  const { ann } = (await addCompany({ ann: {} })).people;
  for (const email of [ann.email, newEmail()])
    expect(await requestCode(email)).toEqual({ sentTo: email });
});

test('a number typed the national way gets an SMS, and reaches its member', async () => {
  const phone = newPhone();
  const { ann } = (await addCompany({ ann: { phone } })).people;
  const input = {
    contact: `(${phone.slice(2, 5)}) ${phone.slice(5, 8)}-${phone.slice(8)}`,
    country: 'US',
  };
  const code = await catchCode(phone, () => callAsStranger('requestCode', input));
  expect(await callAsStranger('verifyCode', { ...input, code })).toHaveProperty('token');
  expect(await deliveriesTo(phone)).toMatchObject([{ type: 'sms' }]);
  expect((await callerByCode(phone)).claims).toMatchObject({ memberId: ann.id, role: 'employee' });
});

test('codes by SMS meet the country list, a limit per caller and a daily cap', async () => {
  await expect(requestCode('+61 491 570 156')).rejects.toThrow('that number’s country');

  // Only the last address counts, since a caller can put anything before it.
  const network = uniqueSuffix();
  const ask = () =>
    caller({ 'x-forwarded-for': `forged-${randomInt(1e9)}, ${network}` })('requestCode', {
      contact: newPhone(),
    });
  for (let sent = 0; sent < 20; sent += 1) await ask();
  await expect(ask()).rejects.toThrow('from this network');

  const capped = withSettings({ SMS_CODES_PER_DAY: '20' }, () =>
    issueCode({ kind: 'phone', value: newPhone() }, 'other'),
  );
  await expect(capped).rejects.toThrow('No more codes can be sent by SMS today');

  // Other tests send a few codes meanwhile.
  const countToday = async () =>
    (await fetchRows(database().collection('rateLimits'))).find(({ id }) =>
      id.startsWith('sms-day'),
    ).uses;
  const [before, unreachable] = [await countToday(), newPhone()];
  await setDeliveryMode(unreachable, 'outage');
  for (let tries = 0; tries < 20; tries += 1)
    await expect(requestCode(unreachable)).rejects.toThrow('The SMS failed');
  expect(await countToday()).toBeLessThan(before + 15);

  await test.step('150 new staff on that same network all get their codes', async () => {
    const { people } = await addCompany(
      unsignedStaff(150, () => ({ email: '', phone: newPhone() })),
    );
    for (const { phone } of Object.values(people))
      expect(await issueCode({ kind: 'phone', value: phone }, network)).toMatch(/^\d{6}$/);
  });

  await test.step('refused requests count too, so it cannot go on trying who is new staff', async () => {
    const { people } = await addCompany({ ben: { userId: null, email: '', phone: newPhone() } });
    const strangers = Array.from({ length: 250 - 171 }, newPhone);
    for (const value of [...strangers, people.ben.phone])
      await expect(issueCode({ kind: 'phone', value }, network)).rejects.toThrow('this network');
  });
});

test('a code that could not be sent says why, and does not count', async () => {
  const [email, phone] = [newEmail(), newPhone()];
  const earlier = await newCode(email);
  await Promise.all([setDeliveryMode(email, 'fail'), setDeliveryMode(phone, 'outage')]);
  for (let tries = 0; tries < 9; tries += 1) {
    await expect(requestCode(email)).rejects.toThrow('mail server is down');
    await expect(requestCode(phone)).rejects.toThrow('The SMS failed: gateway unreachable.');
  }
  expect(await verify(email, earlier)).toHaveProperty('token');
});

test('without its hash key the server issues no code', async () => {
  const issuing = withSettings({ CODE_HASH_KEY: '' }, () =>
    issueCode({ kind: 'email', value: newEmail() }),
  );
  await expect(issuing).rejects.toThrow('The setting CODE_HASH_KEY is missing.');
});

test('creating a company twice makes one, with its creator as admin, and a second is refused', async () => {
  const email = newEmail();
  const call = await callerByCode(email);
  const input = companyInput();
  await call('auth.createCompany', input);
  await call('auth.createCompany', input);

  const members = await fetchRows(companyRef(input.companyId).collection('members'));
  expect(members).toMatchObject([{ name: 'Robin Vale', role: 'admin', email }]);
  expect((await callerByCode(email)).claims).toMatchObject({
    companyId: input.companyId,
    role: 'admin',
  });
  await expect(call('auth.createCompany', companyInput())).rejects.toThrow('already in a company');
});

test('nobody takes over another company’s id or code, or picks their own role', async () => {
  const { id, inviteCode } = await addCompany({ ann: { role: 'admin' } });
  const call = await callerByCode(newEmail());
  await expect(call('auth.createCompany', { ...companyInput(), companyId: id })).rejects.toThrow(
    'already exists',
  );
  await expect(
    call('auth.createCompany', { ...companyInput(), companyCode: inviteCode }),
  ).rejects.toThrow('did not go through');
  await expect(
    call('auth.joinCompany', { personName: 'Robin', inviteCode, role: 'admin' }),
  ).rejects.toMatchObject({ field: 'role' });
});

test('ten wrong invite codes stop an account, even with the right one', async () => {
  const { inviteCode } = await addCompany({ ann: {} });
  const call = await callerByCode(newEmail());
  const join = (code) => call('auth.joinCompany', { personName: 'Robin', inviteCode: code });
  for (let guess = 0; guess < 10; guess += 1)
    await expect(join('ZZZZZZZZ')).rejects.toThrow('does not work');
  await expect(join(inviteCode)).rejects.toThrow('Too many wrong invite codes');
});

test('a member whose Auth user was deleted can sign in again, and can be removed', async () => {
  const { ann, ben } = (await addCompany({ ann: { role: 'admin' }, ben: {} })).people;
  await getAuth().deleteUser(ben.userId);
  await verify(ben.email, await newCode(ben.email));
  expect((await getAuth().getUser(ben.userId)).customClaims).toMatchObject({ memberId: ben.id });

  await getAuth().deleteUser(ben.userId);
  const call = await callerFor(ann);
  await call('admin.removeMember', { memberId: ben.id });
  expect((await getAuth().getUser(ben.userId)).customClaims?.memberId).toBeUndefined();
});

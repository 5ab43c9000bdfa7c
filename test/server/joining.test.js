import { expect, test } from '@playwright/test';
import { callerByCode } from '../../dev/drive/backend.js';
import { accountRef } from '../../functions/directory/accounts.js';
import { fetchDevices } from '../../functions/notifications/devices.js';
import { fetchIds, fetchRow } from '../../functions/platform/database.js';
import { noticesOf } from '../support/notices.js';
import { addAnnsCompany, auditLines, newEmail, storedMembers } from '../support/organisation.js';

async function join({ inviteCode }, personName, email = newEmail()) {
  const call = await callerByCode(email);
  const answer = await call('auth.joinCompany', { personName, inviteCode });
  return { call, uid: call.claims.sub, ...answer };
}

test('admins hear of who joins by code, and with approval only those whom they let in do', async () => {
  const { company, ann, ben, asAnn } = await addAnnsCompany({ ben: { userId: null } });
  await join(
    { inviteCode: `Join: https://muster.test/welcome?invite=${company.inviteCode}` },
    'Cat',
  );
  await asAnn('admin.setApproval', { requiresApproval: true });
  expect(await join(company, 'Ben', ben.email)).toMatchObject({ companyId: company.id });

  const [dan, eve, flo] = [
    await join(company, 'Dan'),
    await join(company, 'Eve'),
    await join(company, 'Flo'),
  ];
  expect(dan.isWaiting).toBe(true);
  expect(await storedMembers(company)).toHaveLength(3);

  const decide = ({ uid }, isApproved) => asAnn('auth.decideJoinRequest', { uid, isApproved });
  await decide(dan, true);
  await decide(dan, true);
  await decide(eve, false);
  await flo.call('auth.withdrawJoinRequest');
  for (const gone of [eve, flo]) await expect(decide(gone, true)).rejects.toThrow('no longer asks');

  const names = (await storedMembers(company)).map(({ name }) => name);
  expect(names.sort()).toEqual(['Ann Tester', 'Ben Tester', 'Cat', 'Dan']);
  expect(await fetchIds(company.ref.collection('joinRequests'))).toEqual([]);
  expect((await fetchRow(accountRef(eve.uid))).joinRequest).toMatchObject({ isRefused: true });
  await expect
    .poll(async () =>
      (await noticesOf(company, ann)).map(({ title, readAt }) => [title, readAt !== null]).sort(),
    )
    .toEqual([
      ['Ben Tester joined with the invite code', false],
      ['Cat joined with the invite code', false],
      ['Dan asks to join', true],
      ['Eve asks to join', true],
      ['Flo asks to join', true],
    ]);
});

test('signing devices out ends their calls and pushes at once, and a new sign-in works', async () => {
  const { company, ben, asAnn } = await addAnnsCompany({ ben: {} });
  const [lost, kept] = [await callerByCode(ben.email), await callerByCode(ben.email)];
  const register = (call, name) =>
    call('notifications.registerDevice', {
      platform: 'android',
      token: `${name}-${ben.id}`,
      channelSet: 0,
    });
  await Promise.all([register(lost, 'lost'), register(kept, 'kept')]);

  await kept('auth.signOutOtherDevices');
  await expect(register(lost, 'lost')).rejects.toThrow('This device was signed out.');
  for (const action of ['auth.deleteAccount', 'auth.noteDevice', 'auth.signOutOtherDevices'])
    await expect(lost(action)).rejects.toThrow('This device was signed out.');
  expect((await fetchDevices(company.ref, [ben.id]))(ben.id)).toMatchObject([
    { token: `kept-${ben.id}` },
  ]);
  expect(Object.keys((await fetchRow(accountRef(ben.userId))).devices)).toEqual(['2']);

  await register(kept, 'kept');
  await asAnn('auth.signOutMember', { memberId: ben.id });
  await expect(register(kept, 'kept')).rejects.toThrow('This device was signed out.');
  await register(await callerByCode(ben.email), 'new');
  expect(await auditLines(company)).toEqual(['Signed Ben Tester out everywhere']);
});

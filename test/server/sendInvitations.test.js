import { invitationStatus, isStillToInvite } from '@muster/domain/auth/invitations';
import { DAY } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { unsignedStaff } from '../../dev/data/company.js';
import { callAsStranger, deliveriesTo, setDeliveryMode } from '../../dev/drive/backend.js';
import { refundInvitation } from '../../functions/auth/invitationLimits.js';
import { invitationsOf, sendInvitations } from '../../functions/auth/sendInvitations.js';
import { fetchRow, fetchRows, inBatch, stored } from '../../functions/platform/database.js';
import { expectLogs } from '../support/logs.js';
import { addAnnsCompany, auditLines, newEmail } from '../support/organisation.js';
import { newPhone, withSettings } from '../support/server.js';

const APP_URL = 'https://muster.acme.test';

const byPhone = () => ({ userId: null, email: '', phone: newPhone() });

/** Invites all of a company, in this process and so with these settings. */
const inviteAll = ({ company, ann }, settings) =>
  withSettings({ APP_URL, ...settings }, () =>
    sendInvitations.run({
      company: company.ref,
      caller: ann,
      input: { memberIds: Object.values(company.people).map(({ id }) => id) },
    }),
  );

/** As if this person had been mailed over a day ago. */
const backdate = (company, { id, email }) =>
  inBatch((batch) => {
    batch.update(invitationsOf(company.ref).doc(id), stored({ sentAt: Date.now() - 2 * DAY }));
    refundInvitation(batch, company.ref, { channel: 'mail', contact: email });
  });

test('an invitation goes by mail or SMS in the person’s language, once, and a day later as a reminder', async () => {
  const acme = await addAnnsCompany({
    ben: { userId: null },
    cat: { ...byPhone(), language: 'es' },
    dan: { userId: null, declined: true },
  });
  const { company, ben, cat } = acme;
  expect(await inviteAll(acme)).toEqual({ sent: 2, problems: [] });
  expect(await inviteAll(acme)).toEqual({ sent: 0, problems: [] });
  await backdate(company, ben);
  expect(await inviteAll(acme)).toMatchObject({ sent: 1 });

  const [mail, reminder] = await deliveriesTo(ben.email);
  expect(mail.title).toBe('Join Acme on Muster');
  expect(mail.text).toContain(`${APP_URL}/welcome?to=${encodeURIComponent(ben.email)}&key=`);
  expect(reminder.text).toMatch(/^A reminder: Ann Tester has invited you/);
  expect((await deliveriesTo(cat.phone))[0].text).toMatch(/^Ann Tester te invita a unirte a Acme/);
  expect(await fetchRows(company.ref.collection('alertUsage'))).toEqual([]);
  expect(await auditLines(company)).toContain('Sent an invitation to Ben Tester and Cat Tester');
});

test('no name carries a link, and an opt-out holds for every company until it is undone', async () => {
  const people = {
    ann: { role: 'admin', name: 'Call +1 201 555 0123' },
    ben: { userId: null, email: newEmail() },
  };
  const contact = people.ben.email;
  await inviteAll(await addAnnsCompany(people, { name: 'Win at https://evil．example/x' }));
  const [{ text }] = await deliveriesTo(contact);
  expect(text).toMatch(/^Call … invites you to join Win at https evil example x on Muster\./);

  const key = new URL(text.match(/https:\S+/)[0]).searchParams.get('key');
  const stop = (input) =>
    callAsStranger('auth.stopInvitations', { contact, key, isStopped: true, ...input });
  await expect(stop({ contact: newEmail() })).rejects.toThrow('link is not complete');
  await stop();
  const other = await addAnnsCompany(people);
  expect((await inviteAll(other)).problems).toEqual(['They have asked for no more invitations.']);
  await stop({ isStopped: false });
  expect(await inviteAll(other)).toMatchObject({ sent: 1 });
});

test('invitations are limited per address, per company and overall, and one that fails does not count', async () => {
  const ben = { userId: null, email: newEmail() };
  const outcomes = [];
  for (let count = 0; count < 6; count += 1)
    outcomes.push(await inviteAll(await addAnnsCompany({ ben })));
  expect(outcomes.map(({ sent }) => sent)).toEqual([1, 1, 1, 1, 1, 0]);

  const acme = await addAnnsCompany({
    ...unsignedStaff(3, byPhone),
    far: { ...byPhone(), phone: '+61491570156' },
  });
  const capped = () => inviteAll(acme, { INVITATION_SMS_ALLOWANCE: '2' });
  expectLogs(/A gateway request failed/);
  await setDeliveryMode(acme.staff0.phone, 'outage');
  expect(await capped()).toEqual({
    sent: 1,
    problems: [
      'SMS cannot be sent to this number’s country.',
      expect.stringContaining('The SMS failed'),
      'The company’s invitation SMS for the month were used up.',
    ],
  });
  await setDeliveryMode(acme.staff0.phone, 'deliver');
  expect(await capped()).toMatchObject({ sent: 1 });
  expect((await inviteAll(acme, { INVITATION_SMS_PER_MONTH: '2' })).problems).toContain(
    'The server’s invitation SMS for the month were used up.',
  );
  expect(await deliveriesTo(acme.staff2.phone)).toEqual([]);

  await test.step('set-up waits for whom a cap held back, and not for a number that no SMS reaches', async () => {
    const awaited = [acme.staff0, acme.staff2, acme.far].map(async (member) => {
      const invitation = await fetchRow(invitationsOf(acme.company.ref).doc(member.id));
      const status = invitationStatus(member, invitation, Date.now());
      return isStillToInvite({ status, invitation });
    });
    expect(await Promise.all(awaited)).toEqual([false, true, false]);
  });
});

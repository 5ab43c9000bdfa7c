import { MINUTE } from '@muster/domain/time';
import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { urgentInput } from '../../dev/data/alerts.js';
import { addChat } from '../../dev/data/chat.js';
import { addCompany, uniqueSuffix } from '../../dev/data/company.js';
import { hummedVoice } from '../../dev/data/media.js';
import {
  callAsStranger,
  callerByCode,
  callerFor,
  catchCode,
  deliveriesTo,
} from '../../dev/drive/backend.js';
import { untilTriggersIdle } from '../../dev/drive/triggers.js';
import { fetchRows } from '../../functions/platform/database.js';
import { addShift } from '../support/alerts.js';
import { runJobsOf } from '../support/jobs.js';
import { noticesOf } from '../support/notices.js';
import { storedMember } from '../support/organisation.js';
import { newPhone } from '../support/server.js';

const WAITING = 'Acme: something is waiting in Muster.';

/** Ann, an admin, changes Ben's record. Max then writes to him. */
async function editBen(fields, change, message) {
  const company = await addCompany({
    ann: { role: 'admin' },
    max: { role: 'manager' },
    ben: fields,
  });
  const { ann, max, ben } = company.people;
  const { id: memberId, name, email, phone, title, role, departmentId, managerId } = ben;
  const kept = { memberId, name, email, phone, title, role, departmentId, managerId };
  const asAnn = await callerFor(ann);
  const edit = (changed) => asAnn('admin.updateMember', { ...kept, ...changed });
  await edit(change);

  const messages = [{ from: max, body: 'Your raise is 9%', ...message }];
  const chat = await addChat(company, { members: [max, ben], messages });
  const call = await callerFor(max);
  return {
    company,
    ben,
    edit,
    check: () => call('alerts.checkRecipients', { recipientIds: [ben.id] }),
    alert: (options) => call('alerts.sendUrgent', urgentInput(chat, [ben], options)),
  };
}

test('a number that an admin set is alerted without the text, until the member confirms it', async () => {
  const phone = newPhone();
  const { company, ben, check, alert } = await editBen({}, { phone });
  expect(await check()).toEqual([{ id: ben.id, hasPhone: true, isTrusted: false }]);
  await expect
    .poll(() => noticesOf(company, ben))
    .toMatchObject([{ body: expect.stringContaining('without their text, until you confirm it') }]);

  await alert({ keepTrying: true });
  await runJobsOf(company, Date.now() + 3 * MINUTE);
  expect(await deliveriesTo(phone)).toMatchObject([
    { type: 'sms', text: WAITING },
    { type: 'call', text: WAITING },
  ]);
  expect(await fetchRows(company.ref.collection('alerts'))).toMatchObject([
    { isWithheld: true, firstTry: { isWithheld: true } },
  ]);

  const code = await catchCode(phone, () => callAsStranger('requestCode', { contact: phone }));
  await (
    await callerFor(ben)
  )('auth.addContact', { contact: phone, code });
  await alert();
  expect((await deliveriesTo(phone)).at(-1).text).toContain('Your raise is 9%');
});

test('a number that an import set gets no text either', async () => {
  const { chat, ann, dan } = await addShift();
  const [asAnn, phone] = [await callerFor(ann), newPhone()];
  const sheet = staffSheetOf(['Name,Email,Phone', `${dan.name},${dan.email},${phone}`]);
  await asAnn('admin.importStaff', sheet);
  await asAnn('alerts.sendUrgent', urgentInput(chat, [dan]));
  expect(await deliveriesTo(phone)).toMatchObject([{ type: 'sms', text: WAITING }]);
});

test('a call to such a number plays no clip, also for someone who has never signed in', async () => {
  const phone = newPhone();
  const { alert } = await editBen(
    { userId: null, phone: newPhone() },
    { phone },
    { media: hummedVoice(1) },
  );
  await alert({ channel: 'call' });
  expect((await deliveriesTo(phone)).map(({ request }) => request)).toEqual([
    { phone, text: WAITING },
  ]);
});

test('an address that an admin set is mailed that something waits, and no name or text', async () => {
  const email = `${uniqueSuffix()}@acme.test`;
  const { company, alert } = await editBen({ email: '', phone: newPhone() }, { email });
  await alert();
  await untilTriggersIdle();
  await runJobsOf(company, Date.now() + 15 * MINUTE);
  expect(await deliveriesTo(email)).toMatchObject(
    Array(2).fill({
      title: 'Something is waiting in Muster',
      text: 'Something is waiting in Muster.\n',
    }),
  );
});

test('contacts that the member has proved get everything, and those that an admin set nothing', async () => {
  const change = { phone: newPhone(), email: `${uniqueSuffix()}@acme.test` };
  const { company, ben, alert } = await editBen({ phone: newPhone() }, change);
  await expect
    .poll(() => noticesOf(company, ben))
    .toMatchObject(Array(2).fill({ body: expect.stringContaining('still go to') }));

  await alert();
  for (const contact of [ben.phone, ben.email]) {
    await expect
      .poll(() => deliveriesTo(contact))
      .toMatchObject([{ text: expect.stringContaining('Your raise is 9%') }]);
  }
  expect([await deliveriesTo(change.phone), await deliveriesTo(change.email)]).toEqual([[], []]);
});

test('a number added before the first sign-in is trusted by accepting the invitation that shows it, and not by an invite code', async () => {
  async function isTrustedAfter(join) {
    const { company, ben, check } = await editBen({ userId: null }, { phone: newPhone() });
    await join(await callerByCode(ben.email), company, ben);
    return (await check())[0].isTrusted;
  }
  const accept = (call, company, ben) =>
    call('auth.acceptInvitation', { companyId: company.id, memberId: ben.id });
  const enterCode = (call, { inviteCode }) =>
    call('auth.joinCompany', { personName: 'Ben', inviteCode });
  expect([await isTrustedAfter(accept), await isTrustedAfter(enterCode)]).toEqual([true, false]);
});

test('an earlier number is not on the record that colleagues read, and is trusted when put back', async () => {
  const [phone, mistyped] = [newPhone(), newPhone()];
  const { company, ben, edit, check } = await editBen({ userId: null, phone }, { phone: mistyped });
  const shown = async () => JSON.stringify(await storedMember(company, ben));
  expect(await shown()).not.toContain(phone);

  await edit({ phone });
  expect(await shown()).not.toContain(mistyped);
  expect(await check()).toMatchObject([{ isTrusted: true }]);
});

test('a number that was gone when the member accepted is not trusted again, and goes with their account', async () => {
  const phone = newPhone();
  const { company, ben, edit, check } = await editBen(
    { userId: null, phone },
    { phone: newPhone() },
  );
  const asBen = await callerByCode(ben.email);
  await asBen('auth.acceptInvitation', { companyId: company.id, memberId: ben.id });
  await edit({ phone });
  expect(await check()).toMatchObject([{ isTrusted: false }]);

  await asBen('auth.deleteAccount', {});
  expect(await fetchRows(company.ref.collection('contactHistories'))).toEqual([
    { id: ben.id, past: [], trusted: [] },
  ]);
});

import { editableFields } from '@muster/domain/directory/memberChanges';
import { expect, test } from '@playwright/test';
import { staffSheetOf } from '../../dev/data/admin.js';
import { addChat } from '../../dev/data/chat.js';
import {
  callAsStranger,
  callerByCode,
  callerFor,
  callerWithToken,
  catchCode,
} from '../../dev/drive/backend.js';
import {
  addAnnsCompany,
  expectChainsInStep,
  newEmail,
  storedMember,
  storedMembers,
} from '../support/organisation.js';
import { newPhone } from '../support/server.js';

const proofOf = async (contact) => ({
  contact,
  code: await catchCode(contact, () => callAsStranger('requestCode', { contact })),
});

const offerOf = ({ companyId, id }) => ({ companyId, memberId: id });

test('a record is taken by one contact, and the other leads to it once the first is proved too', async () => {
  const { ben } = await addAnnsCompany({ ben: { userId: null, phone: newPhone() } });
  const byEmail = await callerByCode(ben.email);
  expect(byEmail.claims.companyId).toBeUndefined();
  await byEmail('auth.acceptInvitation', offerOf(ben));

  const byPhone = await callerByCode(ben.phone);
  expect(await byPhone('auth.listInvitations')).toMatchObject([{ takenWith: 'b•••@acme.test' }]);
  const { token } = await byPhone('auth.linkAccount', await proofOf(ben.email));

  const same = { sub: byEmail.claims.sub, memberId: ben.id };
  expect((await callerWithToken(token)).claims).toMatchObject(same);
  expect((await callerByCode(ben.phone)).claims).toMatchObject(same);
});

test('only the invited can answer, a decline shows, and the company code finds the same record', async () => {
  const { company, ben } = await addAnnsCompany({ ben: { userId: null } });
  const stranger = await callerByCode(newEmail());
  for (const answer of ['auth.acceptInvitation', 'auth.declineInvitation']) {
    await expect(stranger(answer, offerOf(ben))).rejects.toThrow('no longer open');
  }

  const asBen = await callerByCode(ben.email);
  await asBen('auth.declineInvitation', offerOf(ben));
  expect(await asBen('auth.listInvitations')).toEqual([]);
  expect(await storedMember(company, ben)).toMatchObject({ declined: true, userId: null });

  await asBen('auth.joinCompany', { personName: 'Benjamin', inviteCode: company.inviteCode });
  expect(await storedMember(company, ben)).toMatchObject({ userId: asBen.claims.sub });
  expect(await storedMembers(company)).toHaveLength(2);
});

test('a contact that an admin gives a member who has signed in opens nothing', async () => {
  const { ben, asAnn } = await addAnnsCompany({ ben: {} });
  const email = newEmail();
  await asAnn('admin.updateMember', { memberId: ben.id, ...editableFields(ben), email });

  const other = await callerByCode(email);
  expect(other.claims.companyId).toBeUndefined();
  await expect(other('auth.acceptInvitation', offerOf(ben))).rejects.toThrow('no longer open');
  await expect(other('auth.linkAccount', await proofOf(email))).rejects.toThrow('not the email');
  await expect(other('auth.linkAccount', { contact: ben.email, code: '123456' })).rejects.toThrow(
    'no longer valid',
  );
  expect((await callerByCode(ben.email)).claims.memberId).toBe(ben.id);
});

const EDITS = {
  form: (ben) => ['admin.updateMember', { memberId: ben.id, ...editableFields(ben) }],
  sheet: ({ name, email, phone }) => [
    'admin.importStaff',
    staffSheetOf(['ID,Name,Email,Phone', `7,${name},${email},${phone}`]),
  ],
};

for (const [way, edit] of Object.entries(EDITS)) {
  /** Ben has been sent a chat and has not signed in, when an admin gives him these contacts. */
  async function editBen(contacts) {
    const people = await addAnnsCompany({
      ben: { userId: null, staffNumber: '7', manager: 'ann' },
      cat: { manager: 'ben' },
    });
    const { company, ben, cat, asAnn } = people;
    await addChat(company, { members: [ben, cat] });
    await asAnn(...edit({ ...ben, ...contacts }));
    await asAnn(...edit({ ...ben, ...contacts }));
    return people;
  }

  async function expectFreshStart({ company, ben, cat, asAnn }, contact) {
    const { memberId } = (await callerByCode(contact)).claims;
    expect(memberId).not.toBe(ben.id);
    expect(await storedMember(company, cat)).toMatchObject({ managerId: memberId });
    expect(await storedMembers(company)).toHaveLength(3);
    await expectChainsInStep(company);
    const { base64 } = await asAnn('attendance.exportTimesheet', {
      month: '2026-06-01',
      format: 'csv',
    });
    expect(String(Buffer.from(base64, 'base64')).match(/^Ben/gm)).toHaveLength(1);
  }

  test(`chats sent before a first sign-in are kept for their contact, if another is added by ${way}`, async () => {
    const { ben } = await editBen({ phone: newPhone() });
    await (
      await callerByCode(ben.email)
    )('auth.acceptInvitation', offerOf(ben));
    expect((await callerByCode(ben.email)).claims.memberId).toBe(ben.id);
  });

  test(`they do not pass to a contact added by ${way}, whose owner is told so first`, async () => {
    const phone = newPhone();
    const people = await editBen({ phone });
    const other = await callerByCode(phone);
    expect(await other('auth.listInvitations')).toMatchObject([{ sentTo: 'b•••@acme.test' }]);
    const { inviteCode } = people.company;
    if (way === 'form') await other('auth.acceptInvitation', offerOf(people.ben));
    else await other('auth.joinCompany', { personName: 'Ben', inviteCode });
    await expectFreshStart(people, phone);
  });

  test(`nor to one that replaces the only contact by ${way}`, async () => {
    const email = newEmail();
    const people = await editBen({ email });
    const other = await callerByCode(email);
    await expect(other('auth.acceptInvitation', offerOf(people.ben))).rejects.toThrow(
      'no longer open',
    );
    const [{ companyId, memberId }] = await other('auth.listInvitations');
    await other('auth.acceptInvitation', { companyId, memberId });
    await expectFreshStart(people, email);
  });
}

test('a member’s new contact replaces the old one, and cannot be another member’s', async () => {
  const { company, ann, ben, asAnn } = await addAnnsCompany({ ben: {} });
  await expect(asAnn('auth.addContact', await proofOf(ben.email))).rejects.toThrow(
    'another account',
  );

  const email = newEmail();
  await callerByCode(email);
  await asAnn('auth.addContact', await proofOf(email));
  expect((await callerByCode(email)).claims.sub).toBe(ann.userId);
  expect((await callerByCode(ann.email)).claims.sub).not.toBe(ann.userId);
  expect(await storedMember(company, ann)).toMatchObject({ email });
});

test('deleting an account erases the person, and the last to leave closes the company', async () => {
  const { company, ben, cat, asAnn } = await addAnnsCompany({ ben: {}, cat: { userId: null } });
  await (
    await callerFor(ben)
  )('auth.deleteAccount');
  expect(await storedMember(company, ben)).toMatchObject({
    active: false,
    name: 'Former member',
    email: '',
  });
  expect((await callerByCode(ben.email)).claims.sub).not.toBe(ben.userId);

  await asAnn('auth.leaveCompany');
  expect(await (await callerByCode(cat.email))('auth.listInvitations')).toEqual([]);
});

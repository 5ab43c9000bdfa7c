import { joinCompanySchema, joinDecisionSchema } from '@muster/domain/auth/schemas';
import { contactsOf } from '@muster/domain/directory/records';
import { Refusal } from '@muster/domain/refusal';
import { noInput } from '@muster/domain/schema';
import { DAY } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import { accountRef, fetchAccount } from '../directory/accounts.js';
import { audit } from '../directory/audit.js';
import { lookUpInviteCode } from '../directory/inviteCodes.js';
import { checkRoomForOneMore, fetchAdmins, fetchContactHolders } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { settleNotices } from '../notifications/settle.js';
import { action } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';
import { checkLimit } from '../platform/rateLimit.js';
import { dropJoinRequest, joinRequestRef } from './joinRequests.js';
import { admit } from './membership.js';

const REQUESTS = {
  name: 'join-requests',
  most: 3,
  window: DAY,
  message: msg('You have asked to join too often.'),
};

const topicOf = (uid) => `join-request/${uid}`;

/** The record that an admin made for this account's contacts, or undefined. */
async function fetchOwnRecord(company, account, transaction) {
  const holders = await fetchContactHolders(company, account, transaction);
  const record = holders.find(({ userId }) => !userId);
  if (record || holders.length === 0) return record;
  throw new Refusal(
    t(
      '{kind, select, email {Your email is on the record of someone who has already joined.} other {Your phone is on the record of someone who has already joined.}} If that is not you, ask an admin to correct it.',
      { kind: holders[0].kind },
    ),
  );
}

async function findPlace(company, name, account, transaction) {
  const record = await fetchOwnRecord(company, account, transaction);
  if (record) return { record };
  await checkRoomForOneMore(company);
  return { name, role: 'employee' };
}

/** Resolves to whether they must wait. Someone whom an admin has already listed need not. */
const askIfNeeded = (company, { uid, name, tellAdmins }) =>
  inTransaction(async (transaction) => {
    const { name: companyName, requiresApproval } = await fetchRow(company, transaction);
    const account = await fetchAccount(uid, transaction);
    if (!requiresApproval || account.companyId) return false;
    if (await fetchOwnRecord(company, account, transaction)) return false;
    if (await fetchRow(joinRequestRef(company, uid), transaction)) return true;

    (await checkLimit(transaction, REQUESTS, uid))();
    const contacts = contactsOf(account);
    dropJoinRequest(transaction, account);
    transaction.set(joinRequestRef(company, uid), { name, contacts, createdAt: serverTime() });
    transaction.update(accountRef(uid), { joinRequest: { companyId: company.id, companyName } });
    tellAdmins(transaction, {
      key: `${topicOf(uid)}/${Date.now()}`,
      topic: topicOf(uid),
      title: msg('{name} asks to join', { name }),
      body: contacts,
      path: '/admin/invitations',
      asksToAct: true,
    });
    return true;
  });

export const joinCompany = action(
  { who: 'account', schema: joinCompanySchema },
  async ({ input: { inviteCode: code, personName: name }, uid, address }) => {
    const { companyId } = await lookUpInviteCode(
      { code, uid, address },
      ({ target }) => target === 'company',
    );
    const company = companyRef(companyId);
    const memberIds = (await fetchAdmins(company))
      .filter(({ userId }) => userId)
      .map(({ id }) => id);
    const tellAdmins = (writer, notice) =>
      notify(writer, { companyId, memberIds, kind: 'joining', ...notice });
    if (await askIfNeeded(company, { uid, name, tellAdmins })) return { isWaiting: true };

    function announce(transaction, member) {
      audit(transaction, company, member, msg('Joined with the invite code'));
      tellAdmins(transaction, {
        key: `joined/${member.id}`,
        title: msg('{name} joined with the invite code', { name: member.name }),
        body: msg('Check their department and manager.'),
        path: `/admin/members/${member.id}`,
      });
    }
    return admit({ uid, company, announce }, (transaction, account) =>
      findPlace(company, name, account, transaction),
    );
  },
);

const noLongerAsked = () => new Refusal(t('This person no longer asks to join.'));

async function approve(uid, { caller, company }) {
  const account = await fetchRow(accountRef(uid));
  if (![account?.companyId, account?.joinRequest?.companyId].includes(company.id))
    throw noLongerAsked();
  const announce = (transaction, { name }) =>
    audit(transaction, company, caller, msg('Let {name} join', { name }));

  await admit({ uid, company, announce }, async (transaction, current) => {
    const request = await fetchRow(joinRequestRef(company, uid), transaction);
    if (!request) throw noLongerAsked();
    return findPlace(company, request.name, current, transaction);
  });
}

const refuse = (uid, { caller, company }) =>
  inTransaction(async (transaction) => {
    const request = await fetchRow(joinRequestRef(company, uid), transaction);
    if (!request) return;
    if (await fetchRow(accountRef(uid), transaction))
      transaction.update(accountRef(uid), 'joinRequest.isRefused', true);
    transaction.delete(joinRequestRef(company, uid));
    audit(transaction, company, caller, msg('Did not let {name} join', { name: request.name }));
  });

export const decideJoinRequest = action(
  { who: 'people', schema: joinDecisionSchema },
  async (call) => {
    const { uid, isApproved } = call.input;
    await (isApproved ? approve : refuse)(uid, call);
    await settleNotices(call.company, topicOf(uid), { isClosed: true });
  },
);

export const withdrawJoinRequest = action({ who: 'account', schema: noInput }, async ({ uid }) => {
  const { joinRequest } = await inTransaction(async (transaction) => {
    const account = await fetchAccount(uid, transaction);
    dropJoinRequest(transaction, account);
    transaction.update(accountRef(uid), { joinRequest: null });
    return account;
  });
  if (joinRequest)
    await settleNotices(companyRef(joinRequest.companyId), topicOf(uid), { isClosed: true });
});

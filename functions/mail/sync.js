import { MAIL_PROBLEMS } from '@muster/domain/mail/problems';
import { toRow } from '@muster/domain/storedTimes';
import { HOUR } from '@muster/domain/time';
import pLimit from 'p-limit';
import { fetchMember } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { database, fetchRow, inTransaction, stored } from '../platform/database.js';
import { logFailure } from '../platform/log.js';
import { mailAccountRef, syncedAt, unlinkMailboxOf } from './accounts.js';
import { fetchItems, storeItems } from './items.js';
import { MailProblem } from './problem.js';
import { secretRefOf, unseal } from './secrets.js';

const MAILBOXES_AT_ONCE = 25;

// Trying a refused password every five minutes gets some accounts locked.
const REST_AFTER_REFUSAL = 6 * HOUR;

// Mail can be dated before the sync that missed it, by a slow filter or a slow clock.
const ARRIVAL_MARGIN = HOUR;

/** Old mail that only moves up into the list, or whose sender became the manager, is no news. */
function deservesPush(item, { listed, lastSyncAt }) {
  const before = listed[item.id];
  if (!item.important || before?.important) return false;
  return before ? !item.isFromManager : item.receivedAt > lastSyncAt - ARRIVAL_MARGIN;
}

function remind(transaction, company, memberId, item) {
  notify(transaction, {
    companyId: company.id,
    key: `mail/${memberId}/${item.id}`,
    memberIds: [memberId],
    kind: 'mail',
    title: `Important mail from ${item.fromName || item.from}`,
    body: item.subject,
    path: '/mail',
  });
}

export async function syncAccount(company, account) {
  const { memberId } = account;
  const ref = mailAccountRef(company, memberId);
  const [member, secret] = await Promise.all([
    fetchMember(company, memberId),
    fetchRow(secretRefOf(account)),
  ]);
  if (!member?.active) return unlinkMailboxOf(company, memberId);
  if (!secret) return;

  // While the server answers, the mailbox may be unlinked, or a later sync may finish.
  const startedAt = Date.now();
  const unlessOutdated = (write) =>
    inTransaction(async (transaction) => {
      const current = await fetchRow(ref, transaction);
      if (current?.secretRef !== account.secretRef || current.lastTryAt > startedAt) return;
      transaction.update(ref, stored(write(transaction, current)));
    });

  try {
    const items = await fetchItems(company, member, account, unseal(secret, account));
    await unlessOutdated((transaction, current) => {
      for (const item of items) {
        if (deservesPush(item, current)) remind(transaction, company, memberId, item);
      }
      return {
        ...syncedAt(startedAt),
        listed: storeItems(transaction, ref, items, current.listed),
      };
    });
  } catch (error) {
    if (!(error instanceof MailProblem)) throw error;
    const { problem } = error;
    const { syncState } = MAIL_PROBLEMS[problem];
    await unlessOutdated(() => ({ syncState, problem, lastTryAt: startedAt }));
  }
}

/** Those that have waited longest go first, so a run that is cut short starves nobody. */
export async function syncAllAccounts() {
  const { docs } = await database()
    .collectionGroup('mailAccounts')
    .orderBy('lastTryAt')
    .select('memberId', 'imapHost', 'address', 'secretRef', 'syncState', 'lastTryAt')
    .get();

  await pLimit(MAILBOXES_AT_ONCE).map(docs, async (doc) => {
    const account = toRow(doc);
    const { syncState, lastTryAt } = account;
    if (syncState === 'auth_error' && lastTryAt > Date.now() - REST_AFTER_REFUSAL) return;
    await syncAccount(doc.ref.parent.parent, account).catch((error) =>
      logFailure('A mailbox sync failed', { error, account: doc.ref.path }),
    );
  });
}

import { MAIL_PROBLEMS } from '@muster/domain/mail/problems';
import { toRow } from '@muster/domain/storedTimes';
import { HOUR } from '@muster/domain/time';
import pLimit from 'p-limit';
import { fetchMember } from '../directory/members.js';
import { database, fetchRow, inTransaction, stored } from '../platform/database.js';
import { logFailure } from '../platform/log.js';
import { mailAccountRef, syncedAt, unlinkMailboxOf } from './accounts.js';
import { fetchItems, storeItems } from './items.js';
import { remindOfNew, settleStop, tellIfStopped } from './notices.js';
import { MailProblem } from './problem.js';
import { secretRefOf, unseal } from './secrets.js';

const MAILBOXES_AT_ONCE = 25;

// Trying a refused password every five minutes gets some accounts locked.
const REST_AFTER_REFUSAL = 6 * HOUR;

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
      remindOfNew(transaction, company, current, items);
      return {
        ...syncedAt(startedAt),
        listed: storeItems(transaction, ref, items, current.listed),
      };
    });
    await settleStop(company, account);
  } catch (error) {
    if (!(error instanceof MailProblem)) throw error;
    const { problem } = error;
    const { syncState } = MAIL_PROBLEMS[problem];
    const failure = { syncState, problem, lastTryAt: startedAt };
    await unlessOutdated((transaction, current) => {
      tellIfStopped(transaction, company, current, failure);
      return failure;
    });
  }
}

/** Those that have waited longest go first, so a run that is cut short starves nobody. */
export async function syncAllAccounts() {
  const { docs } = await database()
    .collectionGroup('mailAccounts')
    .orderBy('lastTryAt')
    .select(
      'memberId',
      'imapHost',
      'address',
      'login',
      'secretRef',
      'syncState',
      'lastSyncAt',
      'lastTryAt',
    )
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

import { noInput } from '@muster/domain/schema';
import { dismissMailSchema, linkMailboxSchema } from '@muster/domain/mail/schemas';
import { HOUR } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { spend } from '../platform/rateLimit.js';
import { linkMailboxOf, mailAccountRef, unlinkMailboxOf } from './accounts.js';
import { syncAccount } from './sync.js';

// Without these, Muster would guess passwords, or hammer a server, for anyone who asked.
const LINKS = { name: 'mailLinks', most: 15, window: HOUR, message: msg('Too many tries.') };
const SYNCS = { name: 'mailSyncs', most: 120, window: HOUR, message: msg('Too many syncs.') };

export const link = action(
  { schema: linkMailboxSchema },
  async ({ input, uid, caller, company }) => {
    await spend(LINKS, uid);
    await linkMailboxOf(company, caller, input);
  },
);

export const unlink = action({ schema: noInput }, ({ caller, company }) =>
  unlinkMailboxOf(company, caller.id),
);

export const sync = action({ schema: noInput }, async ({ uid, caller, company }) => {
  const [account] = await Promise.all([
    fetchRow(mailAccountRef(company, caller.id)),
    spend(SYNCS, uid),
  ]);
  if (account) await syncAccount(company, account);
});

/** Hides a mail in Muster, or shows it again. The mailbox learns nothing. */
export const dismiss = action(
  { schema: dismissMailSchema },
  ({ input: { itemId, isOn }, caller, company }) =>
    inTransaction(async (transaction) => {
      const ref = mailAccountRef(company, caller.id);
      const account = await fetchRow(ref, transaction);
      if (!account) return;
      const others = (account.dismissedIds ?? []).filter((id) => id !== itemId);
      const wanted = isOn ? [...others, itemId] : others;
      transaction.update(ref, { dismissedIds: wanted.filter((id) => id in account.listed) });
    }),
);

import { randomBytes } from 'node:crypto';
import { drawInviteCode } from '@muster/domain/inviteCode';
import { Refusal } from '@muster/domain/refusal';
import { HOUR } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import { companyRef, database, fetchRow, inTransaction } from '../platform/database.js';
import { checkLimits } from '../platform/rateLimit.js';

const message = msg('Too many wrong invite codes.');
const GUESSES_PER_ACCOUNT = { name: 'invite-account', most: 10, window: HOUR, message };
const GUESSES_PER_ADDRESS = { name: 'invite-address', most: 100, window: HOUR, message };

const codeRef = (code) => database().collection('inviteCodes').doc(code);

/**
 * Checks that `code` is free, and returns a function that makes it the one code of `target`:
 * 'company', or a team's conversation id. Call it after the transaction's last read. It says
 * whether the code is new.
 */
export async function prepareInviteCode(transaction, { companyId, target, code }) {
  const inviteRef = companyRef(companyId).collection('invites').doc(target);
  const [current, taken] = await Promise.all([
    fetchRow(inviteRef, transaction),
    fetchRow(codeRef(code), transaction),
  ]);
  if (taken && current?.code !== code) throw new Refusal(t('That did not go through. Try again.'));

  return () => {
    if (current?.code === code) return false;
    if (current) transaction.delete(codeRef(current.code));
    transaction.set(codeRef(code), { companyId, target });
    transaction.set(inviteRef, { code });
    return true;
  };
}

/** Like `prepareInviteCode`, with a code that whoever just left does not know. */
export const prepareFreshCode = (transaction, companyId, target) =>
  prepareInviteCode(transaction, { companyId, target, code: drawInviteCode(randomBytes) });

/** Resolves a code to `{ companyId, target }`. One that `isUsable` rejects counts as a guess. */
export async function lookUpInviteCode({ code, uid, address }, isUsable) {
  const invite = await inTransaction(async (transaction) => {
    const [found, countGuess] = await Promise.all([
      fetchRow(codeRef(code), transaction),
      checkLimits(transaction, [
        [GUESSES_PER_ACCOUNT, uid],
        [GUESSES_PER_ADDRESS, address],
      ]),
    ]);
    if (found && isUsable(found)) return found;
    countGuess();
    return null;
  });
  if (invite) return invite;

  throw new Refusal(t('That invite code does not work. Check it, or ask for the current one.'), {
    code: 'not-found',
    field: 'inviteCode',
  });
}

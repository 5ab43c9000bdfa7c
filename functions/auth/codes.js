import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE } from '@muster/domain/auth/signInCode';
import { Refusal } from '@muster/domain/refusal';
import { DAY, HOUR } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import { fetchRecordsWith } from '../directory/members.js';
import { database, fetchRow, inBatch, inTransaction, stored } from '../platform/database.js';
import { checkLimit, checkLimits, refundSend, spend } from '../platform/rateLimit.js';
import { numberSetting, requiredSetting } from '../platform/settings.js';

const SENDS = {
  name: 'code-sends',
  most: 8,
  window: HOUR,
  message: msg('Too many codes were asked for.'),
};
const WRONG_TRIES = {
  name: 'code-tries',
  most: 15,
  window: DAY,
  message: msg('Too many wrong codes.'),
};
const SMS_PER_CALLER = {
  name: 'sms-caller',
  most: 20,
  window: HOUR,
  message: msg(
    'Too many codes were sent by SMS from this network. You can use your email instead.',
  ),
};
const SMS_ASKED = { ...SMS_PER_CALLER, name: 'sms-asked', most: 250, window: DAY };
const smsPerDay = () => ({
  name: 'sms-day',
  most: numberSetting('SMS_CODES_PER_DAY', 500),
  window: DAY,
  message: t('No more codes can be sent by SMS today. You can use your email instead.'),
  capsCost: true,
});

export const keyedHash = (text) =>
  createHmac('sha256', requiredSetting('CODE_HASH_KEY')).update(text).digest('hex');

const codeRef = (contact) => database().collection('signInCodes').doc(keyedHash(contact.value));

const hashOf = (contact, code) => keyedHash(`${contact.value}\n${code}`);

/**
 * A whole company may sign in for the first time on its office Wi-Fi, so newcomers are spared the
 * network's hourly limit. That tells them from other numbers, so even a refused request counts here.
 * Resolves to the limits that the request must still pass.
 */
async function admitNetwork(address, phone) {
  await spend(SMS_ASKED, address);
  const records = await fetchRecordsWith('phone', phone);
  return records.some(({ userId }) => !userId) ? [] : [[SMS_PER_CALLER, address]];
}

/**
 * Stores a new code for the contact, in place of any earlier one, hands it to `send` and returns it.
 * If that fails, the earlier code holds again, and the try does not count. One that `mayHaveGone`
 * still counts against the operator's daily cap, since it may be charged for.
 */
export async function issueCode(contact, address, send) {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const ref = codeRef(contact);
  const isSms = contact.kind === 'phone';
  const limits = [[SENDS, contact.value]];
  if (isSms) limits.push(...(await admitNetwork(address, contact.value)), [smsPerDay(), 'all']);

  const earlier = await inTransaction(async (transaction) => {
    const [snapshot, count] = await Promise.all([
      transaction.get(ref),
      checkLimits(transaction, limits),
    ]);
    count();
    const expiresAt = Date.now() + SIGN_IN_CODE.lifetime;
    transaction.set(
      ref,
      stored({ hash: hashOf(contact, code), triesLeft: SIGN_IN_CODE.tries, expiresAt }),
    );
    return snapshot.data();
  });

  await send?.(code).catch(async (error) => {
    await inBatch((batch) => {
      refundSend(batch, isSms ? [...limits, [SMS_ASKED, address]] : limits, error);
      if (earlier) batch.set(ref, earlier);
      else batch.delete(ref);
    });
    throw error;
  });
  return code;
}

/** Uses up the contact's code, or refuses. */
export async function redeemCode(contact, code, now = Date.now()) {
  const ref = codeRef(contact);

  // The problem is returned, since throwing would roll back the count of wrong tries.
  const problem = await inTransaction(async (transaction) => {
    const countWrongTry = await checkLimit(transaction, WRONG_TRIES, contact.value);
    const issued = await fetchRow(ref, transaction);
    if (!issued || issued.expiresAt <= now || issued.triesLeft === 0) {
      return t('That code is no longer valid. Ask for a new one.');
    }
    if (timingSafeEqual(Buffer.from(issued.hash), Buffer.from(hashOf(contact, code)))) {
      transaction.delete(ref);
      return null;
    }

    const triesLeft = issued.triesLeft - 1;
    transaction.update(ref, { triesLeft });
    countWrongTry();
    return triesLeft > 0
      ? t(
          'That code is not right. Try again: {triesLeft, plural, one {# try} other {# tries}} left.',
          { triesLeft },
        )
      : t('That code is not right, and has no tries left. Ask for a new one.');
  });

  if (problem) throw new Refusal(problem, { code: 'invalid-argument', field: 'code' });
}

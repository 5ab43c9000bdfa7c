import { reasonWords } from '@muster/domain/dialStatus';
import { parseContact } from '@muster/domain/directory/contact';
import { requestCodeSchema, signInSchema } from '@muster/domain/auth/schemas';
import { SIGN_IN_CODE } from '@muster/domain/auth/signInCode';
import { Refusal } from '@muster/domain/refusal';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { Alerter, mayDial } from '../delivery/alerter.js';
import { isAddressRefused, Mailer } from '../delivery/mailer.js';
import { action } from '../platform/callable.js';
import { logFailure, logWarning } from '../platform/log.js';
import { findOrCreateAccount, syncClaims } from '../directory/accounts.js';
import { issueCode, redeemCode } from './codes.js';
import { startSignIn } from './devices.js';

const smsRefusal = (cause) =>
  new Refusal(t('{cause} Use your email instead.', { cause }), { field: 'contact' });

function refuseUnsentMail(error) {
  if (isAddressRefused(error)) {
    logWarning('The mail server refused an address', { error, action: 'requestCode' });
    throw new Refusal(t('The mail server refused that address. Check it.'), { field: 'contact' });
  }
  logFailure('A sign-in code could not be mailed', { error, action: 'requestCode' });
  throw new Refusal(t('Muster’s mail server is down, so no code was sent. Try again in a while.'), {
    code: 'unavailable',
  });
}

async function sendCode(contact, code) {
  const headline = t('{code} is your Muster code', { code });
  const text = t('{code} is your Muster code. It works for {minutes} minutes. Never share it.', {
    code,
    minutes: SIGN_IN_CODE.lifetime / MINUTE,
  });
  if (contact.kind === 'email')
    return Mailer.send(contact.value, headline, text).catch(refuseUnsentMail);

  const { status, reason, mayHaveGone } = await Alerter.dispatch(contact.value, 'sms', text);
  if (status === 'failed')
    throw Object.assign(
      smsRefusal(t('The SMS failed: {reason}.', { reason: reasonWords(reason) })),
      { mayHaveGone },
    );
}

// It never looks for an account, so neither its answer nor its timing shows who has one.
export const requestCode = action(
  { who: 'anyone', schema: requestCodeSchema },
  async ({ input, address }) => {
    const contact = parseContact(input.contact, input.country);
    if (contact.kind === 'phone' && !mayDial(contact.value)) {
      throw smsRefusal(t('Codes cannot be sent by SMS to that number’s country.'));
    }
    await issueCode(contact, address, (code) => sendCode(contact, code));
    return { sentTo: contact.value };
  },
);

export const verifyCode = action({ who: 'anyone', schema: signInSchema }, async ({ input }) => {
  const contact = parseContact(input.contact, input.country);
  await redeemCode(contact, input.code);

  const uid = await findOrCreateAccount(contact);
  await syncClaims(uid);
  return startSignIn(uid, input.device);
});

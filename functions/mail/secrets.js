import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { database } from '../platform/database.js';
import { requiredSetting } from '../platform/settings.js';
import { MailProblem } from './problem.js';

const CIPHER = 'aes-256-gcm';

const key = () => Buffer.from(hkdfSync('sha256', requiredSetting('MAILBOX_KEY'), '', CIPHER, 32));

// A secret opens only for the account and server that it was given for.
const purposeOf = ({ secretRef, imapHost, address }) =>
  Buffer.from(JSON.stringify([secretRef, imapHost, address]));

export const secretRefOf = (account) => database().collection('mailSecrets').doc(account.secretRef);

export function seal(password, account) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key(), nonce).setAAD(purposeOf(account));
  const sealed = Buffer.concat([cipher.update(password), cipher.final()]);
  return { nonce, sealed, tag: cipher.getAuthTag() };
}

export function unseal({ nonce, sealed, tag }, account) {
  const decipher = createDecipheriv(CIPHER, key(), nonce, { authTagLength: 16 });
  decipher.setAAD(purposeOf(account)).setAuthTag(tag);
  try {
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
  } catch {
    throw new MailProblem('keyChanged');
  }
}

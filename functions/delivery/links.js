import { randomBytes } from 'node:crypto';
import { DAY } from '@muster/domain/time';
import { database, stored } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { optionalSetting, requiredSetting } from '../platform/settings.js';

/** The web address of a path in the app, or null if the operator has not said where the app is. */
export function linkTo(path) {
  const appUrl = optionalSetting('APP_URL');
  return appUrl && new URL(path, appUrl).href;
}

const TOKEN_BYTES = 16;
const LONGEST_LIFE = 7 * DAY;

export const answerLinkRef = (token) => database().collection('answerLinks').doc(digest(token));

const answerUrl = () =>
  optionalSetting('ANSWER_URL') ??
  `https://${optionalSetting('REGION') ?? 'us-central1'}-${requiredSetting('GCLOUD_PROJECT')}.cloudfunctions.net/answer`;

/**
 * An address at which one member can answer one thing with no sign-in. `link` is `{ kind, subjectId }`,
 * and `holder` is `{ memberId, contact, locale }`. Only the token's hash is stored.
 */
export async function issueAnswerLink(company, link, holder) {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  await answerLinkRef(token).create(
    stored({ companyId: company.id, ...link, ...holder, expiresAt: Date.now() + LONGEST_LIFE }),
  );
  return `${answerUrl()}?k=${token}`;
}

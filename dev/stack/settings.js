import { randomBytes } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { imapCredentials } from '../fakes/imap.js';
import { SECRET_NAMES } from '../../scripts/deploySettings.js';
import { fromRoot } from '../../scripts/paths.js';
import { localUrl, LOOPBACK } from './ports.js';

// The CLI reaches no real service for a project whose id starts with `demo-`.
export const PROJECT_ID = 'demo-muster';

/** Random secrets for this checkout, in the file where the Functions emulator looks for them. */
function localSecrets() {
  const file = fromRoot('functions', '.secret.local');
  const read = () => parseEnv(readFileSync(file, { encoding: 'utf8', flag: 'a+' }));
  for (const name of SECRET_NAMES) {
    if (!read()[name]) appendFileSync(file, `${name}="${randomBytes(32).toString('base64')}"\n`);
  }
  return read();
}

/** The environment for server code, in the emulator or in a script beside it. */
export const serverEnvironment = (ports) => ({
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  SMTP_HOST: LOOPBACK,
  SMTP_PORT: String(ports.smtp),
  SMTP_TLS: 'optional',
  MAIL_FROM: 'Muster <no-reply@muster.example>',
  GATEWAY_URL: `${localUrl(ports.inbox)}/gateway`,
  ANSWER_URL: functionUrl(ports, 'answer'),
  DIAL_COUNTRIES: 'US,CA,GB,DE',
  ALERTS_PER_MONTH: '1000000',
  SMS_CODES_PER_DAY: '1000000',
  INVITATION_MAILS_PER_DAY: '1000000',
  INVITATION_SMS_PER_MONTH: '1000000',
  OFFERS_PER_MONTH: '1000000',
  IMAP_ALLOWED_NETWORKS: LOOPBACK,
  IMAP_TRUSTED_CA: String(imapCredentials().cert),
  ...localSecrets(),
});

export const functionUrl = (ports, name) =>
  `${localUrl(ports.functions)}/${PROJECT_ID}/us-central1/${name}`;

export const appSettings = (ports, host = LOOPBACK) => ({
  firebase: { apiKey: 'local', projectId: PROJECT_ID },
  emulators: { host, auth: ports.auth, firestore: ports.firestore, functions: ports.functions },
});

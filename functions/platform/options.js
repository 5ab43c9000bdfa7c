import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { setGlobalOptions } from 'firebase-functions/options';

// The CLI lists the functions before it puts the project's settings into their environment.
const settingsFile = new URL(`../.env.${process.env.GCLOUD_PROJECT}`, import.meta.url);
const settings = existsSync(settingsFile) ? parseEnv(readFileSync(settingsFile, 'utf8')) : {};

setGlobalOptions({
  region: settings.REGION ?? 'us-central1',
  // The default of 100 asks for more than a new project's quota.
  maxInstances: Number(settings.MAX_INSTANCES ?? 10),
  memory: '512MiB',
  secrets: ['GATEWAY_SECRET', 'SMTP_PASSWORD'],
});

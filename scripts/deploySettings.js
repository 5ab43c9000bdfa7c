import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import Joi from 'joi';
import { firebaseCli } from './firebaseCli.js';
import { fromRoot } from './paths.js';

export const SECRET_NAMES = ['CODE_HASH_KEY', 'GATEWAY_SECRET', 'MAILBOX_KEY', 'SMTP_PASSWORD'];

const count = Joi.number().integer().min(0);

const region = Joi.string().pattern(/^[a-z]+-[a-z]+\d+$/, 'region, like europe-west1');

const httpsUrl = Joi.string().uri({ scheme: 'https' });

const serverSchema = Joi.object({
  REGION: region,
  MAX_INSTANCES: count.min(1),
  // An invitation's opt-out is a page of the web app.
  APP_URL: httpsUrl.required(),
  ANSWER_URL: httpsUrl,
  COMPANY_CREATORS: Joi.string(),
  SMTP_HOST: Joi.string().hostname().required(),
  SMTP_PORT: Joi.number()
    .port()
    .invalid(25)
    .messages({ 'any.invalid': 'SMTP_PORT cannot be 25, which Google Cloud blocks' }),
  SMTP_USER: Joi.string(),
  MAIL_FROM: Joi.string().required(),
  GATEWAY_URL: httpsUrl,
  DIAL_COUNTRIES: Joi.string().pattern(/^[a-z]{2}([\s,]+[a-z]{2})*$/i, 'country codes, like US,CA'),
  SMS_CODES_PER_DAY: count,
  INVITATION_MAIL_ALLOWANCE: count,
  INVITATION_MAILS_PER_DAY: count,
  INVITATION_SMS_ALLOWANCE: count,
  OFFER_ALLOWANCE: count,
  OFFERS_PER_MONTH: count,
  LINK_MAIL_ALLOWANCE: count,
  LINK_MAILS_PER_DAY: count,
  INVITATION_SMS_PER_MONTH: count,
  ALERT_ALLOWANCE: count,
  ALERTS_PER_MONTH: count,
  IMAP_ALLOWED_NETWORKS: Joi.string(),
  IMAP_STARTTLS_PORTS: Joi.string(),
  IMAP_TRUSTED_CA: Joi.string(),
  IMAP_TIME_LIMIT_SECONDS: count,
});

const appSchema = (projectId) =>
  Joi.object({
    firebase: Joi.object({
      apiKey: Joi.string().required(),
      projectId: Joi.valid(projectId).required(),
    })
      .unknown()
      .required(),
    region,
    appUrl: httpsUrl,
    privacyUrl: httpsUrl,
    tileUrl: Joi.string().pattern(/^https:/),
  });

export const appSettingsFile = (projectId) => `settings.${projectId}.json`;

/** A file's `settings`, and a line for each of its `problems`. */
function readSettings(file, parse, schema) {
  if (!existsSync(fromRoot(file))) return { problems: [`${file} is missing`] };
  try {
    const settings = parse(readFileSync(fromRoot(file), 'utf8'));
    const { error } = schema.validate(settings, { abortEarly: false });
    return { settings, problems: error?.details.map(({ message }) => `${file}: ${message}`) ?? [] };
  } catch (error) {
    return { problems: [`${file}: ${error.message}`] };
  }
}

function findFileProblems(projectId) {
  const [appFile, serverFile] = [appSettingsFile(projectId), `functions/.env.${projectId}`];
  const app = readSettings(appFile, JSON.parse, appSchema(projectId));
  const server = readSettings(serverFile, parseEnv, serverSchema);
  const problems = [...app.problems, ...server.problems];
  if (app.settings?.region !== server.settings?.REGION)
    problems.push(`"region" in ${appFile} and REGION in ${serverFile} must be the same`);
  return problems;
}

function isSecretSet(projectId, name) {
  const [program, ...args] = firebaseCli();
  return (
    spawnSync(program, [...args, 'functions:secrets:get', name, '--project', projectId]).status ===
    0
  );
}

/** A line for each setting of a project that is missing or wrong. */
export const findSettingProblems = (projectId) => [
  ...findFileProblems(projectId),
  ...SECRET_NAMES.filter((name) => !isSecretSet(projectId, name)).map(
    (name) =>
      `The secret ${name} was not found. After \`firebase login\`, run: firebase functions:secrets:set ${name} --project ${projectId}`,
  ),
];

import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import Joi from 'joi';
import { firebaseCli } from './firebaseCli.js';
import { fromRoot } from './paths.js';

export const SECRET_NAMES = ['CODE_HASH_KEY', 'GATEWAY_SECRET', 'MAILBOX_KEY', 'SMTP_PASSWORD'];

const count = Joi.number().integer().min(0);

const serverSchema = Joi.object({
  SMTP_HOST: Joi.string().hostname().required(),
  SMTP_PORT: Joi.number()
    .port()
    .invalid(25)
    .messages({ 'any.invalid': 'SMTP_PORT cannot be 25, which Google Cloud blocks' }),
  SMTP_USER: Joi.string(),
  MAIL_FROM: Joi.string().required(),
  GATEWAY_URL: Joi.string().uri({ scheme: 'https' }),
  DIAL_COUNTRIES: Joi.string().when('GATEWAY_URL', { is: Joi.exist(), then: Joi.required() }),
  SMS_CODES_PER_DAY: count,
  ALERT_ALLOWANCE: count,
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
    tileUrl: Joi.string().pattern(/^https:/),
  });

export const appSettingsFile = (projectId) => `settings.${projectId}.json`;

function problemsIn(file, parse, schema) {
  if (!existsSync(fromRoot(file))) return [`${file} is missing`];
  try {
    const { error } = schema.validate(parse(readFileSync(fromRoot(file), 'utf8')), {
      abortEarly: false,
    });
    return error?.details.map(({ message }) => `${file}: ${message}`) ?? [];
  } catch (error) {
    return [`${file}: ${error.message}`];
  }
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
  ...problemsIn(appSettingsFile(projectId), JSON.parse, appSchema(projectId)),
  ...problemsIn(`functions/.env.${projectId}`, parseEnv, serverSchema),
  ...SECRET_NAMES.filter((name) => !isSecretSet(projectId, name)).map(
    (name) =>
      `The secret ${name} was not found. After \`firebase login\`, run: firebase functions:secrets:set ${name} --project ${projectId}`,
  ),
];

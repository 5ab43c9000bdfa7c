import Joi from 'joi';
import { parseEmail } from '../directory/contact.js';
import { idField } from '../schema.js';
import { t } from '../words.js';

const IMAP_PORT = 993;

const serverSchema = Joi.object({
  host: Joi.string().hostname().required(),
  port: Joi.number().port().min(1).default(IMAP_PORT),
});

/** Reads `imap.example.com`, also with a port or as an `imaps://` address, as `{ host, port }`. */
export function parseServer(text) {
  const [, host, port] = /^(?:\w+:\/\/)?([^\s:/]+?)\.?(?:\s*:\s*(\d+))?\/?$/.exec(text) ?? [];
  const { value, error } = serverSchema.validate({ host: host?.toLowerCase(), port });
  if (error) throw new Error(t('Enter a server name like imap.company.com.'));
  return value;
}

function cleanServer(text) {
  const { host, port } = parseServer(text);
  return port === IMAP_PORT ? host : `${host}:${port}`;
}

function cleanAddress(text) {
  const address = parseEmail(text);
  if (!address) throw new Error(t('Enter an address like name@company.com.'));
  return address;
}

export const linkMailboxSchema = Joi.object({
  imapHost: Joi.string().trim().max(300).custom(cleanServer).required().label('IMAP server'),
  address: Joi.string().max(320).custom(cleanAddress).required().label('Email address'),
  login: Joi.string()
    .trim()
    .max(320)
    .pattern(/^\P{Cc}+$/u)
    .allow('')
    .label('User name'),
  password: Joi.string()
    .trim()
    .max(500)
    .pattern(/^\P{Cc}+$/u)
    .required()
    .label('App password'),
});

export const dismissMailSchema = Joi.object({
  itemId: idField.required(),
  isOn: Joi.boolean().required(),
});

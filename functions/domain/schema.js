import Joi from 'joi';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';
import { inPlainWords, VALIDATION_OPTIONS } from './validationOptions.js';

/** A document id. It can hold no slash, so it cannot reach outside its collection. */
export const idField = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,199}$/);

/** The id that the app gives a new record, which makes creating it safe to repeat. */
export const clientIdField = Joi.string().pattern(/^[0-9a-f-]{36}$/);

// Joiners stay inside a name, where some scripts need them.
const NOTHING_TO_SEE = /^[\s\p{C}\p{M}\u115f\u1160\u2800\u3164\uffa0]+$|[\u200b\u2060]/gu;

export const nameField = Joi.string()
  .replace(NOTHING_TO_SEE, '')
  .replace(/\s+/g, ' ')
  .replace(/^ | $/g, '')
  .max(LIMITS.nameLength);

export const textField = Joi.string().trim().max(LIMITS.textLength);

export const noInput = Joi.object({});

/** Returns the cleaned value, or throws a Refusal that names the first bad field. */
export function validate(schema, input, context = {}) {
  const { value, error } = inPlainWords(schema).validate(input, { ...VALIDATION_OPTIONS, context });
  if (!error) return value;

  const [{ message, path }] = error.details;
  throw new Refusal(message, { code: 'invalid-argument', field: path.join('.') || null });
}

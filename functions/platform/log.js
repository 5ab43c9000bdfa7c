import * as logger from 'firebase-functions/logger';
import { SettingError } from './settings.js';

const STACK_FRAME = /^ {4}at .*:\d+:\d+\)?$/gm;
const PLAIN_CODE = /^[\w/-]{1,60}$/;

// A message can quote an address, a login or what someone wrote, so only a setting's is kept.
const describe = (error) => ({
  name: error.name,
  codes: [error.code, error.responseCode, error.cause?.code].filter((code) =>
    PLAIN_CODE.test(code ?? ''),
  ),
  frames: error.stack?.replace(error.message, '').match(STACK_FRAME) ?? [],
  ...(error instanceof SettingError && { message: error.message }),
});

const logAt =
  (level) =>
  (summary, { error, ...context }) =>
    logger[level](summary, { ...context, ...(error && { error: describe(error) }) });

/** `(summary, { error, ...context })`. The context holds ids and counts, and never anyone's text. */
export const logFailure = logAt('error');

/** The same, for a failure that is not the operator's to fix. */
export const logWarning = logAt('warn');

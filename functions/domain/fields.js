import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { parseAmount } from './money.js';

export const dateField = Joi.string()
  .pattern(/^2\d{3}-\d\d-\d\d$/)
  .custom((date, helpers) =>
    isValid(parseISO(date)) ? date : helpers.error('string.pattern.base'),
  );

/** A month is named by its first day. */
export const monthField = dateField.pattern(/-01$/).label('Month');

export const clockField = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A form gives text in the locale of its context, and the server is given the number. */
export const amountField = Joi.any()
  .empty('')
  .custom((value, { prefs }) =>
    parseAmount(String(value), typeof value === 'string' ? prefs.context?.locale : 'en'),
  )
  .label('Amount');

export const keyOf = (labels) => Joi.valid(...Object.keys(labels));

export const fileFormatField = Joi.valid('csv', 'xlsx');

export const currencyField = Joi.string()
  .trim()
  .uppercase()
  .pattern(/^[A-Z]{3}$/)
  .message('A currency is three letters, such as USD.')
  .label('Currency');

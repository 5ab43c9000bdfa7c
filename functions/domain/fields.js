import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';
import { isCurrency } from './currencies.js';
import { INVITE_CODE_LENGTH, INVITE_CODE_PATTERN } from './inviteCode.js';
import { parseAmount, parseNumber } from './money.js';
import { advice } from './validationOptions.js';
import { msg, say, t } from './words.js';

const dateMatching = (pattern) =>
  Joi.string()
    .pattern(pattern)
    .custom((date, helpers) =>
      isValid(parseISO(date)) ? date : helpers.error('string.pattern.base'),
    );

export const dateField = dateMatching(/^2\d{3}-\d\d-\d\d$/);

/** One that may lie in the last century, such as the day on which someone was hired. */
export const distantDateField = dateMatching(/^(19|20)\d\d-\d\d-\d\d$/);

/** A month is named by its first day. */
export const monthField = dateField.pattern(/-01$/).label('Month');

export const clockField = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/);

export const minutesField = Joi.number()
  .integer()
  .min(0)
  .max(240)
  .empty('')
  .messages({ '*': advice(msg('Give whole minutes, from 0 to 240.')) });

export const timeField = Joi.number().min(0).max(Date.UTC(3000, 0));

const NO_CURRENCY = msg('That is no currency’s code. Use one such as USD or EUR.');

const capitals = Joi.string().trim().uppercase().label('Currency');

/** For a currency that nobody typed. A company's own may have been withdrawn since it was chosen. */
export const currencyCodeField = capitals.pattern(/^[A-Z]{3}$/);

export const currencyField = capitals.custom((code, { message }) =>
  isCurrency(code) ? code : message(say(NO_CURRENCY)),
);

/** A date that has come, by the `today` of the form's context. The server checks that itself. */
export const pastDateField = dateField.custom((date, { prefs, message }) =>
  date > prefs.context?.today ? message(t('That date is still to come.')) : date,
);

/**
 * A form gives text in the locale of its context, and the server is given the number. Its currency is
 * the nearest field of that name.
 */
export const amountField = Joi.any()
  .empty('')
  .custom((value, { prefs, state }) => {
    const locale = typeof value === 'string' ? prefs.context?.locale : 'en';
    const typed = state.ancestors.find((parent) => 'currency' in parent)?.currency;
    const { value: currency, error } = currencyCodeField.validate(typed);
    return parseAmount(String(value), locale, error ? undefined : currency);
  })
  .label('Amount');

/** Any number, such as 2.5 days or -18 degrees, typed as an amount is. */
export const numberField = Joi.any()
  .empty('')
  .custom((value, { prefs }) =>
    parseNumber(String(value), typeof value === 'string' ? prefs.context?.locale : 'en'),
  );

export const numberBetween = (least, most) =>
  numberField.custom((number, { error }) => {
    if (number < least) return error('number.min', { limit: least });
    return number > most ? error('number.max', { limit: most }) : number;
  });

/** For a form that shows something as soon as a value is whole. */
export const isFilledIn = (field, value) => !field.required().validate(value).error;

export const keyOf = (labels) => Joi.valid(...Object.keys(labels));

export const fileFormatField = Joi.valid('csv', 'xlsx');

export const countryField = Joi.string()
  .uppercase()
  .pattern(/^[A-Z]{2}$/)
  .label('Country');

export const timeZoneField = Joi.string()
  .custom((timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)
  .label('Time zone');

export const regionFields = {
  country: countryField.required(),
  currency: currencyField.required(),
  timeZone: timeZoneField.required(),
};

/** It also takes the whole link or text in which a code was shared. */
export const inviteCodeField = Joi.string()
  .replace(/^.*[?&](?:code|invite)=(\w+).*$/is, '$1')
  .replace(/[\s-]/g, '')
  .uppercase()
  .pattern(INVITE_CODE_PATTERN)
  .message(
    advice(
      msg('An invite code has {count} letters and digits, with no 0, O, 1 or I.', {
        count: INVITE_CODE_LENGTH,
      }),
    ),
  )
  .label('Invite code');

import Joi from 'joi';
import { dayOfMonth } from '../calendar.js';
import { dateField, fileFormatField, keyOf } from '../fields.js';
import { LIMITS } from '../limits.js';
import { idField, textField } from '../schema.js';
import { t } from '../words.js';
import { PAY_CYCLES } from './periods.js';

function checkFirstDay(since, { state, message }) {
  const [{ cycle }, day] = [state.ancestors[0], dayOfMonth(since)];
  if (cycle === 'halfMonthly' && day !== 1 && day !== 16)
    return message(t('A half-monthly period starts on the 1st or the 16th.'));
  return cycle === 'monthly' && day > 28
    ? message(t('A monthly period starts on a day that every month has.'))
    : since;
}

export const payCycleSchema = Joi.object({
  cycle: keyOf(PAY_CYCLES).allow(null).required(),
  since: dateField.custom(checkFirstDay).required().label('First day'),
});

/** A period is named by any of its dates. */
export const periodSchema = Joi.object({ date: dateField.required() });

/** `digests` are, by member, those of the figures that the signer saw. Null takes a signature back. */
export const signOffSchema = periodSchema.keys({
  digests: Joi.object()
    .pattern(idField, Joi.string().max(100).allow(null))
    .max(LIMITS.companyMembers)
    .required(),
});

export const reasonSchema = Joi.object({
  reason: textField.max(LIMITS.remarkLength).required().label('Reason'),
});

export const reopenSchema = periodSchema.concat(reasonSchema);

export const exportPeriodSchema = periodSchema.keys({
  format: fileFormatField.required(),
  rows: Joi.valid('days', 'people').default('days'),
  workplaceId: idField.allow(null).default(null),
});

import Joi from 'joi';
import { addDays } from '../calendar.js';
import {
  amountField,
  clockField,
  currencyCodeField,
  dateField,
  fileFormatField,
  keyOf,
  monthField,
  pastDateField,
  timeField,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { endsBeforeItStarts } from '../spans.js';
import { advice } from '../validationOptions.js';
import { msg, t } from '../words.js';
import { EXPENSE_CATEGORIES, LEAVE_TYPES, REQUEST_KINDS } from './kinds.js';

function checkEnd(endDate, helpers) {
  const span = { ...helpers.state.ancestors[0], endDate };
  if (dateField.required().validate(span.startDate).error) return endDate;
  if (endsBeforeItStarts(span)) throw new Error(t('It cannot end before it starts.'));
  if (endDate >= addDays(span.startDate, LIMITS.absenceDays))
    throw new Error(t('One request can cover at most {most} days.', { most: LIMITS.absenceDays }));
  return endDate;
}

const half = Joi.valid('am', 'pm').required();
const optionalText = textField.allow('').default('');
const dates = {
  startDate: dateField.required().label('First day'),
  endDate: dateField.custom(checkEnd).required().label('Last day'),
};

export const spanSchema = Joi.object(dates).unknown();

const punchKind = Joi.valid('in', 'out');
const shortening = {
  absenceId: idField.required(),
  startHalf: half,
  endHalf: half,
  ...dates,
  reason: optionalText.label('Reason'),
};

const FIELDS = {
  leave: {
    leaveType: keyOf(LEAVE_TYPES).required(),
    deputyId: idField.allow(null).default(null),
    startHalf: half,
    endHalf: half,
    ...dates,
    reason: optionalText.label('Reason'),
  },
  expense: {
    category: keyOf(EXPENSE_CATEGORIES).required(),
    date: pastDateField.required().label('Date'),
    note: optionalText.label('Note'),
  },
  correction: {
    date: pastDateField.required().label('Date'),
    struck: Joi.object({
      kind: punchKind.required(),
      at: timeField.required(),
      clock: clockField.required(),
    })
      .allow(null)
      .default(null),
    punchKind: punchKind
      .required()
      .when('struck', { not: null, then: Joi.valid(null) })
      .messages({ 'any.only': advice(msg('Choose clock-in or clock-out.')) }),
    clock: Joi.when('punchKind', {
      is: null,
      then: Joi.any().empty(Joi.any()).default(''),
      otherwise: clockField.required(),
    }).label('Time'),
    reason: textField.required().label('Reason'),
  },
  trip: {
    destination: nameField.required().label('Destination'),
    ...dates,
    purpose: textField.required().label('Purpose'),
  },
  shorterLeave: shortening,
  shorterTrip: shortening,
};

export const requestFormSchema = Joi.object({
  imageUrls: mediaUrlsField(LIMITS.recordPhotos).default([]).label('Photos'),
  kind: keyOf(REQUEST_KINDS).required(),
  fields: Joi.when('kind', {
    switch: Object.entries(FIELDS).map(([is, keys]) => ({ is, then: Joi.object(keys).required() })),
  }),
  currency: currencyCodeField,
  amount: Joi.when('kind', {
    switch: [
      { is: 'expense', then: amountField.required() },
      { is: 'trip', then: amountField.allow(null).default(null) },
    ],
    otherwise: Joi.valid(null).empty('').default(null),
  }),
});

export const submitRequestSchema = requestFormSchema.keys({
  requestId: clientIdField.required(),
  writeId: clientIdField.required(),
});

export const decisionFormSchema = Joi.object({
  comment: optionalText.max(LIMITS.remarkLength).label('Comment'),
});

const requestIdSchema = Joi.object({ requestId: idField.required() });

export const moveRequestSchema = decisionFormSchema.concat(requestIdSchema).keys({
  status: Joi.valid('approved', 'rejected', 'withdrawn', 'cancelled').required(),
});

export const exportRequestsSchema = Joi.object({
  month: monthField.required(),
  format: fileFormatField.required(),
});

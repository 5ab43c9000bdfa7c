import Joi from 'joi';
import { correctionFields } from '../attendance/schemas.js';
import { addDays } from '../calendar.js';
import {
  amountField,
  currencyCodeField,
  currencyField,
  dateField,
  fileFormatField,
  keyOf,
  monthField,
  pastDateField,
} from '../fields.js';
import { answersFieldOf } from '../forms/schemas.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { endsBeforeItStarts } from '../spans.js';
import { t } from '../words.js';
import { EXPENSE_CATEGORIES } from './expenses.js';
import { REQUEST_KINDS } from './kinds.js';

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

const shortening = {
  absenceId: idField.required(),
  startHalf: half,
  endHalf: half,
  ...dates,
  reason: optionalText.label('Reason'),
};

const claimLineSchema = Joi.object({
  amount: amountField.required(),
  date: pastDateField.required().label('Date'),
  category: keyOf(EXPENSE_CATEGORIES).required(),
  note: optionalText.label('Note'),
  foreign: Joi.object({ amount: amountField.required(), currency: currencyField.required() })
    .allow(null)
    .default(null),
  mileage: Joi.object({ routeId: idField.required() }).unknown().allow(null).default(null),
});

const isSameRoute = (a, b) => Boolean(a.mileage) && a.mileage.routeId === b.mileage?.routeId;

const FIELDS = {
  leave: {
    leaveType: idField.required().label('Type'),
    deputyId: idField.allow(null).default(null),
    startHalf: half,
    endHalf: half,
    ...dates,
    reason: optionalText.label('Reason'),
  },
  expense: {
    lines: Joi.array()
      .items(claimLineSchema)
      .min(1)
      .max(LIMITS.claimLines)
      .unique(isSameRoute)
      .required()
      .label('Lines'),
    tripId: idField.allow(null).default(null),
  },
  correction: correctionFields,
  trip: {
    destination: nameField.required().label('Destination'),
    ...dates,
    purpose: textField.required().label('Purpose'),
  },
  form: {
    formId: idField.required(),
    version: Joi.number().integer().min(1).required(),
    answers: Joi.object().required(),
  },
  shorterLeave: shortening,
  shorterTrip: shortening,
};

export const requestFormSchema = Joi.object({
  mediaUrls: mediaUrlsField(LIMITS.claimLines).label('Receipts'),
  kind: keyOf(REQUEST_KINDS).required(),
  fields: Joi.when('kind', {
    switch: Object.entries(FIELDS).map(([is, keys]) => ({ is, then: Joi.object(keys).required() })),
  }),
  currency: currencyCodeField,
  amount: Joi.when('kind', {
    is: 'trip',
    then: amountField.allow(null).default(null),
    otherwise: Joi.valid(null).empty('').default(null),
  }),
});

export const answersSchemaOf = (questions) =>
  Joi.object({ currency: currencyCodeField, answers: answersFieldOf(questions) });

export const submitRequestSchema = requestFormSchema.keys({
  requestId: clientIdField.required(),
  writeId: clientIdField.required(),
});

export const decisionFormSchema = Joi.object({
  comment: optionalText.max(LIMITS.remarkLength).label('Comment'),
});

export const requestIdSchema = Joi.object({ requestId: idField.required() });

// The `clientId` of the request as the approver saw it, which sending it again changes.
const seenRequestSchema = requestIdSchema.keys({ seenId: idField });

export const moveRequestSchema = decisionFormSchema.concat(seenRequestSchema).keys({
  status: Joi.valid('approved', 'rejected', 'returned', 'withdrawn', 'cancelled').required(),
});

export const passOnSchema = decisionFormSchema
  .concat(requestIdSchema)
  .keys({ toId: idField.required() });

const several = (item) =>
  Joi.array().items(item).min(1).max(LIMITS.decidedAtOnce).unique().label('Requests');

export const approveManySchema = Joi.object({ requests: several(seenRequestSchema).required() });

export const markPaidSchema = Joi.object({
  requestIds: several(idField).required(),
  isPaid: Joi.boolean().required(),
});

export const exportToPaySchema = Joi.object({
  requestIds: several(idField),
  format: fileFormatField.required(),
});

export const exportRequestsSchema = Joi.object({
  month: monthField.required(),
  format: fileFormatField.required(),
});

export const exportFormSchema = exportRequestsSchema.keys({ formId: idField.required() });

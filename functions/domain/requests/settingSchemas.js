import Joi from 'joi';
import { amountField, currencyCodeField, keyOf, numberBetween } from '../fields.js';
import { formFieldsField } from '../forms/schemas.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { t } from '../words.js';
import { DISTANCE_UNITS } from './expenses.js';
import { APPROVERS } from './routes.js';

const orNone = (field) => field.allow(null).default(null);

const NONE = Joi.any().empty(Joi.any()).default(null);

const daysField = numberBetween(0, LIMITS.absenceDays).label('Days');

export const balanceField = numberBetween(-LIMITS.absenceDays, LIMITS.absenceDays).label('Days');

const stepSchema = Joi.object({
  who: keyOf(APPROVERS).required(),
  memberId: Joi.when('who', {
    is: 'person',
    then: idField.empty(null).required(),
    otherwise: NONE,
  }).label('field|Person'),
  aboveAmount: orNone(amountField),
  aboveDays: orNone(daysField),
});

export const saveRouteSchema = Joi.object({
  key: idField.required(),
  currency: currencyCodeField,
  steps: Joi.array().items(stepSchema).min(1).max(LIMITS.routeSteps).required().label('Steps'),
  copiedIds: Joi.array()
    .items(idField)
    .max(LIMITS.copiedPeople)
    .unique()
    .default([])
    .label('Copies'),
});

export const saveExpenseRulesSchema = Joi.object({
  receiptAbove: orNone(numberBetween(0, LIMITS.amount)).label('Amount'),
  mileageRate: orNone(numberBetween(0.001, LIMITS.amount)).label('Amount'),
  distanceUnit: keyOf(DISTANCE_UNITS).required(),
});

export const saveLeaveTypeSchema = Joi.object({
  leaveType: idField.required(),
  name: nameField.label('thing|Name'),
  isOn: Joi.boolean().default(true),
  isPaid: Joi.boolean().default(true),
  countsAtOnce: Joi.boolean().default(false),
  mayGoBelowZero: Joi.boolean().default(false),
  keepsBalance: Joi.boolean().default(true),
  allowance: Joi.when('keepsBalance', { is: true, then: orNone(daysField), otherwise: NONE }),
  carryOver: daysField.default(0),
  // The last day of a month.
  lapsesOn: orNone(Joi.string().pattern(/^(0[1-9]|1[0-2])-(29|30|31)$/)),
});

export const adjustBalanceSchema = Joi.object({
  adjustmentId: clientIdField.required(),
  memberId: idField.required(),
  leaveType: idField.required(),
  year: Joi.number().integer().min(2000).max(2999).required(),
  days: balanceField
    .custom(
      (days, { message }) => days || message(t('Enter days to add, or with a minus to take.')),
    )
    .required(),
  reason: textField.max(LIMITS.titleLength).required().label('Reason'),
});

export const saveFormSchema = Joi.object({
  formId: idField.required(),
  name: nameField.required().label('thing|Name'),
  questions: formFieldsField,
});

export const switchFormSchema = Joi.object({
  formId: idField.required(),
  isOn: Joi.boolean().required(),
});

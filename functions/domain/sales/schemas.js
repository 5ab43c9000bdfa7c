import Joi from 'joi';
import { latitude, longitude } from '../attendance/schemas.js';
import { parseEmail, parsePhoneWithExtension } from '../directory/contact.js';
import {
  amountField,
  currencyCodeField,
  currencyField,
  dateField,
  keyOf,
  numberBetween,
  numberField,
  pastDateField,
  timeField,
} from '../fields.js';
import { signatureField } from '../forms/schemas.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { t } from '../words.js';
import { ORDER_STATUSES, SALES_KINDS } from './kinds.js';

function toPhone(text, { prefs }) {
  const phone = parsePhoneWithExtension(text, prefs.context.country);
  if (!phone) throw new Error(t('Check the number. One from abroad needs its country code.'));
  return phone;
}

function toEmail(text) {
  const email = parseEmail(text);
  if (!email) throw new Error(t('Enter an email address like name@company.com.'));
  return email;
}

const longName = nameField.max(LIMITS.titleLength);
const partyField = Joi.valid('leads', 'customers').required();
const whoseField = Joi.valid('mine', 'team', 'everyone').required();

const personSchema = Joi.object({
  name: nameField.required().label('Name'),
  phone: Joi.string().trim().allow('').custom(toPhone),
  email: Joi.string().trim().allow('').custom(toEmail),
});

const partySchema = personSchema.keys({
  company: nameField.allow('').label('Company'),
  note: textField.allow('').label('Note'),
});

export const leadSchema = partySchema.keys({
  source: nameField.allow('').label('Source'),
  currency: currencyCodeField,
  amount: amountField.default(null),
});

export const customerSchema = partySchema.keys({
  address: longName.allow('').label('Address'),
  contacts: Joi.array().items(personSchema.keys({ title: nameField.allow('').label('Job title') })),
});

export const nextStepSchema = Joi.object({
  nextStep: longName.required().label('Next step'),
  nextDate: dateField.required().label('Date'),
});

export const lostSchema = Joi.object({ lostReason: longName.allow('').label('Reason') });

// A price may be 0, a discount or a part of a cent, which no amount may.
const priceField = Joi.any().when('.', {
  is: Joi.string().pattern(/\p{L}|\p{Sc}/u),
  then: amountField,
  otherwise: numberField,
});

const lineSchema = Joi.object({
  item: longName.required().label('Item'),
  quantity: numberBetween(0.001, 1e9).required().label('Quantity'),
  price: priceField.required().label('Price'),
});

export const pricedLinesSchema = Joi.object({
  lines: Joi.array().items(lineSchema),
  currency: currencyField.required(),
});

export const orderSchema = pricedLinesSchema.keys({
  customer: Joi.object({ id: idField, name: Joi.string() })
    .empty(null)
    .required()
    .label('Customer'),
  title: longName.allow('').label('Description'),
  date: dateField.required().label('Date'),
  amount: Joi.when('lines', { is: Joi.array().length(0), then: amountField.required() }).label(
    'Amount',
  ),
  status: keyOf(ORDER_STATUSES).required(),
  closedOn: Joi.when('status', { is: 'draft', otherwise: pastDateField.required() }).label(
    'Closing date',
  ),
});

export const activityTextSchema = Joi.object({
  kind: Joi.string(),
  text: textField
    .required()
    .when('kind', { not: 'note', then: Joi.allow('') })
    .label('Note'),
});

export const visitSchema = Joi.object({
  text: textField.allow('').required().label('Note'),
  mediaUrls: mediaUrlsField(LIMITS.recordPhotos).default([]).label('Photos'),
  signature: signatureField.empty('').allow(null).default(null),
});

const positionField = Joi.object({
  lat: latitude.required(),
  lng: longitude.required(),
  accuracyM: Joi.number().min(0).required(),
})
  .allow(null)
  .default(null);

export const addActivitySchema = visitSchema.keys({
  activityId: clientIdField.required(),
  writeId: clientIdField.required(),
  collection: partyField,
  recordId: idField.required(),
  kind: Joi.valid('note', 'call', 'visit', 'step').required(),
  at: timeField.required(),
  leftAt: timeField.allow(null).default(null),
  arrival: positionField,
  departure: positionField,
});

export const activityIdSchema = Joi.object({ activityId: idField.required() });

export const editActivitySchema = activityIdSchema.keys({
  text: textField.allow('').required().label('Note'),
});

export const convertLeadSchema = Joi.object({ leadId: idField.required() });

export const recordSchema = Joi.object({
  collection: keyOf(SALES_KINDS).required(),
  id: idField.required(),
});

export const partiesSchema = Joi.object({ collection: partyField });

export const mergeSchema = partiesSchema.keys({
  id: idField.required(),
  intoId: idField.invalid(Joi.ref('id')).required(),
});

export const passOnSchema = partiesSchema.keys({
  id: idField.required(),
  toId: idField.required(),
});

const sharedIdsField = Joi.array().items(idField).unique().required();

export const shareSchema = Joi.object({
  id: idField.required(),
  sharedIds: sharedIdsField.max(LIMITS.sharedPeople).label('Shared with'),
  seen: Joi.object({ sharedIds: sharedIdsField }).required(),
});

export const figureDatesSchema = Joi.object({
  startDate: dateField.required().label('First day'),
  endDate: dateField.required().label('Last day'),
  quietDate: dateField.required(),
});

export const figuresSchema = figureDatesSchema.keys({ whose: whoseField });

export const exportSalesSchema = Joi.object({
  collection: keyOf(SALES_KINDS).required(),
  whose: whoseField,
  filter: nameField.allow(null).required(),
  search: longName.allow('').required().label('The search'),
});

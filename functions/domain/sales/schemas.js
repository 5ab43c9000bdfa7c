import Joi from 'joi';
import { parsePhone } from '../directory/contact.js';
import { amountField, currencyField, keyOf, pastDateField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { idField, nameField, textField } from '../schema.js';
import { t } from '../words.js';
import { ORDER_STATUSES, SALES_KINDS } from './kinds.js';

function toE164(text, { prefs }) {
  const phone = parsePhone(text, prefs.context.country);
  if (!phone) throw new Error(t('Check the number. One from abroad needs its country code.'));
  return phone;
}

const longName = nameField.max(LIMITS.titleLength);

export const leadSchema = Joi.object({
  name: nameField.required().label('Name'),
  company: nameField.allow('').label('Company'),
  phone: Joi.string().trim().allow('').custom(toE164),
  note: textField.allow('').label('Note'),
});

export const customerSchema = leadSchema.keys({ address: longName.allow('').label('Address') });

export const orderSchema = Joi.object({
  customer: Joi.object({ id: idField, name: Joi.string() })
    .empty(null)
    .required()
    .label('Customer'),
  title: longName.allow('').label('Description'),
  amount: amountField.required(),
  currency: currencyField.required(),
  status: keyOf(ORDER_STATUSES).required(),
  closedOn: Joi.when('status', { is: 'draft', otherwise: pastDateField.required() }).label(
    'Closing date',
  ),
});

export const convertLeadSchema = Joi.object({ leadId: idField.required() });

export const exportSalesSchema = Joi.object({
  collection: keyOf(SALES_KINDS).required(),
  whose: Joi.valid('mine', 'team', 'everyone').required(),
  filter: nameField.allow(null).required(),
  search: longName.allow('').required().label('The search'),
});

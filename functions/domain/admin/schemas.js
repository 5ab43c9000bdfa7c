import Joi from 'joi';
import { audienceField } from '../directory/audienceField.js';
import { parseEmail, parsePhone } from '../directory/contact.js';
import { DUTIES } from '../duties.js';
import {
  distantDateField,
  fileFormatField,
  inviteCodeField,
  keyOf,
  regionFields,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { MOST_DEPARTMENTS, PATH_SEPARATOR } from '../directory/departments.js';
import { Refusal } from '../refusal.js';
import { ROLES } from '../roles.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { HANDOVER_KINDS } from '../recordKinds.js';
import { advice } from '../validationOptions.js';
import { LANGUAGES, msg, t } from '../words.js';

const MOST_MOVED_AT_ONCE = 500;

const idOrNone = idField.allow(null);
const typedContact = Joi.string().trim().max(320).allow('').default('');

export const companySchema = Joi.object({
  name: nameField.required().label('Company name'),
  ...regionFields,
});

export const companyCodeSchema = Joi.object({ code: inviteCodeField.required() });

export const departmentIdSchema = Joi.object({ departmentId: idField.required() });

export const departmentSchema = departmentIdSchema.keys({
  name: nameField
    .pattern(PATH_SEPARATOR, { invert: true })
    .message(
      advice(msg('A name cannot hold “>” or “ / ”, which stand between levels in a staff sheet.')),
    )
    .required()
    .label('thing|Name'),
  parentId: idOrNone.default(null),
});

export const departmentPlaceSchema = departmentIdSchema.keys({
  position: Joi.number().integer().min(0).max(MOST_DEPARTMENTS).required(),
});

export const memberIdSchema = Joi.object({ memberId: idField.required() });

export const staffNumberField = nameField.allow('').default('').label('Staff number');

export const startDateField = distantDateField.allow('').default('').label('Start date');

export const memberSchema = memberIdSchema.keys({
  name: nameField.required().label('Name'),
  title: nameField.allow('').default('').label('Job title'),
  staffNumber: staffNumberField,
  email: typedContact.label('Email'),
  phone: typedContact.label('Phone'),
  role: Joi.valid(...ROLES).default('employee'),
  duties: Joi.array().items(keyOf(DUTIES)).unique().default([]),
  rotaWorkplaceIds: Joi.array().items(idField).unique().max(LIMITS.workplaces).default([]),
  departmentId: idOrNone.default(null),
  workplaceId: idOrNone.default(null),
  managerId: idOrNone.default(null),
  startDate: startDateField,
  language: keyOf(LANGUAGES).allow(null).default(null),
});

const heirField = idOrNone
  .invalid(Joi.ref('memberId'))
  .messages({ 'any.invalid': advice(msg('Choose someone who is staying.')) });

/** Has the id of an heir for any kind of handover. The other kinds go where they do by default. */
export const removalSchema = memberIdSchema.keys(
  Object.fromEntries(Object.keys(HANDOVER_KINDS).map((kind) => [kind, heirField])),
);

export const newMemberSchema = memberSchema.keys({ memberId: clientIdField.required() });

export const moveMembersSchema = Joi.object({
  memberIds: Joi.array().items(idField).min(1).max(MOST_MOVED_AT_ONCE).required().label('People'),
  departmentId: idOrNone,
  workplaceId: idOrNone,
  managerId: idOrNone,
}).xor('departmentId', 'workplaceId', 'managerId');

export const exportStaffSchema = Joi.object({ format: fileFormatField.required() });

const CONTACT_ADVICE = {
  email: (text) => t('“{text}” is not an email address like name@company.com.', { text }),
  phone: (text) =>
    t(
      '“{text}” is not a phone number. Write it in full, with its country code, like +1 201 555 0123.',
      { text },
    ),
};

const CONTACT_PARSERS = { email: parseEmail, phone: parsePhone };

const invalid = (field, message) => new Refusal(message, { code: 'invalid-argument', field });

export function checkHasContact({ email, phone }) {
  if (!email && !phone)
    throw invalid('email', t('An email or a phone number is needed to sign in.'));
}

/** An email or a phone as it is stored. It may be empty. */
export function readContact(kind, text, country) {
  const contact = text && CONTACT_PARSERS[kind](text, country);
  if (contact === null) throw invalid(kind, CONTACT_ADVICE[kind](text));
  return contact;
}

export const approvalSchema = Joi.object({ requiresApproval: Joi.boolean().required() });

/** An app is known by its tile's id, and has its `name` for the audit log. An empty audience is nobody. */
export const appAudienceSchema = Joi.object({
  appId: idField.max(60).required(),
  name: nameField.required(),
  audience: audienceField.min(0).required(),
});

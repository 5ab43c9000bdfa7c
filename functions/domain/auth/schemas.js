import Joi from 'joi';
import { currencyField } from '../fields.js';
import { INVITE_CODE_LENGTH, INVITE_CODE_PATTERN } from '../inviteCode.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { SIGN_IN_CODE } from './signInCode.js';

const countryField = Joi.string()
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

export const inviteCodeField = Joi.string()
  .replace(/[\s-]/g, '')
  .uppercase()
  .pattern(INVITE_CODE_PATTERN)
  .message(`An invite code has ${INVITE_CODE_LENGTH} letters and digits, with no 0, O, 1 or I.`)
  .label('Invite code');

export const requestCodeSchema = Joi.object({
  contact: Joi.string().trim().max(320).required().label('Email or phone'),
  country: countryField.allow(null),
});

export const verifyCodeSchema = requestCodeSchema.keys({
  code: Joi.string()
    .replace(/\D/g, '')
    .length(SIGN_IN_CODE.digits)
    .message(`The code has ${SIGN_IN_CODE.digits} digits.`)
    .required()
    .label('Code'),
});

const personName = nameField.required().label('Your name');

export const createCompanySchema = Joi.object({
  companyId: clientIdField.required(),
  personName,
  companyName: nameField.required().label('Company name'),
  companyCode: inviteCodeField.required(),
  ...regionFields,
});

export const joinCompanySchema = Joi.object({
  personName,
  inviteCode: inviteCodeField.required(),
});

export const invitationSchema = Joi.object({
  companyId: idField.required(),
  memberId: idField.required(),
});

export const noInput = Joi.object({});

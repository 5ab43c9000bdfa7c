import Joi from 'joi';
import { countryField, inviteCodeField, regionFields } from '../fields.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { SIGN_IN_CODE } from './signInCode.js';

export const requestCodeSchema = Joi.object({
  contact: Joi.string().trim().max(320).required().label('Email or phone'),
  country: countryField.allow(null),
});

export const verifyCodeSchema = requestCodeSchema.keys({
  code: Joi.string()
    .replace(/\D/g, '')
    .length(SIGN_IN_CODE.digits)
    .message(advice(msg('The code has {digits} digits.', { digits: SIGN_IN_CODE.digits })))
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

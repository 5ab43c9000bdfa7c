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

/** A phone names its `model`, and a browser gives its `userAgent`. */
export const deviceSchema = Joi.object({
  model: Joi.string().max(80).truncate(),
  userAgent: Joi.string().max(400).truncate(),
});

export const signInSchema = verifyCodeSchema.keys({ device: deviceSchema.default({}) });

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

export const INVITATIONS_AT_ONCE = 50;

export const sendInvitationsSchema = Joi.object({
  memberIds: Joi.array().items(idField).unique().min(1).max(INVITATIONS_AT_ONCE).required(),
});

/** `key` is from the invitation's link, and shows that it reached this contact. */
export const optOutSchema = Joi.object({
  contact: Joi.string().max(320).required(),
  key: Joi.string().max(64).required(),
  isStopped: Joi.boolean().required(),
});

export const joinDecisionSchema = Joi.object({
  uid: idField.required(),
  isApproved: Joi.boolean().required(),
});

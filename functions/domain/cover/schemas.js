import Joi from 'joi';
import { dateField } from '../fields.js';
import { clientIdField, idField } from '../schema.js';

export const coverIdSchema = Joi.object({ coverId: idField.required() });

export const sickCallSchema = Joi.object({
  date: dateField.required(),
  writeId: clientIdField.required(),
});

export const answerOfferSchema = coverIdSchema.keys({ isYes: Joi.boolean().required() });

export const decideCoverSchema = coverIdSchema.keys({
  takerId: idField.required(),
  isApproved: Joi.boolean().required(),
});

export const wishesSchema = Joi.object({
  wantsExtraShifts: Joi.boolean(),
  approvesCover: Joi.boolean(),
}).min(1);

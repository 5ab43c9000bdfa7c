import Joi from 'joi';
import { dateField, keyOf } from '../fields.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { idField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { REPORT_TYPES } from './periods.js';

const hasMedia = Joi.array().min(1);

export const reportFormSchema = Joi.object({
  recipientId: idField
    .empty(null)
    .required()
    .messages({ 'any.required': advice(msg('Choose who gets this report.')) }),
  imageUrls: mediaUrlsField(LIMITS.recordPhotos).label('Photos'),
  voiceUrls: mediaUrlsField(LIMITS.reportClips).label('Voice clips'),
  text: textField
    .label('The report')
    .messages({ 'string.empty': advice(msg('Write something, or add a photo or a voice clip.')) })
    .when('imageUrls', { is: hasMedia, then: Joi.allow('') })
    .when('voiceUrls', { is: hasMedia, then: Joi.allow('') }),
});

export const markReportReadSchema = Joi.object({
  reportId: idField.required(),
  revision: Joi.number().integer().required(),
});

export const periodSchema = Joi.object({
  type: keyOf(REPORT_TYPES).required(),
  periodStart: dateField.required(),
});

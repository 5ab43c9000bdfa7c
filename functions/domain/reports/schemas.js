import Joi from 'joi';
import { audienceField } from '../directory/audienceField.js';
import {
  clockField,
  currencyCodeField,
  dateField,
  fileFormatField,
  keyOf,
  monthField,
} from '../fields.js';
import { answerFieldOf, answersFieldOf, formFieldsField } from '../forms/schemas.js';
import { LIMITS } from '../limits.js';
import { textOrMediaFields } from '../media/schemas.js';
import { remembered } from '../remembered.js';
import { repeatField } from '../repeatField.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { REPORT_TYPES } from './periods.js';

const readersField = Joi.array()
  .items(idField)
  .unique()
  .max(LIMITS.copiedPeople)
  .default([])
  .label('Copies');

const plainSchema = Joi.object({
  copiedIds: readersField,
  recipientId: idField
    .empty(null)
    .required()
    .messages({ 'any.required': advice(msg('Choose who gets this report.')) }),
  ...textOrMediaFields(textField.label('The report')),
});

/** With a template's `form`, its questions take the place of the text that is otherwise needed. */
export const reportSchemaOf = (form) =>
  form
    ? plainSchema.keys({
        text: textField.allow(''),
        currency: currencyCodeField,
        answers: answersFieldOf(form.questions),
      })
    : plainSchema;

const ruleFor = remembered((question) => answerFieldOf(JSON.parse(question)));

/** A report is written by its author's device, and the rules cannot look into its answers. So readers do. */
export const soundAnswersOf = ({ form, answers }) =>
  Object.fromEntries(
    (form?.questions ?? []).map((question) => {
      const { value, error } = ruleFor(JSON.stringify(question)).validate(answers[question.id]);
      return [question.id, error ? null : value];
    }),
  );

export const saveTemplateSchema = Joi.object({
  templateId: clientIdField.required(),
  name: nameField.required().label('thing|Name'),
  audience: audienceField.required(),
  repeat: repeatField.required(),
  dueTime: clockField.empty('').allow(null).default(null).label('Time'),
  readerIds: readersField,
  questions: formFieldsField,
  isOn: Joi.boolean().default(true),
});

export const cheerReportSchema = Joi.object({
  reportId: idField.required(),
  isOn: Joi.boolean().required(),
});

export const exportReportsSchema = Joi.object({
  month: monthField.required(),
  format: fileFormatField.required(),
});

export const markReportReadSchema = Joi.object({
  reportId: idField.required(),
  revision: Joi.number().integer().required(),
});

export const periodSchema = Joi.object({
  type: keyOf(REPORT_TYPES).required(),
  periodStart: dateField.required(),
});

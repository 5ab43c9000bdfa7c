import Joi from 'joi';
import { audienceField } from '../directory/audienceField.js';
import { clockField, dateField, fileFormatField, keyOf, monthField, timeField } from '../fields.js';
import { answerFieldOf, formFieldsOf } from '../forms/schemas.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { repeatField } from '../repeatField.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { POINT_KINDS } from './checklist.js';
import { MOST_ASSIGNEES, PRIORITIES, TASK_MODES, TASK_STATUSES } from './task.js';

const details = Joi.object({
  title: nameField.max(LIMITS.titleLength).required().label('Title'),
  description: textField.allow('').required().label('Description'),
  priority: keyOf(PRIORITIES).required(),
  mode: keyOf(TASK_MODES).default('each'),
  checklist: formFieldsOf(POINT_KINDS).default([]),
  mediaUrls: mediaUrlsField(LIMITS.recordPhotos).label('Attachments'),
});

const assigneeIds = Joi.array()
  .items(idField)
  .unique()
  .min(1)
  .message(advice(msg('Choose at least one assignee.')))
  .max(MOST_ASSIGNEES)
  .required()
  .label('Assignees');

const dueTime = clockField.required().label('Due time');
const writeId = clientIdField.required();
const ifRepeating = (then, otherwise = Joi.any().strip()) =>
  Joi.when('repeats', { is: true, then, otherwise });

export const taskFormSchema = details.keys({
  repeats: Joi.boolean().required(),
  repeat: ifRepeating(repeatField),
  audience: ifRepeating(audienceField),
  repeatTime: ifRepeating(dueTime),
  assigneeIds: ifRepeating(Joi.any().strip(), assigneeIds),
  dueDate: dateField.required().label('Date'),
  dueTime,
});

export const taskIdSchema = Joi.object({ taskId: idField.required() });

const change = taskIdSchema.keys({ writeId });

export const saveTaskSchema = details.concat(change).keys({
  assigneeIds,
  dueAt: timeField.required(),
});

/** With `assigneeId`, the creator sends that person's part back. */
export const setTaskStatusSchema = change.keys({
  status: keyOf(TASK_STATUSES).required(),
  assigneeId: idField,
});

export const pointSchemaOf = (point) =>
  Joi.object({
    value: answerFieldOf({ ...point, isRequired: false }),
    problem: textField.max(LIMITS.remarkLength).allow('').default('').label('Problem'),
  });

export const answerPointSchema = change.keys({
  pointId: idField.required(),
  answer: Joi.object().required(),
});

const seriesId = clientIdField.required();

export const saveSeriesSchema = details.keys({
  seriesId,
  writeId,
  audience: audienceField.required(),
  repeat: repeatField.required(),
  startDate: dateField.required(),
  dueTime,
  isOn: Joi.boolean().default(true),
});

export const seriesWeekSchema = Joi.object({ seriesId, startDate: dateField.required() });

export const exportSeriesSchema = Joi.object({
  seriesId,
  month: monthField.required(),
  format: fileFormatField.required(),
});

export const todoSchema = Joi.object({
  text: textField.max(LIMITS.remarkLength).required().label('To-do'),
});

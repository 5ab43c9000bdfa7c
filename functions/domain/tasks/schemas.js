import Joi from 'joi';
import { clockField, dateField, keyOf } from '../fields.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { MOST_ASSIGNEES, PRIORITIES, TASK_STATUSES } from './task.js';

const LATEST_TIME = Date.UTC(3000, 0);

const details = Joi.object({
  title: nameField.max(LIMITS.titleLength).required().label('Title'),
  description: textField.allow('').required().label('Description'),
  assigneeIds: Joi.array()
    .items(idField)
    .unique()
    .min(1)
    .message(advice(msg('Choose at least one assignee.')))
    .max(MOST_ASSIGNEES)
    .required()
    .label('Assignees'),
  priority: keyOf(PRIORITIES).required(),
});

const change = { taskId: clientIdField.required(), writeId: clientIdField.required() };

export const taskFormSchema = details.keys({
  dueDate: dateField.required().label('Due date'),
  dueTime: clockField.required().label('Due time'),
});

export const saveTaskSchema = details.keys({
  ...change,
  dueAt: Joi.number().min(0).max(LATEST_TIME).required(),
});

export const setTaskStatusSchema = Joi.object({
  ...change,
  status: keyOf(TASK_STATUSES).required(),
});

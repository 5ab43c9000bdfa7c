import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { idField, nameField, textField } from '../schema.js';

export const announcementFormSchema = Joi.object({
  title: nameField.max(LIMITS.titleLength).required().label('Title'),
  body: textField.required().label('Text'),
});

export const announcementIdSchema = Joi.object({ announcementId: idField.required() });

import Joi from 'joi';
import { textOrMediaFields } from '../media/schemas.js';
import { textField } from '../schema.js';

export const noteSchema = Joi.object(textOrMediaFields(textField.label('Note')));

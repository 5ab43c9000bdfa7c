import Joi from 'joi';
import { textField } from '../schema.js';

export const commentSchema = Joi.object({ text: textField.required().label('A comment') });

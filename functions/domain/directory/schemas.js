import Joi from 'joi';
import { nameField } from '../schema.js';

export const profileSchema = Joi.object({ name: nameField.required().label('Your name') });

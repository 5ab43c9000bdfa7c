import Joi from 'joi';
import { keyOf } from './fields.js';
import { LAST_DAY, REPEATS } from './repeat.js';

const only = (every, field) =>
  Joi.when('every', { is: every, then: field.required(), otherwise: Joi.any().strip() });

export const repeatField = Joi.object({
  every: keyOf(REPEATS).required(),
  weekdays: only(
    'week',
    Joi.array().items(Joi.number().integer().min(1).max(7)).min(1).unique(),
  ).label('Days'),
  day: only('month', Joi.number().integer().min(1).max(LAST_DAY)),
});

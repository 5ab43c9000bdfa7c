import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { EVERYONE } from './audience.js';

/** Apart from audience.js, which loads before the first screen and so must not bring joi. */
export const audienceField = Joi.array()
  .items(Joi.string().pattern(/^(everyone|(department|workplace|member):[A-Za-z0-9][\w-]{0,199})$/))
  .unique()
  .min(1)
  .message(advice(msg('Choose who it is for.')))
  .max(LIMITS.audienceKeys)
  .message(
    advice(
      msg('Choose at most {most}. A department or workplace counts as one.', {
        most: LIMITS.audienceKeys,
      }),
    ),
  )
  .custom((keys) => (keys.includes(EVERYONE) ? [EVERYONE] : keys));

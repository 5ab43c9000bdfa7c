import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { textField } from '../schema.js';

export const commentSchema = Joi.object({
  mediaUrls: mediaUrlsField(LIMITS.recordPhotos).label('Attachments'),
  text: textField
    .required()
    .label('A comment')
    .when('mediaUrls', { is: Joi.array().min(1), then: Joi.allow('') }),
});

import Joi from 'joi';
import { MEDIA_URL } from './reference.js';

/** The value of a PhotosField or VoiceClipsField. */
export const mediaUrlsField = (most) =>
  Joi.array().items(Joi.string().pattern(MEDIA_URL)).max(most).default([]);

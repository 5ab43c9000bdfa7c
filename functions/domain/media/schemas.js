import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { MEDIA_URL } from './reference.js';

/** The value of a PhotosField or VoiceClipsField. */
export const mediaUrlsField = (most) =>
  Joi.array().items(Joi.string().pattern(MEDIA_URL)).max(most).default([]);

const hasMedia = Joi.array().min(1).required();

/** A `text` that may be empty where a photo or a voice clip speaks for it. */
export const textOrMediaFields = (text) => ({
  imageUrls: mediaUrlsField(LIMITS.recordPhotos).label('Photos'),
  voiceUrls: mediaUrlsField(LIMITS.reportClips).label('Voice clips'),
  text: text
    .messages({ 'string.empty': advice(msg('Write something, or add a photo or a voice clip.')) })
    .when('imageUrls', { is: hasMedia, then: Joi.allow('') })
    .when('voiceUrls', { is: hasMedia, then: Joi.allow('') }),
});

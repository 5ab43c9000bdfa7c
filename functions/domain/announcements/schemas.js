import Joi from 'joi';
import { EVERYONE } from '../directory/audience.js';
import { audienceField } from '../directory/audienceField.js';
import { clockField, dateField, fileFormatField, timeField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';

const flag = Joi.boolean().default(false);

const details = Joi.object({
  title: nameField.max(LIMITS.titleLength).required().label('Title'),
  body: textField.required().label('Text'),
  mediaUrls: mediaUrlsField(LIMITS.recordPhotos).label('Attachments'),
  chosen: audienceField.default([EVERYONE]),
  isPinned: flag,
  mustConfirm: flag,
  asksAgain: flag,
  lastDate: dateField.empty('').allow(null).default(null).label('Last day'),
});

const ifLater = (field) => Joi.when('isLater', { is: true, then: field.required() });

export const announcementFormSchema = details.keys({
  isLater: flag,
  hasEnd: flag,
  publishDate: ifLater(dateField).label('Date'),
  publishTime: ifLater(clockField).label('Time'),
});

export const announcementIdSchema = Joi.object({ announcementId: idField.required() });

export const saveAnnouncementSchema = details
  .concat(announcementIdSchema)
  .keys({ writeId: clientIdField.required(), publishAt: timeField.allow(null).default(null) });

export const confirmSchema = announcementIdSchema.keys({
  version: Joi.number().integer().min(1).required(),
});

export const exportReadersSchema = announcementIdSchema.keys({
  format: fileFormatField.required(),
});

export const findSchema = Joi.object({
  term: Joi.string().max(LIMITS.nameLength).required(),
  limit: Joi.number().integer().min(1).required(),
});

export const allowManagersSchema = Joi.object({ isOn: Joi.boolean().required() });

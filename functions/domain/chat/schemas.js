import Joi from 'joi';
import { idsNamed } from '../directory/audience.js';
import { audienceField } from '../directory/audienceField.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { fold } from '../text.js';
import { advice } from '../validationOptions.js';
import { msg, t } from '../words.js';

export const createGroupSchema = Joi.object({
  conversationId: clientIdField.required(),
  name: nameField.required().label('Group name'),
  memberIds: Joi.array()
    .items(idField)
    .min(1)
    .message(advice(msg('Choose at least one colleague.')))
    .max(LIMITS.groupMembers - 1)
    .message(
      advice(
        msg('A group can have at most {most, number} members.', { most: LIMITS.groupMembers }),
      ),
    )
    .required(),
});

export const messageIdSchema = Joi.object({
  conversationId: idField.required(),
  messageId: idField.required(),
});

export const pinSchema = messageIdSchema.keys({ isPinned: Joi.boolean().required() });

export const managedChatsSchema = Joi.object({
  audience: audienceField
    .custom((keys, { original, message }) =>
      idsNamed(original, 'member').length > 0
        ? message(t('Choose everyone, a department or a workplace.'))
        : original,
    )
    .required(),
});

export const pollSchema = Joi.object({
  question: Joi.string().trim().max(LIMITS.titleLength).required().label('Question'),
  options: Joi.array()
    .items(nameField.allow('').label('Option'))
    .max(LIMITS.pollOptions)
    .custom((typed, { message }) => {
      const options = typed.filter(Boolean);
      const areDistinct = new Set(options.map(fold)).size === options.length;
      if (!areDistinct) return message(t('Two of the options are the same.'));
      return options.length < 2 ? message(t('Give at least two options.')) : options;
    }),
  allowsMany: Joi.boolean().required(),
});

export const colleagueSchema = Joi.object({ memberId: idField.required() });

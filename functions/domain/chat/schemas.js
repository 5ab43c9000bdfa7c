import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';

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

export const remindUnreadSchema = Joi.object({
  conversationId: idField.required(),
  messageId: idField.required(),
});

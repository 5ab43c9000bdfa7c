import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { formatCount } from '../text.js';

export const createGroupSchema = Joi.object({
  conversationId: clientIdField.required(),
  name: nameField.required().label('Group name'),
  memberIds: Joi.array()
    .items(idField)
    .min(1)
    .message('Choose at least one colleague.')
    .max(LIMITS.groupMembers - 1)
    .message(`A group can have at most ${formatCount(LIMITS.groupMembers)} members.`)
    .required(),
});

export const remindUnreadSchema = Joi.object({
  conversationId: idField.required(),
  messageId: idField.required(),
});

import Joi from 'joi';
import { inviteCodeField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField } from '../schema.js';

// Each newcomer gets a server time, and Firestore sets at most 500 of those in one write.
const MOST_ADDED_AT_ONCE = 400;

const memberIds = Joi.array().items(idField).required().label('Members');

export const createTeamSchema = Joi.object({
  conversationId: clientIdField.required(),
  name: nameField.required().label('Team name'),
  memberIds: memberIds.max(LIMITS.groupMembers - 1),
  code: inviteCodeField.required(),
});

export const joinTeamSchema = Joi.object({ inviteCode: inviteCodeField.required() });

export const groupSchema = Joi.object({ conversationId: idField.required() });

export const teamCodeSchema = groupSchema.keys({ code: inviteCodeField.required() });

export const renameGroupSchema = groupSchema.keys({
  name: nameField.required().label('thing|Name'),
});

export const addToGroupSchema = groupSchema.keys({
  memberIds: memberIds.min(1).max(MOST_ADDED_AT_ONCE),
});

export const removeFromGroupSchema = groupSchema.keys({ memberId: idField.required() });

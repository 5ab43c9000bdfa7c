import Joi from 'joi';
import { inviteCodeField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { MEDIA_URL } from '../media/reference.js';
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

export const groupDetailsSchema = groupSchema.keys({
  name: nameField.required().label('thing|Name'),
  description: Joi.string().trim().allow('').max(LIMITS.remarkLength).label('Description'),
});

export const groupPhotoSchema = groupSchema.keys({
  photoUrl: Joi.string().pattern(MEDIA_URL).allow(null).required(),
});

export const groupRightsSchema = groupSchema
  .keys({ onlyOwnersPost: Joi.boolean(), onlyOwnersChange: Joi.boolean() })
  .xor('onlyOwnersPost', 'onlyOwnersChange');

export const addToGroupSchema = groupSchema.keys({
  memberIds: memberIds.min(1).max(MOST_ADDED_AT_ONCE),
});

export const groupMemberSchema = groupSchema.keys({ memberId: idField.required() });

export const groupOwnerSchema = groupMemberSchema.keys({ isOwner: Joi.boolean().required() });

import Joi from 'joi';
import { fileFormatField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { CHANNELS, lengthProblem } from './content.js';
import { ANSWERS } from './rollCall.js';

function fitChannel(text, { state }) {
  const [{ channel }] = state.ancestors;
  const problem = Object.hasOwn(CHANNELS, channel) && lengthProblem(text, channel);
  if (problem) throw new Error(problem);
  return text;
}

const sendIdField = clientIdField.required();

const sendSchema = Joi.object({
  sendId: sendIdField,
  channel: Joi.valid(...Object.keys(CHANNELS)).required(),
  text: textField.custom(fitChannel).required().label('Text'),
});

export const rollCallSchema = sendSchema.keys({ workplaceId: idField.required() });

export const endRollCallSchema = Joi.object({ sendId: sendIdField });

const recipientIds = Joi.array()
  .items(idField)
  .min(1)
  .message(advice(msg('Choose at least one person.')))
  .max(LIMITS.urgentRecipients)
  .message(
    advice(
      msg('One urgent send can reach at most {most} people.', { most: LIMITS.urgentRecipients }),
    ),
  )
  .required();

export const urgentSendSchema = sendSchema.keys({
  conversationId: idField.required(),
  messageId: idField.required(),
  keepTrying: Joi.boolean().default(false),
  recipientIds,
});

export const recipientsSchema = Joi.object({ recipientIds });

export const confirmAlertSchema = Joi.object({
  alertId: idField.required(),
  answer: Joi.valid(...ANSWERS, null).default(null),
  writeId: clientIdField.required(),
});

export const markSafeSchema = endRollCallSchema.keys({
  memberId: idField.required(),
  isSafe: Joi.boolean().required(),
});

export const exportRollCallSchema = endRollCallSchema.keys({ format: fileFormatField.required() });

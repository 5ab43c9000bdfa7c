import Joi from 'joi';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, textField } from '../schema.js';
import { CHANNELS, lengthProblem } from './content.js';

function fitChannel(text, { state }) {
  const [{ channel }] = state.ancestors;
  const problem = Object.hasOwn(CHANNELS, channel) && lengthProblem(text, channel);
  if (problem) throw new Error(problem);
  return text;
}

export const urgentSendSchema = Joi.object({
  sendId: clientIdField.required(),
  conversationId: idField.required(),
  messageId: idField.required(),
  channel: Joi.valid(...Object.keys(CHANNELS)).required(),
  text: textField.custom(fitChannel).required().label('Text'),
  recipientIds: Joi.array()
    .items(idField)
    .min(1)
    .message('Choose at least one person.')
    .max(LIMITS.urgentRecipients)
    .message(`One urgent send can reach at most ${LIMITS.urgentRecipients} people.`)
    .required(),
});

export const confirmAlertSchema = Joi.object({
  alertId: idField.required(),
  writeId: clientIdField.required(),
});

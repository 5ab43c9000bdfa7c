import Joi from 'joi';
import { WebhookVerificationError } from 'standardwebhooks';
import { gatewaySigner, outcomeSchema } from '../delivery/gateway.js';
import { recordOutcome } from './outcome.js';

const reportSchema = Joi.object({
  type: Joi.valid('status').required(),
  data: outcomeSchema.keys({ id: Joi.string().max(500).required() }).required(),
})
  .unknown()
  .required();

export async function receiveStatus(request, response) {
  try {
    const report = gatewaySigner().verify(request.rawBody ?? '', request.headers);
    const { data } = Joi.attempt(report, reportSchema);
    await recordOutcome(data.id, data);
    response.sendStatus(204);
  } catch (error) {
    if (error instanceof WebhookVerificationError)
      response.status(401).json({ error: error.message });
    else if (Joi.isError(error)) response.status(400).json({ error: error.details[0].message });
    else if (error instanceof SyntaxError)
      response.status(400).json({ error: 'The body is not JSON.' });
    else throw error;
  }
}

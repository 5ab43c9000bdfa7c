import { randomUUID } from 'node:crypto';
import { ALERT_STATUSES, REASONS } from '@muster/domain/dialStatus';
import { SECOND } from '@muster/domain/time';
import Joi from 'joi';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { logFailure } from '../platform/log.js';
import { optionalSetting, requiredSetting } from '../platform/settings.js';

const TIME_LIMIT = 10 * SECOND;

export const outcomeSchema = Joi.object({
  providerRef: Joi.string().max(200).allow(null).default(null),
  status: Joi.valid(...ALERT_STATUSES).required(),
  reason: Joi.string().max(200).truncate().empty(['', null]),
  goneTokens: Joi.array().items(Joi.string()),
}).unknown();

const reportSchema = Joi.object({
  type: Joi.valid('status').required(),
  data: outcomeSchema.keys({ id: Joi.string().max(500).required() }).required(),
})
  .unknown()
  .required();

const gatewaySigner = () => new Webhook(requiredSetting('GATEWAY_SECRET'));

/** A status report's `data`, or the `error` that it is refused with, and the HTTP `status` to answer. */
export function readReport(rawBody, headers) {
  try {
    const { data } = Joi.attempt(gatewaySigner().verify(rawBody, headers), reportSchema);
    return { status: 204, data };
  } catch (error) {
    if (error instanceof WebhookVerificationError) return { status: 401, error: error.message };
    if (Joi.isError(error)) return { status: 400, error: error.details[0].message };
    if (error instanceof SyntaxError) return { status: 400, error: 'The body is not JSON.' };
    throw error;
  }
}

/** Resolves to the gateway's response. */
export function sendSigned({ type, data, id, time = new Date(), signer = gatewaySigner() }) {
  const body = JSON.stringify({ type, data });
  return fetch(requiredSetting('GATEWAY_URL'), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(time / SECOND)),
      'webhook-signature': signer.sign(id, time, body),
    },
    body,
    signal: AbortSignal.timeout(TIME_LIMIT),
    redirect: 'error',
  });
}

/**
 * Posts a signed request to the operator's gateway and resolves to `{ providerRef, status }`.
 * A failure adds `reason`, and `isOutage` when it is worth another try. With `mayHaveGone`, the gateway
 * may have taken the request: its answer was late or unreadable.
 */
export async function postToGateway(type, data, id = randomUUID()) {
  if (!optionalSetting('GATEWAY_URL'))
    return { providerRef: null, status: 'failed', reason: REASONS.notSetUp };

  const signer = gatewaySigner();
  try {
    const response = await sendSigned({ type, data, id, signer });
    if (!response.ok) throw new Error('The gateway refused.', { cause: { code: response.status } });
    return Joi.attempt(await response.json(), outcomeSchema);
  } catch (error) {
    logFailure('A gateway request failed', { error, type, id });
    const doubt = !error.cause && { mayHaveGone: true };
    return {
      providerRef: null,
      status: 'failed',
      reason: REASONS.unreachable,
      isOutage: true,
      ...doubt,
    };
  }
}

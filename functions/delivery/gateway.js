import { randomUUID } from 'node:crypto';
import { ALERT_STATUSES } from '@muster/domain/alerts/status';
import { SECOND } from '@muster/domain/time';
import Joi from 'joi';
import { Webhook } from 'standardwebhooks';
import { logFailure } from '../platform/log.js';
import { optionalSetting, requiredSetting } from '../platform/settings.js';

const TIME_LIMIT = 10 * SECOND;

export const outcomeSchema = Joi.object({
  providerRef: Joi.string().max(200).allow(null).default(null),
  status: Joi.valid(...ALERT_STATUSES).required(),
  reason: Joi.string().max(200).truncate().empty(['', null]),
  goneTokens: Joi.array().items(Joi.string()),
}).unknown();

export const gatewaySigner = () => new Webhook(requiredSetting('GATEWAY_SECRET'));

function signedHeaders(id, body) {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now / SECOND)),
    'webhook-signature': gatewaySigner().sign(id, now, body),
  };
}

/**
 * Posts a signed request to the operator's gateway and resolves to `{ providerRef, status }`.
 * A failure adds `reason`, and `isOutage` when it is worth another try.
 */
export async function postToGateway(type, data, id = randomUUID()) {
  const address = optionalSetting('GATEWAY_URL');
  if (!address) return { providerRef: null, status: 'failed', reason: 'not set up' };

  const body = JSON.stringify({ type, data });
  const headers = signedHeaders(id, body);
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT);
    const response = await fetch(address, {
      method: 'POST',
      headers,
      body,
      signal,
      redirect: 'error',
    });
    if (!response.ok) throw new Error('The gateway refused.', { cause: { code: response.status } });
    return Joi.attempt(await response.json(), outcomeSchema);
  } catch (error) {
    logFailure('A gateway request failed', { error, type, id });
    return { providerRef: null, status: 'failed', reason: 'gateway unreachable', isOutage: true };
  }
}

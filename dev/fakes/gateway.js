import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

const DELIVERY_DELAY = 600;

const FORCED_FAILURE = { status: 'failed', reason: 'the phone is switched off' };

/** Tells Muster what became of a call or SMS. */
export function reportStatus(statusUrl, data, secret = process.env.GATEWAY_SECRET) {
  const [id, now, body] = [randomUUID(), new Date(), JSON.stringify({ type: 'status', data })];
  const headers = {
    'content-type': 'application/json',
    connection: 'close',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
  return fetch(statusUrl, { method: 'POST', headers, body });
}

function outcomesOf(type, mode) {
  if (mode === 'fail') return [FORCED_FAILURE];
  return [{ status: 'delivered' }, ...(type === 'call' ? [{ status: 'answered' }] : [])];
}

const logUnreported = (error) => console.error('The fake gateway:', error.message);

/**
 * Stands where an operator's carrier and push service would, and checks signatures as they must.
 * It answers a repeated request as it did the first, and lists it too, so that a test can see one.
 */
export function gatewayRoutes(deliveries, statusUrl, onUnreported = logUnreported) {
  const webhook = new Webhook(process.env.GATEWAY_SECRET);
  const providerRefs = new Map();

  async function carry(id, delivery, mode) {
    for (const outcome of outcomesOf(delivery.type, mode)) {
      await sleep(DELIVERY_DELAY);
      deliveries.setStatus(delivery, outcome.status);
      if (!id.startsWith('alert:')) continue;
      const response = await reportStatus(statusUrl, { id, providerRef: delivery.id, ...outcome });
      if (!response.ok) throw new Error(`A status was answered with ${response.status}.`);
    }
  }

  function receive(request, response) {
    const { type, data } = webhook.verify(request.body, request.headers);
    const id = request.headers['webhook-id'];
    const to = data.phone ?? data.memberId;
    const mode = deliveries.modeFor(to);
    if (mode === 'outage') return response.sendStatus(503);

    const text = data.text ?? data.body;
    const delivery = deliveries.add({
      type,
      to,
      title: data.title,
      text,
      request: data,
      status: 'queued',
    });
    if (!providerRefs.has(id)) {
      providerRefs.set(id, delivery.id);
      carry(id, delivery, mode).catch(onUnreported);
    }
    response.json({ providerRef: providerRefs.get(id), status: delivery.status });
  }

  const refuseForgery = (error, request, response, next) =>
    error instanceof WebhookVerificationError ? response.sendStatus(401) : next(error);

  return express
    .Router()
    .post('/gateway', express.text({ type: '*/*', limit: '8mb' }), receive, refuseForgery);
}

import express from 'express';
import { Webhook } from 'standardwebhooks';

const DELIVERY_DELAY = 600;

/** Stands where an operator's carrier and push service would, and checks signatures as they must. */
export function gatewayRoutes(deliveries) {
  const webhook = new Webhook(process.env.GATEWAY_SECRET);

  function receive(request, response) {
    const { type, data } = webhook.verify(request.body, request.headers);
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
    const outcome = mode === 'fail' ? 'failed' : 'delivered';
    setTimeout(() => deliveries.setStatus(delivery, outcome), DELIVERY_DELAY);
    response.json({ providerRef: delivery.id, status: delivery.status });
  }

  return express.Router().post('/gateway', express.text({ type: '*/*', limit: '8mb' }), receive);
}

import { join } from 'node:path';
import express from 'express';
import { DEMO_PEOPLE } from '../demo/people.js';

const MOST_SHOWN = 200;

/** The dev inbox page, and the API that it and the tests read. */
export function inboxRoutes(deliveries, appUrl) {
  function stream(request, response) {
    const send = (delivery) => response.write(`data: ${JSON.stringify(delivery)}\n\n`);
    response.type('text/event-stream').flushHeaders();
    deliveries.list().slice(-MOST_SHOWN).forEach(send);
    deliveries.on('change', send);
    response.on('close', () => deliveries.off('change', send));
  }

  return express
    .Router()
    .use(express.static(join(import.meta.dirname, 'page')))
    .get('/api/overview', (request, response) =>
      response.json({ appUrl, people: Object.values(DEMO_PEOPLE), mode: deliveries.modeFor() }),
    )
    .get('/api/deliveries', (request, response) => response.json(deliveries.list(request.query.to)))
    .get('/api/stream', stream)
    .put('/api/mode', express.json(), (request, response) => {
      deliveries.setMode(request.body.mode, request.body.to);
      response.sendStatus(204);
    });
}

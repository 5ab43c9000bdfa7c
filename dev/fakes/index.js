import express from 'express';
import { listen, localUrl } from '../stack/ports.js';
import { Deliveries } from './deliveries.js';
import { gatewayRoutes } from './gateway.js';
import { inboxRoutes } from './inbox.js';
import { createSmtpServer } from './smtp.js';

export async function startFakes(ports) {
  const deliveries = new Deliveries();
  const app = express().use(
    gatewayRoutes(deliveries),
    inboxRoutes(deliveries, localUrl(ports.web)),
  );
  await Promise.all([listen(app, ports.inbox), listen(createSmtpServer(deliveries), ports.smtp)]);
}

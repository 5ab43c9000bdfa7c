import express from 'express';
import { listen, localUrl } from '../stack/ports.js';
import { functionUrl } from '../stack/settings.js';
import { Deliveries } from './deliveries.js';
import { startDemoMailbox } from './demoMailbox.js';
import { gatewayRoutes } from './gateway.js';
import { inboxRoutes } from './inbox.js';
import { createSmtpServer } from './smtp.js';

export async function startFakes(ports) {
  const deliveries = new Deliveries();
  const app = express().use(
    gatewayRoutes(deliveries, functionUrl(ports, 'gatewayStatus')),
    inboxRoutes(deliveries, localUrl(ports.web)),
    await startDemoMailbox(ports),
  );
  await Promise.all([listen(app, ports.inbox), listen(createSmtpServer(deliveries), ports.smtp)]);
}

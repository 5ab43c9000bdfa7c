import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { readReport } from '../../functions/delivery/gateway.js';

/** Stands where `gatewayStatus` does. `taken` holds the good reports, and `refused` why others were not. */
export async function listenForReports({ host, port }) {
  const reports = Object.assign(new EventEmitter(), { taken: [], refused: [] });

  const server = createServer(async (request, response) => {
    const { data, status, error } = readReport(await text(request), request.headers);
    if (data) reports.taken.push(data);
    else reports.refused.push(error);
    response.writeHead(status).end(() => reports.emit('change'));
  });
  await once(server.listen(port, host), 'listening');
  return Object.assign(reports, { close: () => server.close().closeAllConnections() });
}

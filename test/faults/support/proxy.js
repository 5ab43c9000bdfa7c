import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import { ports as emulatorPorts } from '../../../dev/drive/backend.js';
import { LOOPBACK } from '../../../dev/stack/ports.js';

const SERVICES = ['auth', 'firestore', 'functions'];

// In Node, listeners share one HTTP/2 stream. All else is a plain request.
const opensStream = (firstBytes) => firstBytes.toString('latin1', 0, 3) === 'PRI';

async function forward(service, { method, url: path, headers }, body) {
  const target = { host: LOOPBACK, port: emulatorPorts[service], agent: false };
  const request = http.request({ ...target, method, path, headers }).end(body);
  const [response] = await once(request, 'response');
  return { response, content: await buffer(response) };
}

/**
 * One device's only way to the emulators. `fateOf({ service, url })` decides on each request:
 * `isDropped` before the server, held until the promise `heldUntil`, or `isUnanswered`, which breaks
 * the connection after the request has landed or, if it is held, before.
 */
export async function openProxy() {
  const sockets = new Set();
  const streams = new Map();
  const inFlight = new Set();
  let conditions = {};

  async function relay(service, request, reply) {
    const body = await buffer(request);
    const { isDropped, heldUntil, isUnanswered } =
      conditions.fateOf?.({ service, url: request.url }) ?? {};
    if (isDropped || (heldUntil && isUnanswered)) reply.destroy();
    if (isDropped) return;

    await heldUntil;
    const { response, content } = await forward(service, request, body);
    if (isUnanswered) reply.destroy();
    else reply.writeHead(response.statusCode, response.headers).end(content);
  }

  function relayStream(service, socket) {
    const upstream = net.connect(emulatorPorts[service], LOOPBACK);
    streams.set(socket, upstream);
    upstream.on('error', () => socket.destroy()).on('close', () => socket.destroy());
    upstream.on('data', (bytes) => socket.write(bytes));
    socket.on('close', () => {
      streams.delete(socket);
      upstream.destroy();
    });
    socket.pipe(upstream);
    if (conditions.isDeaf) upstream.pause();
  }

  async function listen(service) {
    const requests = http.createServer((request, reply) => {
      const relaying = relay(service, request, reply)
        .catch((error) => reply.destroy(error))
        .finally(() => inFlight.delete(relaying));
      inFlight.add(relaying);
    });
    const server = net.createServer({ noDelay: true }, (socket) => {
      sockets.add(socket);
      socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
      socket.once('data', (firstBytes) => {
        if (conditions.isCutOff) return socket.destroy();
        socket.pause().unshift(firstBytes);
        if (opensStream(firstBytes)) relayStream(service, socket);
        else requests.emit('connection', socket);
        socket.resume();
      });
    });
    await once(server.listen(0, LOOPBACK), 'listening');
    return server;
  }

  const servers = await Promise.all(SERVICES.map(listen));

  /** `isCutOff` breaks every connection. `isDeaf` keeps listeners connected, and tells them nothing. */
  function setConditions(next) {
    conditions = next;
    if (conditions.isCutOff) sockets.forEach((socket) => socket.destroy());
    streams.forEach((upstream) => (conditions.isDeaf ? upstream.pause() : upstream.resume()));
  }

  return {
    ports: Object.fromEntries(SERVICES.map((name, index) => [name, servers[index].address().port])),
    setConditions,
    /** Resolves when all that is under way has landed. */
    drain: () => Promise.all(inFlight),
    close() {
      setConditions({ isCutOff: true });
      servers.forEach((server) => server.close());
    },
  };
}

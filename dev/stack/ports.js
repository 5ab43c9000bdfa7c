import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import getPort, { clearLockedPorts, portNumbers } from 'get-port';
import { onShutdown, SetupProblem } from '../../scripts/command.js';
import { fromRoot } from '../../scripts/paths.js';

export const LOOPBACK = '127.0.0.1';

const { emulators } = JSON.parse(readFileSync(fromRoot('firebase.json'), 'utf8'));

export const USUAL_PORTS = {
  web: 8081,
  inbox: 8025,
  smtp: 2525,
  imap: 9993,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export const localUrl = (port) => `http://${LOOPBACK}:${port}`;

export async function isFree(port) {
  clearLockedPorts();
  return (await getPort({ port, host: LOOPBACK })) === port;
}

export async function requireFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isFree(port)) continue;
    throw new SetupProblem(`Port ${port} (${name}) is in use. Stop what holds it, then try again.`);
  }
}

/**
 * Ports that leave `npm start` and other checkouts alone. They lie below the range that the system
 * gives to outgoing connections, which could otherwise take one before its emulator starts.
 */
export async function findSparePorts() {
  const first = 12_000 + 20 * Math.floor(Math.random() * 1000);
  const ports = {};
  for (const name of Object.keys(USUAL_PORTS)) {
    ports[name] = await getPort({ port: portNumbers(first, first + 200), host: LOOPBACK });
  }
  return ports;
}

/** Starts an Express app or a server, and closes it at shutdown. */
export async function listen(app, port, host = LOOPBACK) {
  const server = app.listen(port, host);
  onShutdown(() => server.close());
  await once(server, 'listening');
  return server;
}

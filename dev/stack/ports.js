import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@muster/domain/time';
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

async function findPorts(firstFor) {
  clearLockedPorts();
  const ports = {};
  for (const name of Object.keys(USUAL_PORTS)) {
    const first = firstFor(name);
    ports[name] = await getPort({ port: portNumbers(first, first + 200), host: LOOPBACK });
  }
  return ports;
}

// Whoever listens here has the turn. Unlike a lock file, a port is given up when its holder is killed.
const TURN_PORT = 11_999;

async function waitForTurn() {
  const giveUpAt = Date.now() + 10 * MINUTE;
  for (let tries = 0; Date.now() < giveUpAt; tries += 1) {
    try {
      return await listen(createServer(), TURN_PORT);
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
    }
    if (tries === 0) console.log(`Waiting for another start, which holds port ${TURN_PORT}…`);
    await sleep(SECOND / 4);
  }
  throw new SetupProblem(`Port ${TURN_PORT} is still taken. Stop the program that holds it.`);
}

/** A port looks free until its server is up, so the launchers of one machine start in turn. */
export async function inTurn(start) {
  const turn = await waitForTurn();
  try {
    return await start();
  } finally {
    turn.close();
  }
}

/** The usual ports or, for one that is taken, the next that is free. */
export const findUsualPorts = () => findPorts((name) => USUAL_PORTS[name]);

/**
 * Ports that leave `npm start` and other checkouts alone. They lie below the range that the system
 * gives to outgoing connections, which could otherwise take one before its emulator starts.
 */
export function findSparePorts() {
  const first = 12_000 + 20 * Math.floor(Math.random() * 1000);
  return findPorts(() => first);
}

/** Starts an Express app or a server, and closes it at shutdown. */
export async function listen(app, port, host = LOOPBACK) {
  const server = app.listen(port, host);
  onShutdown(() => server.close());
  await once(server, 'listening');
  return server;
}

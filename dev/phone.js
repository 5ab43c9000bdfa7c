import { writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import getPort from 'get-port';
import { command, SetupProblem } from '../scripts/command.js';
import { fromState } from '../scripts/paths.js';
import { startDevelopment } from './stack/development.js';
import { runExpo } from '../scripts/expo.js';
import { findRunningPorts } from './stack/lastRun.js';
import { listen, LOOPBACK } from './stack/ports.js';
import { appSettings } from './stack/settings.js';

const METRO_PORT = 8082;

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new SetupProblem('This computer is on no network. Join the one that the phone is on.');
}

/** The emulators stay on loopback. Only this relay faces the network, and only while it runs. */
function relay(host, port) {
  const server = createServer((phone) =>
    pipeline(phone, connect(port, LOOPBACK), phone, () => phone.destroy()),
  );
  return listen(server, port, host);
}

await command(async () => {
  const host = process.env.MUSTER_LAN_HOST ?? findLanAddress();
  const ports = (await findRunningPorts()) ?? (await startDevelopment());
  await Promise.all(
    [ports.auth, ports.firestore, ports.functions].map((port) => relay(host, port)),
  );

  const settingsFile = fromState('phone-settings.json');
  writeFileSync(settingsFile, JSON.stringify(appSettings(ports, host)));
  console.log(`
Listening on the local network at ${host}.
Anyone on this network can read and change the development data until you press Ctrl-C.
`);
  const metroPort = await getPort({ port: METRO_PORT });
  await runExpo(['start', '--port', String(metroPort)], {
    MUSTER_SETTINGS: settingsFile,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
});

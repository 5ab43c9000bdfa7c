import { startFakes } from '../fakes/index.js';
import { startEmulators } from './emulators.js';
import { serverEnvironment } from './settings.js';

/** Points this process, and those it starts, at the backend on these ports. */
export function attachTo(ports) {
  Object.assign(process.env, serverEnvironment(ports), { MUSTER_PORTS: JSON.stringify(ports) });
}

export async function startBackend({ ports, dataFolder, logName }) {
  attachTo(ports);
  await Promise.all([startFakes(ports), startEmulators({ ports, dataFolder, logName })]);
}

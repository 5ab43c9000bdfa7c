import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { onShutdown } from '../../scripts/command.js';
import { fromState } from '../../scripts/paths.js';
import { attachTo, startBackend } from './backend.js';
import { loadRules } from './emulators.js';
import { findSparePorts, isFree } from './ports.js';

const KEPT_PORTS_FILE = fromState('test-stack.json');

async function findKeptPorts() {
  if (!existsSync(KEPT_PORTS_FILE)) return null;
  const ports = JSON.parse(readFileSync(KEPT_PORTS_FILE, 'utf8'));
  return (await isFree(ports.inbox)) ? null : ports;
}

/**
 * A backend for tests and benchmarks: the one that `npm run test:stack` keeps, or else a new one on
 * spare ports. `ready` lets the caller build the web app while the emulators start.
 */
export async function openThrowawayBackend() {
  const kept = await findKeptPorts();
  if (kept) {
    attachTo(kept);
    return { ports: kept, ready: loadRules(kept) };
  }
  const ports = await findSparePorts();
  return { ports, ready: startBackend({ ports, logName: 'test-emulators.log' }) };
}

export function keepForLaterRuns(ports) {
  writeFileSync(KEPT_PORTS_FILE, JSON.stringify(ports));
  onShutdown(() => rmSync(KEPT_PORTS_FILE));
}

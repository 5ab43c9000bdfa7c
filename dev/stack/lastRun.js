// `npm start` notes its process and ports, for `npm run phone` and for the next start.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@muster/domain/time';
import { onShutdown } from '../../scripts/command.js';
import { fromState } from '../../scripts/paths.js';
import { isFree } from './ports.js';

export const DATA_FOLDER = resolve(process.env.MUSTER_DATA ?? fromState('data'));

const RUN_FILE = `${DATA_FOLDER}-run.json`;

const readRun = () => (existsSync(RUN_FILE) ? JSON.parse(readFileSync(RUN_FILE, 'utf8')) : null);

function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code !== 'ESRCH';
  }
}

export function noteRun(ports) {
  mkdirSync(DATA_FOLDER, { recursive: true });
  writeFileSync(RUN_FILE, JSON.stringify({ pid: process.pid, ports }));
  onShutdown(() => rmSync(RUN_FILE, { force: true }));
}

/** The ports of the `npm start` that is running on this data, or null. */
export async function findRunningPorts() {
  const run = readRun();
  return run && isAlive(run.pid) && !(await isFree(run.ports.inbox)) ? run.ports : null;
}

/** The emulators of a run that was killed are still saving its data until their hub closes. */
export async function untilLastRunHasSaved() {
  const run = readRun();
  const giveUpAt = Date.now() + MINUTE;
  while (run && !(await isFree(run.ports.hub)) && Date.now() < giveUpAt) await sleep(SECOND / 4);
}

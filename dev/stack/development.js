import { relative } from 'node:path';
import { SECOND } from '@muster/domain/time';
import { onShutdown, SetupProblem } from '../../scripts/command.js';
import { DEMO_PEOPLE } from '../demo/people.js';
import { startBackend } from './backend.js';
import { restoreSignIns, saveData, withoutTriggers } from './emulators.js';
import { DATA_FOLDER, findRunningPorts, noteRun, untilLastRunHasSaved } from './lastRun.js';
import { findUsualPorts, inTurn, localUrl } from './ports.js';
import { runSchedules } from './schedules.js';
import { serveWeb } from './web.js';

const SAVE_EVERY = 30 * SECOND;

function keepSaving(ports) {
  let saving = Promise.resolve();
  const save = () =>
    saveData(ports, DATA_FOLDER).catch((error) => console.error('The data was not saved:', error));
  const timer = setInterval(() => (saving = saving.then(save)), SAVE_EVERY);
  onShutdown(() => {
    clearInterval(timer);
    return saving;
  });
}

async function startServers() {
  const running = await findRunningPorts();
  if (running) throw new SetupProblem(`Muster is already running at ${localUrl(running.web)}.`);

  console.log('Starting Muster…');
  await untilLastRunHasSaved();
  const ports = await findUsualPorts();
  noteRun(ports);
  process.env.APP_URL = localUrl(ports.web);
  await Promise.all([
    startBackend({ ports, dataFolder: DATA_FOLDER, logName: 'emulators.log' }).then(() =>
      restoreSignIns(ports, DATA_FOLDER),
    ),
    serveWeb(ports),
  ]);
  return ports;
}

/**
 * Everything behind `npm start`: emulators that keep their data, fakes, demo company and web app.
 * Resolves to their ports.
 */
export async function startDevelopment() {
  const ports = await inTurn(startServers);

  // Server code reads its environment on import, so it is loaded only now.
  const { hasDemoCompany, seedDemoCompany } = await import('../demo/index.js');
  const { MIGRATIONS } = await import('../../functions/migrations.js');
  const { runMigrations } = await import('../../functions/platform/migrate.js');
  await runMigrations(MIGRATIONS);
  if (!(await hasDemoCompany())) await withoutTriggers(ports, seedDemoCompany);
  await runSchedules();
  keepSaving(ports);

  onShutdown(() => console.log('\nSaving data and stopping…'));
  console.log(`
Muster is running.

  App        ${localUrl(ports.web)}
  Dev inbox  ${localUrl(ports.inbox)}

Sign in as ${DEMO_PEOPLE.dana.email}, or as anyone in the dev inbox. Your code arrives there.
Press Ctrl-C to stop. Data is kept in ${relative('.', DATA_FOLDER)}.`);
  return ports;
}

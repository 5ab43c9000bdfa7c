import { onShutdown } from '../../scripts/command.js';
import { DEMO_PEOPLE } from '../demo/people.js';
import { fromState } from '../../scripts/paths.js';
import { startBackend } from './backend.js';
import { withoutTriggers } from './emulators.js';
import { localUrl, requireFree, USUAL_PORTS as ports } from './ports.js';
import { runSchedules } from './schedules.js';
import { serveWeb } from './web.js';

/** Everything behind `npm start`: emulators that keep their data, fakes, demo company and web app. */
export async function startDevelopment() {
  await requireFree(ports);
  console.log('Starting Muster…');
  const [, webUrl] = await Promise.all([
    startBackend({ ports, dataFolder: fromState('data'), logName: 'emulators.log' }),
    serveWeb(ports),
  ]);

  // Server code reads its environment on import, so it is loaded only now.
  const { hasDemoCompany, seedDemoCompany } = await import('../demo/index.js');
  const { MIGRATIONS } = await import('../../functions/migrations.js');
  const { runMigrations } = await import('../../functions/platform/migrate.js');
  await runMigrations(MIGRATIONS);
  if (!(await hasDemoCompany())) await withoutTriggers(ports, seedDemoCompany);
  await runSchedules();

  onShutdown(() => console.log('\nSaving data and stopping…'));
  console.log(`
Muster is running.

  App        ${webUrl}
  Dev inbox  ${localUrl(ports.inbox)}

Sign in as ${DEMO_PEOPLE.dana.email}, or as anyone in the dev inbox. Your code arrives there.
Press Ctrl-C to stop. Data is kept in .muster/data.`);
}

import { MINUTE } from '@muster/domain/time';
import { onShutdown } from '../../scripts/command.js';

/** The emulator never fires schedules, so they run from here on the same rhythm. */
export async function runSchedules() {
  const functions = await import('../../functions/index.js');
  for (const [name, { everyMinutes, run }] of Object.entries(functions)) {
    if (!everyMinutes) continue;
    const tick = () => run().catch((error) => console.error(`${name} failed:`, error));
    const timer = setInterval(tick, everyMinutes * MINUTE);
    onShutdown(() => clearInterval(timer));
  }
}

import { command, run } from '../scripts/command.js';
import { ensureChromium } from './stack/chromium.js';
import { withoutTriggers } from './stack/emulators.js';
import { openThrowawayBackend } from './stack/throwaway.js';
import { serveWeb } from './stack/web.js';

// These store documents by the hundred, some half-made, and the emulator runs one trigger at a time.
const WITHOUT_TRIGGERS = ['rules', 'loosened', 'faults', 'quickFaults'];

const IN_BROWSER = ['e2e', 'upgrade', 'walk'];

const [suiteList, ...playwrightArgs] = process.argv.slice(2);
const suites = suiteList.split(',');

async function prepareBrowser(ports) {
  await ensureChromium();
  process.env.MUSTER_WEB_URL = await serveWeb({ ...ports, web: 0 });
}

await command(async () => {
  const { ports, ready } = await openThrowawayBackend();
  await Promise.all([
    ready,
    suites.some((suite) => IN_BROWSER.includes(suite)) && prepareBrowser(ports),
  ]);
  for (const suite of suites) {
    const runSuite = () => run('playwright', ['test', ...playwrightArgs, '--project', suite]);
    await (WITHOUT_TRIGGERS.includes(suite) ? withoutTriggers(ports, runSuite) : runSuite());
  }
});

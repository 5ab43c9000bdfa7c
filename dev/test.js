import { command, run } from '../scripts/command.js';
import { ensureChromium } from './stack/chromium.js';
import { withoutTriggers } from './stack/emulators.js';
import { openThrowawayBackend } from './stack/throwaway.js';
import { serveWeb } from './stack/web.js';

const [suiteList, ...playwrightArgs] = process.argv.slice(2);
const suites = suiteList.split(',');

async function prepareBrowser(ports) {
  await ensureChromium();
  process.env.MUSTER_WEB_URL = await serveWeb({ ...ports, web: 0 });
}

await command(async () => {
  const { ports, ready } = await openThrowawayBackend();
  await Promise.all([ready, suites.includes('e2e') && prepareBrowser(ports)]);
  for (const suite of suites) {
    const runSuite = () => run('playwright', ['test', ...playwrightArgs, '--project', suite]);
    // The rules tests store half-made documents by the hundred, which are not for triggers.
    await (['rules', 'loosened'].includes(suite) ? withoutTriggers(ports, runSuite) : runSuite());
  }
});

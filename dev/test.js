import { command, run } from './command.js';
import { ensureChromium } from './stack/chromium.js';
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
  for (const suite of suites)
    await run('playwright', ['test', ...playwrightArgs, '--project', suite]);
});

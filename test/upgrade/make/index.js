// Makes a fixture by using a released checkout, in which `npm start` is running on its usual ports:
// node test/upgrade/make/index.js <checkout> <format>
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { FIXTURE_TOKEN, fixtureFile } from '../support/fixtureFile.js';
import { fillCompany } from './company.js';
import { fillDevice } from './device.js';

const [checkout, format] = process.argv.slice(2);
const released = (path) => import(resolve(checkout, path));

const { localUrl, USUAL_PORTS } = await released('dev/stack/ports.js');
(await released('dev/stack/backend.js')).attachTo(USUAL_PORTS);
process.env.MUSTER_WEB_URL = localUrl(USUAL_PORTS.web);
const { database } = await released('functions/platform/database.js');
const { ensureChromium, launchOptions } = await released('dev/stack/chromium.js');
const { chromium } = await released('node_modules/@playwright/test/index.mjs');

async function* documentsUnder(parent) {
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const fields = (await ref.get()).data();
      if (!`${ref.path}${JSON.stringify(fields)}`.includes(FIXTURE_TOKEN)) continue;
      if (fields) yield [ref.path, fields];
      yield* documentsUnder(ref);
    }
  }
}

await ensureChromium();
const browser = await chromium.launch(launchOptions());
const world = await fillCompany(released);
const device = await fillDevice(released, browser, world);
await browser.close();
await (await released('dev/drive/triggers.js')).untilTriggersIdle();

const lines = [['madeAt', Date.now()], ...device];
for await (const document of documentsUnder(database())) lines.push(['document', ...document]);
writeFileSync(fixtureFile(format), lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
process.exit();

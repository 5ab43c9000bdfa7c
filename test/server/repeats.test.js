import { existsSync, readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import * as functions from '../../functions/index.js';
import { addShift } from '../support/alerts.js';
import { REPEATS } from '../support/repeats.js';

// `export *` silently leaves out a name that two areas share, and then neither is deployed.
test('every area’s functions are among those that are deployed', async () => {
  const root = new URL('../../functions/', import.meta.url);
  const files = readdirSync(root).map((area) => new URL(`${area}/index.js`, root));
  const areas = await Promise.all(files.filter(existsSync).map(({ href }) => import(href)));
  const names = areas.flatMap(Object.keys);
  expect(names).toContain('onMessageCreated');
  expect(names.filter((name) => !(name in functions))).toEqual([]);
});

test('each trigger, schedule and HTTP function has a row', () => {
  const names = Object.entries(functions)
    .filter(([, { __endpoint }]) => !__endpoint.callableTrigger)
    .map(([name]) => name);
  expect(Object.keys(REPEATS).sort()).toEqual(names.sort());
});

for (const [name, cloudFunction] of Object.entries(functions).filter(([key]) => key in REPEATS)) {
  test(`${name} ends the same when run twice and out of order`, async () => {
    const {
      events,
      run = cloudFunction.run,
      outcome,
      expected,
      cleanUp,
    } = await REPEATS[name](await addShift());

    // The stalest has the last word. Meanwhile the emulator runs its own copy of each trigger.
    for (const event of [...events, ...events].reverse()) await run(event);
    await expect.poll(outcome).toEqual(expected);
    await cleanUp?.();
  });
}

import { expect, test } from '@playwright/test';
import * as functions from '../../functions/index.js';
import { addShift } from '../support/alerts.js';
import { REPEATS } from '../support/repeats.js';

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

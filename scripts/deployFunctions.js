import { setTimeout as sleep } from 'node:timers/promises';
import { chunk } from '@muster/domain/lists';
import { MINUTE } from '@muster/domain/time';

// Firebase advises 10 at most, to stay within a project's quota of changes.
const FUNCTIONS_AT_ONCE = 10;
const MOST_TRIES = 4;

/** A project's first triggers fail for some minutes, until Eventarc has been given its permissions. */
async function withPatience(work, pause) {
  for (let tries = 1; tries < MOST_TRIES; tries += 1) {
    try {
      return await work();
    } catch (error) {
      console.warn(`${error.message} A first deploy often does. Trying again shortly.`);
      await sleep(pause);
    }
  }
  return work();
}

/** `deploy(...args)` runs `firebase deploy`. With `--force` it asks nothing about retried triggers. */
export async function deployFunctions(names, deploy, { pause = 2 * MINUTE } = {}) {
  for (const group of chunk(names, FUNCTIONS_AT_ONCE)) {
    const only = group.map((name) => `functions:${name}`).join();
    await withPatience(() => deploy('--only', only, '--force'), pause);
  }
  // Only a deploy of all finds the functions that this release no longer has. It skips the others,
  // and asks before it deletes one.
  await deploy('--only', 'functions');
}

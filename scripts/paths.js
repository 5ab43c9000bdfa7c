import { join } from 'node:path';

export const fromRoot = (...parts) => join(import.meta.dirname, '..', ...parts);

/** Untracked state of this checkout: emulator data, web builds and logs. */
export const fromState = (...parts) => fromRoot('.muster', ...parts);

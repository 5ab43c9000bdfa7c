import { randomInt } from 'node:crypto';

/** A United States number that no other test has. Only the fake gateway ever gets it. */
export const newPhone = () => `+1201${randomInt(2_000_000, 10_000_000)}`;

/** Runs server code in this process with other settings. */
export async function withSettings(settings, work) {
  const before = process.env;
  process.env = { ...before, ...settings };
  try {
    return await work();
  } finally {
    process.env = before;
  }
}

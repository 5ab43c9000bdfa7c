import { createHash } from 'node:crypto';

/** An id that is the same for the same parts, whatever characters they hold. */
export const digest = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 40);

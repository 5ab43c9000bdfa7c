import { formatCount } from '../text.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "0:07". */
export function formatSeconds(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatBytes = (size) =>
  size < MEGABYTE
    ? `${Math.ceil(size / KILOBYTE)} KB`
    : `${formatCount(Math.ceil((size / MEGABYTE) * 10) / 10)} MB`;

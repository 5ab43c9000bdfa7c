export const WAVEFORM_BARS = 32;

const SILENCE_DB = -50;

/** A microphone's level in decibels, as a digit from 0 to 9. */
export const loudnessOf = (decibels = SILENCE_DB) =>
  Math.round(9 * Math.min(Math.max(1 - decibels / SILENCE_DB, 0), 1));

/** One digit for each bar: the loudest of the levels that fall in it. */
export function waveformOf(levels) {
  const perBar = levels.length / WAVEFORM_BARS;
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) =>
    Math.max(0, ...levels.slice(Math.floor(bar * perBar), Math.ceil((bar + 1) * perBar))),
  ).join('');
}

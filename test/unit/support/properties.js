import { addDays } from '@muster/domain/calendar';
import fc from 'fast-check';

const seed = Number(process.env.PROPERTY_SEED ?? 1);

/** A test that `check` passes for any values of the arbitraries before it. */
export const property = (title, ...arbitrariesAndCheck) =>
  test(title, () => fc.assert(fc.property(...arbitrariesAndCheck), { seed }));

export const between = (min, max) => fc.integer({ min, max });

export const textOf = (letters, lengths) =>
  fc.string({ unit: fc.constantFrom(...letters), ...lengths });

export const anyText = fc.oneof(
  fc.string({ unit: 'grapheme', size: 'medium' }),
  textOf("abeé ßİıΣς Øœ仓库한글😀\u0301\n'.@-19", { size: 'medium' }),
);

export const word = textOf('abcdeéñøßz', { minLength: 3, maxLength: 12 });

export const date = between(0, 3650).map((days) => addDays('2024-01-01', days));

export const instant = between(Date.UTC(2024, 0), Date.UTC(2034, 0));

export const clock = between(0, 24 * 60 - 1).map((minutes) =>
  new Date(minutes * 60_000).toISOString().slice(11, 16),
);

export const timeZone = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

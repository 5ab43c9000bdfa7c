import { daysFrom } from '../data/rota.js';
import { weekday } from './calendar.js';

const WEEKS_BACK = 5;

// Each person's weeks, which take turns.
const ROTATIONS = {
  tom: ['EEEEE--'],
  jonas: ['EEEEE--', 'LLLLL--'],
  zoe: ['EEEEE--', 'LLLLL--'],
  ivy: ['LLLLL--', 'EEEEE--'],
  kofi: ['LLL-L--', 'EEE-E--'],
  sam: ['-LLLLL-'],
  hana: ['E-E--E-'],
  ana: ['NNNN---'],
  mateo: ['--NNNNN'],
  leo: ['NN--NNN'],
};

/** By person, what is published at the depot up to the end of next week. */
export const DEPOT_ROTAS = Object.fromEntries(
  Object.entries(ROTATIONS).map(([key, turns]) => {
    const weeks = Array.from({ length: WEEKS_BACK + 2 }, (_, index) => turns[index % turns.length]);
    return [key, daysFrom(weekday(-7 * WEEKS_BACK), weeks.join(''))];
  }),
);

import { DAY, HOUR } from '../time.js';

// So that Friday's last shift reaches Monday's first.
export const NOTES_SHOWN_FOR = 4 * DAY;

const ONE_SHIFT = 12 * HOUR;

export const EMPTY_NOTE = { text: '', imageUrls: [], voiceUrls: [] };

export const mediaOf = ({ imageUrls, voiceUrls }) => [...imageUrls, ...voiceUrls];

/** A deleted note is an empty one. */
export const isKept = (note) => note.text !== '' || mediaOf(note).length > 0;

/** Of others' notes, newest first, those of the last shift that left any since `time`. */
export const lastShiftsNotes = (notes, time) =>
  notes.filter(({ createdAt }) => createdAt > Math.max(time, notes[0].createdAt - ONE_SHIFT));

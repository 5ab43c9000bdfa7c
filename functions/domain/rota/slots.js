// See attendance/schedule.js for what a slot is.
import { dateWords, timeWords } from '../calendar.js';
import { capitalised } from '../text.js';
import { msg, say, t } from '../words.js';

export const shiftTypesOf = (company) => company.shiftTypes ?? [];

export const usesRota = (company) => shiftTypesOf(company).length > 0;

/** The slot of a shift or a shift type. */
export const slotOf = ({ name = '', start, end, breakMinutes = 0, workplaceId = null }) => ({
  name,
  start,
  end,
  breakMinutes,
  workplaceId,
});

export const exampleShiftTypes = () => [
  { name: t('shift|Early'), start: '06:00', end: '14:00', breakMinutes: 30 },
  { name: t('shift|Late'), start: '14:00', end: '22:00', breakMinutes: 30 },
  { name: t('shift|Night'), start: '22:00', end: '06:00', breakMinutes: 30 },
];

export const keyOfSlot = ({ start, end, breakMinutes, workplaceId, name }) =>
  [start, end, breakMinutes, workplaceId, name].join(' ');

export const isSameSlot = (a, b) => keyOfSlot(a) === keyOfSlot(b);

export const areSameSlots = (slots, others) =>
  slots.length === others?.length && slots.every((slot, at) => isSameSlot(slot, others[at]));

export const inStartOrder = (slots) =>
  [...slots].sort((a, b) => (a.start > b.start) - (a.start < b.start));

export const withSlot = (slots, slot) => inStartOrder([...slots, slot]);

/** Open shifts can be alike, so only one goes. */
export function withoutSlot(slots, slot) {
  const index = slots.findIndex((other) => isSameSlot(other, slot));
  return slots.filter((other, at) => at !== index);
}

export const hoursWords = ({ start, end }) =>
  msg('{start} to {end}', { start: timeWords(start), end: timeWords(end) });

export const slotWords = (slot) => [slot.name, hoursWords(slot)].filter(Boolean);

export const dayWords = (date, slots) =>
  msg('{date}: {shifts}', {
    date: dateWords(date, 'MMMEd'),
    shifts: slots.length > 0 ? slots.map(hoursWords) : msg('Day off'),
  });

/** One shift, to start a line. */
export const formatShift = (date, slot) => capitalised(say(dayWords(date, [slot])));

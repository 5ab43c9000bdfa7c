import { weekdayName } from '@muster/domain/repeat';
import { say } from '@muster/domain/words';

/** `{ key: { label } }` as the options of a picker. */
export const optionsOf = (labelled) =>
  Object.entries(labelled).map(([value, { label }]) => ({ value, label: say(label) }));

/** From Monday, which is 1. */
export const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: weekdayName(value),
}));

import { say } from '@muster/domain/words';

/** `{ key: { label } }` as the options of a picker. */
export const optionsOf = (labelled) =>
  Object.entries(labelled).map(([value, { label }]) => ({ value, label: say(label) }));

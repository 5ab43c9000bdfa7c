import Joi from 'joi';
import { clockField, dateField, minutesField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg, t } from '../words.js';
import { inStartOrder } from './slots.js';

const DAY_MINUTES = 24 * 60;

const minutesOf = (clock) => clock.slice(0, 2) * 60 + Number(clock.slice(3));

function checkBreak(minutes, { state, message }) {
  const { start, end } = state.ancestors[0];
  const length = (minutesOf(`${end}`) - minutesOf(`${start}`) + DAY_MINUTES) % DAY_MINUTES;
  return minutes * 2 > (length || DAY_MINUTES)
    ? message(t('A break can take at most half of its shift.'))
    : minutes;
}

const hours = Joi.object({
  start: clockField.required().label('noun|Start'),
  end: clockField.required().label('noun|End'),
  breakMinutes: minutesField.default(0).custom(checkBreak),
});
const shiftName = nameField.max(LIMITS.shiftNameLength).label('thing|Name');

export const shiftTypeSchema = hours.keys({ name: shiftName.required() });

export const slotSchema = hours.keys({
  name: shiftName.allow('').default(''),
  workplaceId: idField.allow(null).default(null),
});

/** Puts `shiftTypes` in place of the one named `replaces`, or after the others. */
export const saveShiftTypesSchema = Joi.object({
  replaces: shiftName.allow(null).default(null),
  shiftTypes: Joi.array().items(shiftTypeSchema).max(LIMITS.shiftTypes).required(),
});

const slotsUpTo = (most) =>
  Joi.array()
    .items(slotSchema)
    .max(most)
    .message(advice(msg('A day can have {most} shifts.', { most })))
    .custom(inStartOrder);

const TOO_MANY_ROWS = advice(
  msg('One change can cover {most, number} people. Search for some of them first.', {
    most: LIMITS.rotaRows,
  }),
);
const editUpTo = (most) =>
  Joi.object()
    .pattern(dateField, slotsUpTo(most).allow(null))
    .max(LIMITS.repeatedWeeks * 7);

export const editRotaSchema = Joi.object({
  clientId: clientIdField.required(),
  edits: Joi.object()
    .pattern(idField.pattern(/^open-/), editUpTo(LIMITS.openShiftsPerDay))
    .pattern(idField, editUpTo(LIMITS.shiftsPerDay))
    .max(LIMITS.rotaRows)
    .message(TOO_MANY_ROWS)
    .required(),
});

const weekOfRows = Joi.object({
  rowIds: Joi.array()
    .items(idField)
    .unique()
    .max(LIMITS.rotaRows)
    .message(TOO_MANY_ROWS)
    .required(),
  weekStart: dateField.required(),
});

const weekCount = Joi.number().integer().min(1).max(LIMITS.repeatedWeeks).required();

export const rotationSchema = Joi.object({ cycleWeeks: weekCount, weeks: weekCount });

export const repeatSchema = weekOfRows.concat(rotationSchema);

export const publishSchema = weekOfRows.keys({ withLater: Joi.boolean().default(false) });

const weekdays = [1, 2, 3, 4, 5, 6, 7].map((day) => [
  day,
  slotsUpTo(LIMITS.shiftsPerDay).required(),
]);

export const patternSchema = Joi.object({
  memberId: idField.required(),
  since: dateField.required().label('First day'),
  days: Joi.object(Object.fromEntries(weekdays)).allow(null).required(),
});

export const shiftSchema = Joi.object({ date: dateField.required(), slot: slotSchema.required() });

export const askSwapSchema = Joi.object({
  swapId: clientIdField.required(),
  takerId: idField.allow(null).required(),
  give: shiftSchema.required(),
  take: Joi.when('takerId', {
    is: null,
    then: Joi.valid(null),
    otherwise: shiftSchema.allow(null),
  }).default(null),
});

export const moveSwapSchema = Joi.object({
  swapId: idField.required(),
  status: Joi.valid('accepted', 'declined', 'approved', 'rejected', 'withdrawn').required(),
});

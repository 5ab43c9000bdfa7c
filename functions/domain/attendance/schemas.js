import Joi from 'joi';
import {
  timeZoneField,
  clockField,
  dateField,
  fileFormatField,
  minutesField,
  monthField,
  pastDateField,
  timeField,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { clientIdField, idField, nameField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg, t } from '../words.js';
import { parseCoordinates } from './coordinates.js';
import { WORST_ACCURACY_M } from './geo.js';

export const latitude = Joi.number().min(-90).max(90);
export const longitude = Joi.number().min(-180).max(180);
const note = textField.max(LIMITS.remarkLength).required().label('A note');
const RADIUS_ADVICE = msg('The radius is a whole number of metres, from 50 to 50,000.');
const radius = Joi.number()
  .integer()
  .min(50)
  .max(50_000)
  .messages({ '*': advice(RADIUS_ADVICE) });

const toPosition = (text, helpers) =>
  parseCoordinates(text) ??
  helpers.message(t('Give the latitude and then the longitude, like 40.7128, -74.0060.'));

export const punchNoteSchema = Joi.object({ note });

export const punchSchema = Joi.object({
  clientId: clientIdField.required(),
  kind: Joi.valid('in', 'out').required(),
  at: Joi.number().required(),
  lat: latitude.required(),
  lng: longitude.required(),
  accuracyM: Joi.number()
    .min(0)
    .max(WORST_ACCURACY_M)
    .message(advice(msg('The location was too vague. Try again in the open.')))
    .required(),
  note: note.allow(''),
  isBreak: Joi.valid(true).when('kind', { is: 'in', then: Joi.forbidden() }),
  isMocked: Joi.valid(true),
});

export const endRouteSchema = Joi.object({ sessionId: clientIdField.required() });

const workplace = Joi.object({
  officeName: nameField.required().label('thing|Name'),
  expectsReports: Joi.boolean().required(),
  workStart: clockField.required().label('noun|Start'),
  workEnd: clockField.required().label('noun|End'),
  workdays: Joi.array()
    .items(Joi.number().integer().min(1).max(7))
    .unique()
    .min(1)
    .required()
    .label('Working days'),
  holidays: Joi.array().items(dateField).unique().max(LIMITS.holidays).required().label('Holidays'),
  memberIds: Joi.array().items(idField).max(LIMITS.companyMembers).required(),
});

export const workplaceIdSchema = Joi.object({ workplaceId: idField.required() });

export const workplaceFormSchema = workplace.concat(workplaceIdSchema).keys({
  timeZone: Joi.string().required(),
  hasCircle: Joi.boolean(),
  position: Joi.when('hasCircle', {
    is: true,
    then: Joi.string().custom(toPosition).required(),
  }).label('The location'),
  radiusM: Joi.when('hasCircle', { is: true, then: radius.required() }),
  pickedHoliday: dateField.allow('').label('The holiday'),
});

export const saveWorkplaceSchema = workplace.concat(workplaceIdSchema).keys({
  timeZone: timeZoneField.required(),
  radiusM: radius.allow(null).required(),
  officeLat: latitude.required().when('radiusM', { is: null, then: Joi.allow(null) }),
  officeLng: longitude.required().when('radiusM', { is: null, then: Joi.allow(null) }),
});

const punchKind = Joi.valid('in', 'out');

export const correctionFields = {
  date: pastDateField.required().label('Date'),
  struck: Joi.object({
    kind: punchKind.required(),
    at: timeField.required(),
    clock: clockField.required(),
  })
    .allow(null)
    .default(null),
  punchKind: punchKind
    .required()
    .when('struck', { not: null, then: Joi.valid(null) })
    .messages({ 'any.only': advice(msg('Choose clock-in or clock-out.')) }),
  clock: Joi.when('punchKind', {
    is: null,
    then: Joi.any().empty(Joi.any()).default(''),
    otherwise: clockField.required(),
  }).label('Time'),
  reason: textField.required().label('Reason'),
};

export const correctionIdSchema = Joi.object({ correctionId: clientIdField.required() });

export const enterCorrectionSchema = correctionIdSchema.keys({
  memberId: idField.required(),
  fields: Joi.object(correctionFields).required(),
});

const hourRules = Joi.object({
  since: dateField.required().label('First day'),
  graceMinutes: minutesField.default(0),
  hasBreakButton: Joi.boolean().required(),
  breakMinutes: minutesField.default(0),
  weekStartsOn: Joi.number().integer().min(1).max(7).required(),
});

/** The rules that a form takes in hours, each with the most that it can be. */
export const MOST_HOURS = { breakAfter: 24, dailyAfter: 24, weeklyAfter: 168, leastRest: 24 };

const withThresholds = (fieldUpTo) =>
  hourRules.keys(
    Object.fromEntries(
      Object.entries(MOST_HOURS).map(([name, most]) => [
        name,
        fieldUpTo(most).allow(null).default(null),
      ]),
    ),
  );

/** 7.5, 7,5 and 7:30 are all 450. */
const toMinutes = (most) => (text, helpers) => {
  const [, whole, decimals = 0, rest = 0] =
    /^(\d+)(?:[.,](\d{1,2})|:([0-5]\d))?\s*h?$/i.exec(text) ?? [];
  const minutes = Math.round(Number(`${whole}.${decimals}`) * 60) + Number(rest);
  return minutes > 0 && minutes <= most * 60
    ? minutes
    : helpers.message(t('Give up to {most} hours, like 8 or 7:30, or leave it empty.', { most }));
};

export const hourRulesFormSchema = withThresholds((most) =>
  Joi.string().trim().empty('').custom(toMinutes(most)),
);

export const hourRulesSchema = withThresholds((most) =>
  Joi.number()
    .integer()
    .min(1)
    .max(most * 60),
);

export const timesheetSchema = Joi.object({
  month: monthField.required(),
  memberIds: Joi.array().items(idField).min(1).max(LIMITS.companyMembers).required(),
});

export const exportTimesheetSchema = Joi.object({
  month: monthField.required(),
  format: fileFormatField.required(),
});

// Shared by the forms and the server, so that both refuse the same input in the same words.
import { msg, t } from './words.js';

/** Words as a joi message. A schema serves every language, so they stay packed until a rule is broken. */
export const advice = (words) => `words:${encodeURIComponent(JSON.stringify(words))}`;

const NOT_VALID = advice(msg('{label} is not valid.'));

export const VALIDATION_OPTIONS = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.required': advice(msg('{label} is required.')),
    'string.empty': advice(msg('{label} is required.')),
    'string.max': advice(msg('{label} can be at most {limit} characters.')),
    'string.pattern.base': NOT_VALID,
    'array.min': advice(msg('{label}: choose at least {limit}.')),
    'array.max': advice(msg('{label}: choose at most {limit}.')),
    'any.only': NOT_VALID,
    'any.invalid': NOT_VALID,
    'array.unique': advice(msg('{label} has the same entry twice.')),
    'number.base': advice(msg('{label} must be a number.')),
    'number.integer': advice(msg('{label} must be a whole number.')),
    'number.min': advice(msg('{label} must be at least {limit}.')),
    'number.max': advice(msg('{label} can be at most {limit}.')),
    'string.min': advice(msg('{label} must have at least {limit} characters.')),
    'any.custom': '{#error.message}',
  },
};

function reword(report) {
  const [, packed] = /^words:(\S+)$/.exec(report) ?? [];
  if (!packed) return report;
  const { id, values } = JSON.parse(decodeURIComponent(packed));
  const { flags, local } = report;
  const label = flags.label ? t(flags.label) : local.label;
  return Object.assign(report, { message: t(id, { label, limit: local.limit, ...values }) });
}

/** The schema with its advice and labels in the reader's language. */
export const inPlainWords = (schema) => schema.error((reports) => reports.map(reword));

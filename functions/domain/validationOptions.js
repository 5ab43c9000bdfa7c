// Shared by the forms and the server, so that both refuse the same input in the same words.
import { msg, t } from './words.js';

/** Words as a joi message. A schema serves every language, so they stay packed until a rule is broken. */
export const advice = (words) => `words:${encodeURIComponent(JSON.stringify(words))}`;

export const VALIDATION_OPTIONS = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.required': advice(msg('{label} is required.')),
    'string.empty': advice(msg('{label} is required.')),
    'string.max': advice(msg('{label} can be at most {limit} characters.')),
    'string.pattern.base': advice(msg('{label} is not valid.')),
    'array.min': advice(msg('{label}: choose at least {limit}.')),
    'array.max': advice(msg('{label}: choose at most {limit}.')),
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

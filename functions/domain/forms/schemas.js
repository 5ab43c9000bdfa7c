import Joi from 'joi';
import { amountField, dateField, numberField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { mediaUrlsField } from '../media/schemas.js';
import { idField, nameField, textField } from '../schema.js';
import { advice } from '../validationOptions.js';
import { msg } from '../words.js';
import { FIELD_KINDS } from './kinds.js';

/** A signature is drawn in a box of this size, and stored as an SVG path of whole numbers. */
export const SIGNATURE = { width: 320, height: 140, longestPath: 8000 };

const optionsField = Joi.array()
  .items(Joi.string().trim().valid('').strip(), nameField)
  .min(2)
  .max(LIMITS.formOptions)
  .unique()
  .label('Choices')
  .messages({
    'array.min': advice(msg('Write at least two choices, one on each line.')),
    'array.includes': advice(
      msg('A choice can have {most} characters.', { most: LIMITS.nameLength }),
    ),
  });

const formFieldSchema = Joi.object({
  // It names a form's value, where a dot or a leading digit would mean something else.
  id: Joi.string()
    .pattern(/^f[0-9a-z]{1,32}$/)
    .required(),
  label: nameField.max(LIMITS.titleLength).required().label('Question'),
  isRequired: Joi.boolean().required(),
  options: Joi.when('kind', {
    is: 'choice',
    then: optionsField.required(),
    otherwise: Joi.any().strip(),
  }),
});

export const formFieldsOf = (kinds) =>
  Joi.array()
    .items(formFieldSchema.keys({ kind: Joi.valid(...kinds).required() }))
    .max(LIMITS.formFields)
    .unique('id')
    .label('Questions');

export const formFieldsField = formFieldsOf(Object.keys(FIELD_KINDS))
  .min(1)
  .message(advice(msg('Add at least one question.')))
  .required();

export const signatureField = Joi.object({
  path: Joi.string()
    .max(SIGNATURE.longestPath)
    .pattern(/^M[ML\d ]+$/),
  name: nameField,
}).xor('path', 'name');

const RULES = {
  text: () => textField.max(LIMITS.answerLength),
  number: () => numberField,
  amount: () => amountField,
  date: () => dateField,
  choice: ({ options }) => Joi.valid(...options),
  person: () => idField,
  signature: () => signatureField,
};

const NOTHING = Joi.alternatives(Joi.valid(null), Joi.string().trim().valid(''));

function ruleOf(field) {
  const { kind, isRequired } = field;
  if (kind === 'tick') {
    const ticked = Joi.valid(true).messages({ 'any.only': advice(msg('This must be ticked.')) });
    return isRequired ? ticked.required() : Joi.boolean().default(false);
  }
  if (FIELD_KINDS[kind].isMedia) {
    const urls = mediaUrlsField(LIMITS.recordPhotos);
    const added = urls.min(1).messages({ 'array.min': advice(msg('Add at least one.')) });
    return isRequired ? added.required() : urls;
  }
  const rule = RULES[kind](field).empty(NOTHING);
  return isRequired ? rule.required() : rule.default(null);
}

/** An amount is in the nearest `currency` above it. A question's own words never pass through joi. */
export const answerFieldOf = (field) => ruleOf(field).label('This answer');

export const answersFieldOf = (fields) =>
  Joi.object(Object.fromEntries(fields.map((field) => [field.id, answerFieldOf(field)])))
    // A draft may answer a question that has been taken out since.
    .prefs({ stripUnknown: true })
    .required();

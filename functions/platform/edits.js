import Joi from 'joi';

/** An action's schema for a whole record or, with `seen`, for its `ids` and the fields that changed. */
export function wholeOrEdit(schema, ids = []) {
  const fields = Object.keys(schema.describe().keys).filter((name) => !ids.includes(name));
  const edit = schema
    .fork(fields, (field) => field.optional())
    .keys({ seen: Joi.object() })
    .prefs({ noDefaults: true });
  return Joi.alternatives().conditional('.seen', {
    is: Joi.exist(),
    then: edit,
    otherwise: schema,
  });
}

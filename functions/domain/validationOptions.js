/** Shared by the forms and the server, so that both refuse the same input in the same words. */
export const VALIDATION_OPTIONS = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: {
    'any.required': '{#label} is required.',
    'string.empty': '{#label} is required.',
    'string.max': '{#label} can be at most {#limit} characters.',
    'string.pattern.base': '{#label} is not valid.',
    'array.min': '{#label}: choose at least {#limit}.',
    'array.max': '{#label}: choose at most {#limit}.',
    'any.custom': '{#error.message}',
  },
};

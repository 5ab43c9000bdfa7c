import { parseEmail, parsePhone } from '../directory/contact.js';
import { mostly } from '../sheets/columns.js';
import { msg } from '../words.js';
import { STAFF_FIELDS } from './staffFields.js';

const LAST_NAME_FIRST = /^[^,]+, ?(?!(Jr|Sr|I+|IV|PhD|MD|MBA|CPA|RN|Esq)\b)\p{Lu}[^,]*$/u;

function refineNames(mapping, { keys, valuesIn }) {
  const names = valuesIn(mapping.indexOf('name'));
  const isReversed = names.length > 0 && mostly(names, (text) => LAST_NAME_FIRST.test(text));
  const missing = ['firstName', 'lastName'].filter((field) => !mapping.includes(field));

  return mapping.map((field, column) => {
    if (field !== 'name') return field;
    if (isReversed) return 'reversedName';
    // Beside one half of a name, "Name" is the other half.
    return keys[column] === 'name' && missing.length === 1 ? missing[0] : field;
  });
}

export const STAFF_LAYOUT = {
  fields: STAFF_FIELDS,
  needs: [
    {
      fields: ['name', 'reversedName', 'firstName', 'lastName'],
      problem: msg('No column of names was recognised. Choose it under Columns.'),
    },
    {
      fields: ['email', 'phone', 'secondPhone', 'spareEmail', 'sparePhone'],
      problem: msg('No column of emails or phone numbers was recognised. Choose it under Columns.'),
    },
  ],
  refine: refineNames,
  isRecord: (cells, country) => cells.some((text) => parseEmail(text) || parsePhone(text, country)),
};

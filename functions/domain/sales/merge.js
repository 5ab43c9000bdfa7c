import { formatPhone } from '../directory/contact.js';
import { LIMITS } from '../limits.js';
import { formatMoney } from '../money.js';
import { Refusal } from '../refusal.js';
import { t } from '../words.js';

// Fields that belong together are taken from one record, by the first of them.
const PARTS = {
  leads: [
    ['name'],
    ['phone'],
    ['email'],
    ['company'],
    ['source'],
    ['amount', 'currency'],
    ['nextStep', 'nextDate'],
  ],
  customers: [['name'], ['phone'], ['email'], ['company'], ['address']],
};
const PERSON = ['name', 'phone', 'email'];

function textOf(field, record) {
  if (field === 'phone') return formatPhone(record.phone);
  return field === 'amount' ? formatMoney(record.amount, record.currency) : record[field];
}

function customerFields(kept, other, isOtherPerson) {
  const { name, phone, email } = other;
  const contacts = [
    ...kept.contacts,
    ...(isOtherPerson ? [{ name, title: '', phone, email }] : []),
    ...other.contacts,
  ];
  return {
    contacts: [
      ...new Map(contacts.map((one) => [String(PERSON.map((field) => one[field])), one])).values(),
    ],
    sharedIds: [...new Set([...kept.sharedIds, ...other.sharedIds])],
    contactedAt: Math.max(kept.contactedAt, other.contactedAt),
    fromLeadId: kept.fromLeadId ?? other.fromLeadId,
  };
}

/**
 * What changes in `kept` when `other` is merged into it. Its blanks are filled in. Another person
 * becomes a customer's contact, and whatever else differs goes into the note.
 */
export function mergedFields(collection, kept, other) {
  const differs = (field) => kept[field] && other[field] && kept[field] !== other[field];
  const isCustomer = collection === 'customers';
  const isOtherPerson = isCustomer && PERSON.some(differs);
  const parts = PARTS[collection].filter(([field]) => !(isOtherPerson && PERSON.includes(field)));
  const filled = parts.filter(([field]) => !kept[field]).flat();
  const leftOver = parts.filter(([field]) => differs(field)).map(([field]) => textOf(field, other));

  const fields = {
    ...Object.fromEntries(filled.map((field) => [field, other[field]])),
    ...(isCustomer && customerFields(kept, other, isOtherPerson)),
    note: [...new Set([kept.note, leftOver.join(', '), other.note])].filter(Boolean).join('\n'),
  };
  if (fields.note.length > LIMITS.textLength)
    throw new Refusal(t('Their notes are too long for one record. Shorten one first.'));
  if (fields.contacts?.length > LIMITS.customerContacts)
    throw new Refusal(
      t('A customer can have {most} contacts. Remove some first.', {
        most: LIMITS.customerContacts,
      }),
    );
  return fields;
}

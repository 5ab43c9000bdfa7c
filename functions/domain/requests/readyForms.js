import { msg } from '../words.js';

const question = (id, kind, label, isRequired = true) => ({
  id: `f${id}`,
  kind,
  label,
  isRequired,
});

/** Each reader has their words in their own language, until an admin edits the form. */
export const READY_FORMS = [
  {
    id: 'purchase',
    name: msg('Purchase'),
    questions: [
      question('what', 'text', msg('What to buy')),
      question('cost', 'amount', msg('Cost')),
      question('supplier', 'text', msg('Supplier'), false),
      question('needed', 'date', msg('Needed by'), false),
      question('quote', 'file', msg('noun|Quote'), false),
    ],
  },
  {
    id: 'overtime',
    name: msg('Overtime'),
    questions: [
      question('date', 'date', msg('Date')),
      question('hours', 'number', msg('Hours')),
      question('reason', 'text', msg('Reason')),
    ],
  },
  {
    id: 'home',
    name: msg('Working from home'),
    questions: [
      question('first', 'date', msg('First day')),
      question('last', 'date', msg('Last day')),
      question('reason', 'text', msg('Reason'), false),
    ],
  },
];

/** A company's stored forms, and the ready ones that it has never switched on. */
export const withReadyForms = (forms) => [
  ...READY_FORMS.map(
    (ready) => forms.find(({ id }) => id === ready.id) ?? { ...ready, version: 0, isOn: false },
  ),
  ...forms.filter(({ id }) => !READY_FORMS.some((ready) => ready.id === id)),
];

import { LIMITS } from '@muster/domain/limits';
import {
  BAD_FIRST_REVISIONS,
  BAD_LATER_REVISIONS,
  FIRST_REVISION,
  LATER_REVISION,
} from '../support/revisions.js';

const readers = { where: [['ownerId', 'in', ['owner']]], read: ['owner', 'manager', 'admin'] };
const CONTACT = { name: 'Nadia', company: '', phone: '+12015550123', note: '' };
const BAD_CONTACTS = [
  { name: '' },
  { company: 7 },
  { phone: 'call me' },
  { note: 'x'.repeat(LIMITS.textLength + 1) },
];

function ownedRecord(collection, content, { origin, bad, badCreates = [] }) {
  const spoilers = [
    ...bad,
    { ownerId: 'colleague' },
    { terms: 'n' },
    { terms: Array(LIMITS.recordTerms + 1).fill('n') },
  ];
  return {
    name: collection,
    path: `${collection}/one`,
    fields: { ownerId: 'owner', terms: ['n'], ...origin, ...content, ...FIRST_REVISION },
    change: { terms: [], ...content, ...LATER_REVISION },
    ...readers,
    create: ['owner'],
    update: ['owner'],
    badCreates: [...spoilers, ...badCreates, ...BAD_FIRST_REVISIONS],
    badUpdates: [...spoilers, ...BAD_LATER_REVISIONS],
  };
}

const lead = ownedRecord(
  'leads',
  { ...CONTACT, stage: 'new' },
  { bad: [...BAD_CONTACTS, { stage: 'converted' }] },
);
const order = {
  customerId: 'mine',
  customerName: 'Nadia',
  title: '',
  amount: 19.99,
  currency: 'USD',
  status: 'draft',
  closedAt: null,
};

export default [
  lead,
  {
    ...lead,
    name: 'converted lead',
    fields: { ...lead.fields, stage: 'converted' },
    create: undefined,
    update: undefined,
  },
  ownedRecord(
    'customers',
    { ...CONTACT, address: '' },
    {
      origin: { fromLeadId: null },
      bad: [...BAD_CONTACTS, { address: 7 }],
      badCreates: [{ fromLeadId: 'one' }],
    },
  ),
  {
    ...ownedRecord('orders', order, {
      bad: [
        { customerId: 'theirs' },
        { customerName: '' },
        { title: 7 },
        { amount: 0 },
        { amount: 1.005 },
        { amount: LIMITS.amount },
        { amount: '5' },
        { currency: 'UDS' },
        { status: 'won' },
        { status: 'paid', closedAt: 1000 },
        { closedAt: 1000 },
        { status: 'won', closedAt: Date.parse('0001-01-02') },
        { status: 'won', closedAt: Date.parse('2072-12-31') },
      ],
    }),
    given: {
      'customers/mine': { ownerId: 'owner', name: 'Nadia' },
      'customers/theirs': { ownerId: 'colleague', name: 'Other' },
    },
  },
  {
    name: 'sales summary',
    path: 'salesSummaries/owner',
    fields: { ownerId: 'owner' },
    change: { stages: {} },
    ...readers,
  },
  {
    name: 'everyone’s sales summaries',
    path: 'salesSummaries/owner',
    fields: { ownerId: 'owner' },
    get: readers.read,
    list: ['admin'],
  },
];

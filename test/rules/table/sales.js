import { LIMITS } from '@muster/domain/limits';
import {
  BAD_FIRST_REVISIONS,
  BAD_LATER_REVISIONS,
  FIRST_REVISION,
  LATER_REVISION,
} from '../support/revisions.js';
import { CLIENT_ID, serverOnly } from '../support/rows.js';

const readers = { where: [['ownerId', 'in', ['owner']]], read: ['owner', 'manager', 'admin'] };
const CONTACT = { name: 'Nadia', company: '', phone: '+12015550123;ext=45', email: '', note: '' };
const BAD_CONTACTS = [
  { name: '' },
  { company: 7 },
  { phone: 'call me' },
  { email: 7 },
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
  {
    ...CONTACT,
    stage: 'new',
    source: '',
    amount: 19.99,
    currency: 'USD',
    lostReason: '',
    nextStep: 'Call',
    nextDate: '2027-01-08',
  },
  {
    origin: { customerId: null },
    bad: [
      ...BAD_CONTACTS,
      { stage: 'converted' },
      { source: 7 },
      { amount: -1 },
      { amount: null },
      { currency: null },
      { lostReason: 7 },
      { nextStep: 7 },
      { nextDate: 'soon' },
    ],
    badCreates: [{ customerId: 'one' }],
  },
);
const customer = ownedRecord(
  'customers',
  { ...CONTACT, address: '', contacts: [] },
  {
    origin: { fromLeadId: null, sharedIds: [], contactedAt: 0 },
    bad: [
      ...BAD_CONTACTS,
      { address: 7 },
      { contacts: 'Ida' },
      { contacts: Array(LIMITS.customerContacts + 1).fill({}) },
    ],
    badCreates: [{ fromLeadId: 'one' }, { sharedIds: ['colleague'] }, { contactedAt: 1000 }],
  },
);
const order = {
  customerId: 'mine',
  customerName: 'Nadia',
  title: '',
  date: '2027-01-08',
  lines: [],
  amount: 19.99,
  currency: 'USD',
  status: 'draft',
  closedAt: null,
};

const PHOTO = `media:${CLIENT_ID}?kind=image`;

/** A customer that the colleague has visited, and all that is read through it. */
function rowsOfCustomer(state, sharedIds) {
  const stored = { ...customer.fields, sharedIds, contactedAt: 1000 };
  const read = [...readers.read, ...sharedIds];
  const entry = {
    collection: 'customers',
    recordId: 'mine',
    authorId: 'colleague',
    mediaUrls: [PHOTO],
  };
  const given = { 'customers/mine': stored };
  const equalTo = (fields) => Object.entries(fields).map(([name, value]) => [name, '==', value]);
  const rows = {
    customer: {
      ...customer,
      fields: stored,
      create: undefined,
      badCreates: [],
      badUpdates: [],
      read: undefined,
      get: read,
      list: readers.read,
    },
    order: {
      path: 'orders/one',
      fields: { ownerId: 'owner', customerId: 'mine' },
      where: equalTo({ customerId: 'mine' }),
      given,
      read,
    },
    note: {
      path: 'activities/one',
      fields: { ...entry, kind: 'note' },
      change: { text: 'Changed' },
      where: equalTo({ collection: 'customers', recordId: 'mine' }),
      given,
      read,
    },
    'own visit': {
      path: 'activities/one',
      fields: { ...entry, kind: 'visit' },
      where: equalTo({ authorId: 'colleague', kind: 'visit' }),
      given,
      get: [...readers.read, 'colleague'],
      list: ['colleague', 'admin'],
    },
    photo: {
      path: `media/${CLIENT_ID}`,
      fields: { uploaderId: 'manager', parent: 'activities/one', url: PHOTO },
      given: { ...given, 'activities/one': { ...entry, authorId: 'manager', kind: 'visit' } },
      get: read,
    },
  };
  return Object.entries(rows).map(([name, row]) => ({ ...row, name: `${name}, ${state}` }));
}

export default [
  ...rowsOfCustomer('while a customer is shared', ['colleague']),
  ...rowsOfCustomer('after a customer’s sharing has ended', []),
  {
    name: 'customers that are shared with a colleague',
    path: 'customers/one',
    fields: { ownerId: 'owner', sharedIds: ['colleague'] },
    where: [['sharedIds', 'array-contains', 'colleague']],
    get: [...readers.read, 'colleague'],
    list: ['colleague', 'admin'],
  },
  {
    ...customer,
    name: 'customer under the id of a deleted one',
    given: { 'salesBin/customers-one': { ownerId: 'colleague' } },
    create: undefined,
    badCreates: [],
    badUpdates: [],
  },
  {
    name: 'deleted sales record',
    path: 'salesBin/leads-one',
    fields: { ownerId: 'owner' },
    where: [['ownerId', '==', 'owner']],
    read: ['owner'],
  },
  {
    name: 'sales record that is gone',
    path: 'members/owner/salesGone/leads-one',
    fields: {},
    read: ['owner'],
  },
  serverOnly('salesImports/owner'),
  serverOnly('counters/orders'),
  lead,
  {
    ...lead,
    name: 'converted lead',
    fields: { ...lead.fields, stage: 'converted' },
    create: undefined,
    update: undefined,
  },
  customer,
  {
    ...ownedRecord('orders', order, {
      origin: { number: null },
      badCreates: [{ number: 7 }],
      bad: [
        { date: '2027-13-01' },
        { lines: 'two' },
        { lines: Array(LIMITS.orderLines + 1).fill({}) },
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

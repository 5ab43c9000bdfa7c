import { msg } from '../words.js';

export const LEAD_STAGES = {
  new: { label: msg('New') },
  contacted: { label: msg('Contacted') },
  qualified: { label: msg('Qualified') },
  converted: { label: msg('Converted') },
  lost: { label: msg('Lost') },
};

export const OPEN_STAGES = ['new', 'contacted', 'qualified'];

export const ORDER_STATUSES = {
  draft: { label: msg('Draft') },
  won: { label: msg('Won') },
  lost: { label: msg('Lost') },
};

/** By collection: the field that its list filters by. */
export const SALES_KINDS = {
  leads: { filterField: 'stage' },
  customers: {},
  orders: { filterField: 'status' },
};

const NO_CONTACT = { company: '', phone: '', email: '', note: '' };

/** By collection: what a record holds until something is given. A `contactedAt` of 0 is never. */
export const BLANK_RECORDS = {
  leads: {
    ...NO_CONTACT,
    stage: 'new',
    source: '',
    amount: null,
    currency: null,
    lostReason: '',
    nextStep: '',
    nextDate: '',
    customerId: null,
  },
  customers: {
    ...NO_CONTACT,
    address: '',
    contacts: [],
    fromLeadId: null,
    sharedIds: [],
    contactedAt: 0,
  },
  orders: { title: '', lines: [], number: null, status: 'draft', closedAt: null },
};

export const isOpenLead = ({ stage }) => OPEN_STAGES.includes(stage);

export const isStepDue = (lead, today) =>
  isOpenLead(lead) && lead.nextDate !== '' && lead.nextDate <= today;

/** A lead or customer in a sentence. */
export const partyNameOf = ({ name, company }) => company || name;

export const BIN_DAYS = 30;

const stepDateOf = (lead) => (isOpenLead(lead) && lead.nextDate) || 'never';

export const soonestStepFirst = (leads) =>
  [...leads].sort((a, b) => (stepDateOf(a) > stepDateOf(b)) - (stepDateOf(a) < stepDateOf(b)));

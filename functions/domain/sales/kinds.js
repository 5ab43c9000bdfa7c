import { msg } from '../words.js';

export const LEAD_STAGES = {
  new: { label: msg('New') },
  contacted: { label: msg('Contacted') },
  qualified: { label: msg('Qualified') },
  converted: { label: msg('Converted') },
  lost: { label: msg('Lost') },
};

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

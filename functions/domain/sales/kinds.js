export const LEAD_STAGES = {
  new: { label: 'New' },
  contacted: { label: 'Contacted' },
  qualified: { label: 'Qualified' },
  converted: { label: 'Converted' },
  lost: { label: 'Lost' },
};

export const ORDER_STATUSES = {
  draft: { label: 'Draft' },
  won: { label: 'Won' },
  lost: { label: 'Lost' },
};

/** By collection: the field that its list filters by. */
export const SALES_KINDS = {
  leads: { filterField: 'stage' },
  customers: {},
  orders: { filterField: 'status' },
};

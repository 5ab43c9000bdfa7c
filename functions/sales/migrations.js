import { dateAt } from '@muster/domain/calendar';
import { pick } from '@muster/domain/edits';
import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { fetchRow } from '../platform/database.js';

const DERIVED = {
  leads: ({ id, stage }) => ({ customerId: stage === 'converted' ? id : null }),
  customers: () => ({}),
  async orders({ createdAt, closedAt }, company) {
    const { timeZone } = await fetchRow(company);
    // Format 1 took a closing date in any year.
    const isEarlier = closedAt < createdAt && closedAt >= Date.UTC(2000, 1);
    return { date: dateAt(isEarlier ? closedAt : createdAt, timeZone) };
  },
};

/** Records of format 1 get the fields that they lack. Its orders stay without a number. */
export const addSalesFields = Object.entries(BLANK_RECORDS).map(([collection, blank]) => ({
  name: `${collection}-fields`,
  collection,
  async change(record, { ref }) {
    const fields = { ...blank, ...(await DERIVED[collection](record, ref.parent.parent)) };
    const missing = Object.keys(fields).filter((name) => !(name in record));
    return missing.length > 0 ? pick(fields, missing) : null;
  },
}));

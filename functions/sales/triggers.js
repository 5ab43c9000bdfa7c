// A change of owner, and an import, see to the summaries themselves.
import { toRow } from '@muster/domain/storedTimes';
import { companyRef, fetchRow } from '../platform/database.js';
import { onDocumentWritten } from '../platform/triggers.js';
import { noteStage } from './activities.js';
import { numberOrder, renameInOrders } from './orders.js';
import { binRef, leadAt } from './records.js';
import { recountLeads, totalWonOrders } from './summaries.js';

/** Calls `update(company, { before, after, versions })` when one of `fields` changes. `versions` are those that exist. */
const onChangeOf = (collection, fields, update) =>
  onDocumentWritten(
    { document: `companies/{companyId}/${collection}/{id}` },
    async ({ params, data }) => {
      const [before, after] = [data.before, data.after].map((version) =>
        version.exists ? toRow(version) : null,
      );
      if (fields.some((field) => before?.[field] !== after?.[field]))
        await update(companyRef(params.companyId), {
          before,
          after,
          versions: [before, after].filter(Boolean),
        });
    },
  );

/** Only the undoing of an import deletes a lead past the bin. */
const isPartOfImport = async (company, { before, after }) =>
  after
    ? Boolean(after.importedAt) && after.importedAt !== before?.importedAt
    : !(await fetchRow(binRef(company, leadAt(before.id))));

export const onLeadWritten = onChangeOf(
  'leads',
  ['stage', 'amount', 'currency'],
  async (company, change) => {
    const { before, after, versions } = change;
    if (await isPartOfImport(company, change)) return;
    if (before && after && before.stage !== after.stage) await noteStage(company, after);
    await recountLeads(company, versions);
  },
);

export const onCustomerWritten = onChangeOf(
  'customers',
  ['name'],
  async (company, { before, after }) => {
    if (before && after) await renameInOrders(company, after.id);
  },
);

export const onOrderWritten = onChangeOf(
  'orders',
  ['status', 'amount', 'currency', 'closedAt'],
  async (company, { before, after, versions }) => {
    await totalWonOrders(company, versions);
    if (!before && !after.number) await numberOrder(company, after.id);
  },
);

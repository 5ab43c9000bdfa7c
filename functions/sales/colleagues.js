import { resolveEdit } from '@muster/domain/edits';
import { partyNameOf } from '@muster/domain/sales/kinds';
import { passOnSchema, shareSchema } from '@muster/domain/sales/schemas';
import { msg, t } from '@muster/domain/words';
import { fetchActiveMembers } from '../directory/members.js';
import { notify } from '../notifications/notify.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { runJobNow, scheduleJob } from '../platform/jobs.js';
import { writeActivity } from './activities.js';
import { retotalJob, retotalSales } from './jobs.js';
import {
  changeOrdersAndLeads,
  changeRecord,
  checkOpen,
  checkOwn,
  customerAt,
  fetchBelongings,
  isOwnerOrAbove,
  leadAt,
  markGone,
  refTo,
} from './records.js';

const noticeOf = (company, { collection }, record, notice) => ({
  companyId: company.id,
  key: `${collection}-${record.id}-${record.updatedAt}`,
  kind: 'sales',
  body: partyNameOf(record),
  path: `/${collection}/${record.id}`,
  ...notice,
});

async function pass(transaction, call) {
  const {
    input: { toId, ...place },
    caller,
    company,
  } = call;
  const record = await fetchRow(refTo(company, place), transaction);
  checkOpen(record);
  const { ownerId, sharedIds } = record;
  if (ownerId === toId) return;
  if (!(await isOwnerOrAbove(call, record)))
    throw denied(t('Only its owner and their managers can pass it on.'));
  await fetchActiveMembers(company, [toId], { transaction });

  const belongings = await fetchBelongings(company, place, transaction);
  changeRecord(transaction, company, place, {
    ownerId: toId,
    ...(sharedIds && { sharedIds: sharedIds.filter((id) => id !== toId) }),
  });
  changeOrdersAndLeads(transaction, company, belongings, { ownerId: toId });
  for (const passed of [place, ...belongings.leadIds.map(leadAt)])
    markGone(transaction, company, passed, [ownerId]);
  writeActivity(transaction, company, place, { kind: 'passed', authorId: caller.id, toId });
  scheduleJob(transaction, retotalJob(company, `${place.id}-${toId}`, [ownerId, toId]));
  const title =
    place.collection === 'leads'
      ? msg('{name} passed a lead to you', { name: caller.name })
      : msg('{name} passed a customer to you', { name: caller.name });
  if (toId !== caller.id)
    notify(transaction, noticeOf(company, place, record, { memberIds: [toId], title }));
}

/** A customer takes its orders along, and the leads that it came from. */
export const passOn = action({ schema: passOnSchema }, async (call) => {
  await inTransaction((transaction) => pass(transaction, call));
  await runJobNow(retotalJob(call.company, `${call.input.id}-${call.input.toId}`), retotalSales);
});

export const share = action(
  { schema: shareSchema },
  ({ input: { id, seen, ...changes }, caller, company }) =>
    inTransaction(async (transaction) => {
      const place = customerAt(id);
      const customer = await fetchRow(refTo(company, place), transaction);
      checkOwn(customer, caller);
      const sharedIds = resolveEdit(customer, { changes, seen }).sharedIds.filter(
        (each) => each !== caller.id,
      );
      const addedIds = sharedIds.filter((each) => !customer.sharedIds.includes(each));
      await fetchActiveMembers(company, addedIds, { field: 'sharedIds', transaction });

      changeRecord(transaction, company, place, { sharedIds });
      markGone(
        transaction,
        company,
        place,
        customer.sharedIds.filter((each) => !sharedIds.includes(each)),
      );
      const title = msg('{name} shared a customer with you', { name: caller.name });
      if (addedIds.length > 0)
        notify(transaction, noticeOf(company, place, customer, { memberIds: addedIds, title }));
    }),
);

import { chunk } from '@muster/domain/lists';
import { recordTerms } from '@muster/domain/search/records';
import { fetchIds, fetchRow, fetchRowsById, inTransaction } from '../platform/database.js';

// A commit may change 10 MiB, which counts the index entries of each order's terms.
const ORDERS_PER_COMMIT = 25;

const FIRST_NUMBER = 1001;

const changeOrder = (transaction, company, order, fields) =>
  transaction.update(company.collection('orders').doc(order.id), {
    ...fields,
    terms: recordTerms('orders', { ...order, ...fields }),
  });

const renameIn = (company, customerId, orderIds) =>
  inTransaction(async (transaction) => {
    const customer = await fetchRow(company.collection('customers').doc(customerId), transaction);
    if (!customer) return;

    for (const order of await fetchRowsById(company.collection('orders'), orderIds, transaction)) {
      if (order?.customerId === customerId && order.customerName !== customer.name)
        changeOrder(transaction, company, order, { customerName: customer.name });
    }
  });

/** Orders carry their customer's name, for lists and search. */
export async function renameInOrders(company, id) {
  const orderIds = await fetchIds(company.collection('orders').where('customerId', '==', id));
  for (const some of chunk(orderIds, ORDERS_PER_COMMIT)) await renameIn(company, id, some);
}

export const orderCounterRef = (company) => company.collection('counters').doc('orders');

/** A company's orders are numbered as they reach the server, and no number is given twice. */
export const numberOrder = (company, id) =>
  inTransaction(async (transaction) => {
    const order = await fetchRow(company.collection('orders').doc(id), transaction);
    if (!order || order.number) return;
    const { next: number = FIRST_NUMBER } =
      (await fetchRow(orderCounterRef(company), transaction)) ?? {};
    transaction.set(orderCounterRef(company), { next: number + 1 });
    changeOrder(transaction, company, order, { number });
  });

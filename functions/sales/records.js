// A `place` names a record, as `{ collection, id }`.
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { hasRole } from '@muster/domain/roles';
import { recordTerms } from '@muster/domain/search/records';
import { t } from '@muster/domain/words';
import { fetchIdsUnder } from '../directory/chains.js';
import { denied } from '../platform/callable.js';
import { fetchIds, fetchRow, serverTime, stored } from '../platform/database.js';

export const placeIn = (collection) => (id) => ({ collection, id });

export const leadAt = placeIn('leads');

export const customerAt = placeIn('customers');

export const refTo = (company, { collection, id }) => company.collection(collection).doc(id);

export const ownedBy = (company, collection, ownerId) =>
  company.collection(collection).where('ownerId', '==', ownerId);

export const activitiesAt = (company, { collection, id }) =>
  company
    .collection('activities')
    .where('collection', '==', collection)
    .where('recordId', '==', id);

/** Holds a deleted record, and the place `to` which its history has gone. */
export const binRef = (company, { collection, id }) =>
  company.collection('salesBin').doc(`${collection}-${id}`);

export const goneRef = (company, memberId, { collection, id }) =>
  company.collection(`members/${memberId}/salesGone`).doc(`${collection}-${id}`);

/** A device reads only what has changed, so it must be told of a record that it may see no more. */
export function markGone(writer, company, { collection, id }, memberIds) {
  for (const memberId of memberIds)
    writer.set(goneRef(company, memberId, { collection, id }), {
      collection,
      recordId: id,
      updatedAt: serverTime(),
    });
}

export const changeRecord = (writer, company, place, fields) =>
  writer.update(refTo(company, place), stored({ ...fields, updatedAt: serverTime() }));

export const createRecord = (writer, company, place, record) =>
  writer.create(
    refTo(company, place),
    stored({
      revision: 1,
      createdAt: serverTime(),
      ...record,
      terms: recordTerms(place.collection, record),
      updatedAt: serverTime(),
    }),
  );

/** `{ place, record }` of what a lead or customer has become, after any conversion and merges, or null. */
export async function fetchRemaining(company, place, transaction) {
  const record = await fetchRow(refTo(company, place), transaction);
  const next = record
    ? record.customerId && customerAt(record.customerId)
    : (await fetchRow(binRef(company, place), transaction))?.to;
  return next ? fetchRemaining(company, next, transaction) : record && { place, record };
}

/** The ids of what goes wherever a record goes: `{ activityIds, orderIds, leadIds }`. */
export async function fetchBelongings(company, place, transaction) {
  const idsIn = (query) => fetchIds(query.limit(LIMITS.movedAtOnce + 1), transaction);
  const ofCustomer = (collection) =>
    place.collection === 'customers'
      ? idsIn(company.collection(collection).where('customerId', '==', place.id))
      : [];
  const lists = await Promise.all([
    idsIn(activitiesAt(company, place)),
    ofCustomer('orders'),
    ofCustomer('leads'),
  ]);
  if (lists.flat().length > LIMITS.movedAtOnce)
    throw new Refusal(
      t('It has more than {most, number} orders and entries, too many to move at once.', {
        most: LIMITS.movedAtOnce,
      }),
    );
  const [activityIds, orderIds, leadIds] = lists;
  return { activityIds, orderIds, leadIds };
}

export function moveActivities(writer, company, activityIds, { collection, id: recordId }) {
  for (const id of activityIds)
    writer.update(company.collection('activities').doc(id), { collection, recordId });
}

export function changeOrdersAndLeads(writer, company, { orderIds, leadIds }, fields) {
  for (const id of orderIds) writer.update(company.collection('orders').doc(id), fields);
  for (const id of leadIds) changeRecord(writer, company, leadAt(id), fields);
}

export const noLongerThere = () =>
  new Refusal(t('It was deleted or merged.'), { code: 'not-found' });

/** A converted lead follows its customer. */
export function checkOpen(record) {
  if (!record) throw noLongerThere();
  if (record.stage === 'converted') throw new Refusal(t('This lead is a customer now.'));
}

export function checkOwn(record, caller) {
  if (record && record.ownerId !== caller.id) throw denied(t('Only its owner can do this.'));
  checkOpen(record);
}

export const isOwnerOrAbove = async ({ company, caller }, { ownerId }) =>
  ownerId === caller.id ||
  hasRole(caller, 'admin') ||
  (await fetchIdsUnder(company, [caller.id])).includes(ownerId);

/** The owners that a call's `whose` means, or null for everyone. */
export async function fetchOwnerIds({ input: { whose }, caller, company }) {
  if (whose === 'everyone') {
    if (hasRole(caller, 'admin')) return null;
    throw denied(t('Only admins can see everyone’s records.'));
  }
  return [caller.id, ...(whose === 'team' ? await fetchIdsUnder(company, [caller.id]) : [])];
}

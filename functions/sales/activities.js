// The history of a lead or customer. Only the server writes it, since several people add to one.
import { Refusal } from '@muster/domain/refusal';
import { partyNameOf } from '@muster/domain/sales/kinds';
import {
  activityIdSchema,
  addActivitySchema,
  editActivitySchema,
} from '@muster/domain/sales/schemas';
import { DAY } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { scheduleMediaCheck } from '../media/jobs.js';
import { action, denied } from '../platform/callable.js';
import { fetchRow, fetchRows, inTransaction, stored } from '../platform/database.js';
import { isRepeat, requestMark } from '../platform/repeats.js';
import {
  activitiesAt,
  changeRecord,
  fetchRemaining,
  goneRef,
  isOwnerOrAbove,
  leadAt,
  noLongerThere,
} from './records.js';

const VISITS_AWAITED_FOR = 30 * DAY;

const placeOf = ({ collection, recordId }) => ({ collection, id: recordId });

export function writeActivity(writer, company, { collection, id: recordId }, { id, ...fields }) {
  const activities = company.collection('activities');
  const { kind, stage } = fields;
  const isContact = kind === 'call' || kind === 'visit' || stage === 'converted';
  writer.set(
    id ? activities.doc(id) : activities.doc(),
    stored({ at: Date.now(), text: '', mediaUrls: [], ...fields, collection, recordId, isContact }),
  );
}

export function deleteActivity(writer, company, { id, mediaUrls }) {
  writer.delete(company.collection('activities').doc(id));
  for (const url of mediaUrls)
    scheduleMediaCheck(writer, { companyId: company.id, url, dueAt: Date.now() });
}

/** A customer was last contacted at its latest call or visit, or when it was converted. */
const noteLastContact = (company, from) =>
  inTransaction(async (transaction) => {
    const { place, record } = (await fetchRemaining(company, from, transaction)) ?? {};
    if (place?.collection !== 'customers') return;
    const contacts = activitiesAt(company, place).where('isContact', '==', true);
    const [{ at: contactedAt = 0 } = {}] = await fetchRows(
      contacts.orderBy('at', 'desc').limit(1),
      transaction,
    );
    if (contactedAt !== record.contactedAt)
      changeRecord(transaction, company, place, { contactedAt });
  });

const mayRead = (call, record) =>
  record.sharedIds?.includes(call.caller.id) || isOwnerOrAbove(call, record);

/** A phone in the field may not have heard that its customer has passed to someone else. */
async function hasLatelyLost({ company, caller }, places) {
  const marks = await Promise.all(
    places.map((place) => fetchRow(goneRef(company, caller.id, place))),
  );
  return marks.some((mark) => mark?.updatedAt > Date.now() - VISITS_AWAITED_FOR);
}

async function add(transaction, call) {
  const {
    input: { activityId: id, writeId, ...given },
    caller,
    company,
  } = call;
  if (isRepeat(await fetchRow(company.collection('activities').doc(id), transaction), call)) return;
  const { place, record } = (await fetchRemaining(company, placeOf(given), transaction)) ?? {};
  if (!record)
    throw new Refusal(t('Its lead or customer was deleted. Send it again once that is restored.'));
  const mayAdd =
    (await mayRead(call, record)) ||
    (given.kind === 'visit' && (await hasLatelyLost(call, [placeOf(given), place])));
  if (!mayAdd) throw denied(t('Its lead or customer is not yours, or shared with you.'));

  // A device's clock may run ahead.
  const ahead = Math.max((given.leftAt ?? given.at) - Date.now(), 0);
  writeActivity(transaction, company, place, {
    ...given,
    ...requestMark(call),
    id,
    clientId: writeId,
    authorId: caller.id,
    name: partyNameOf(record),
    at: Math.min(given.at, given.leftAt ?? given.at) - ahead,
    leftAt: given.leftAt && given.leftAt - ahead,
  });
}

export const addActivity = action({ schema: addActivitySchema }, async (call) => {
  await inTransaction((transaction) => add(transaction, call));
  await noteLastContact(call.company, placeOf(call.input));
});

/** Calls `write(transaction, ref, activity)` for one that the caller typed. Resolves to it, or to null if it is gone. */
const withOwnActivity = (call, write) =>
  inTransaction(async (transaction) => {
    const { input, caller, company } = call;
    const ref = company.collection('activities').doc(input.activityId);
    const activity = await fetchRow(ref, transaction);
    if (!activity) return null;
    const remaining = await fetchRemaining(company, placeOf(activity), transaction);
    const isOwn =
      activity.clientId &&
      activity.authorId === caller.id &&
      remaining &&
      (await mayRead(call, remaining.record));
    if (!isOwn) throw denied(t('You can change only what you have written yourself.'));
    write(transaction, ref, activity);
    return activity;
  });

export const editActivity = action({ schema: editActivitySchema }, async (call) => {
  const fields = stored({ text: call.input.text, editedAt: Date.now() });
  if (!(await withOwnActivity(call, (transaction, ref) => transaction.update(ref, fields))))
    throw noLongerThere();
});

export const removeActivity = action({ schema: activityIdSchema }, async (call) => {
  const removed = await withOwnActivity(call, (transaction, ref, activity) =>
    deleteActivity(transaction, call.company, activity),
  );
  if (removed) await noteLastContact(call.company, placeOf(removed));
});

export async function noteStage(company, { id, ownerId, stage, lostReason, updatedAt }) {
  await inTransaction(async (transaction) => {
    const remaining = await fetchRemaining(company, leadAt(id), transaction);
    if (!remaining) return;
    writeActivity(transaction, company, remaining.place, {
      id: `${id}-${stage}-${Math.round(updatedAt)}`,
      kind: 'stage',
      authorId: ownerId,
      at: updatedAt,
      stage,
      text: stage === 'lost' ? lostReason : '',
    });
  });
  if (stage === 'converted') await noteLastContact(company, leadAt(id));
}

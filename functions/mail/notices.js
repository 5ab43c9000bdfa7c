import { MAIL_PROBLEMS } from '@muster/domain/mail/problems';
import { HOUR } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { notify } from '../notifications/notify.js';
import { settleNotices, withdrawNotices } from '../notifications/settle.js';

// Mail can be dated before the sync that missed it, by a slow filter or a slow clock.
const ARRIVAL_MARGIN = HOUR;

// A server is often away for a moment.
const LONGEST_UNTOLD_OUTAGE = HOUR;

const topicOf = (memberId) => `mail/${memberId}`;

function tell(writer, company, { memberId }, { key, ...words }) {
  notify(writer, {
    companyId: company.id,
    key: `mail/${memberId}/${key}`,
    topic: topicOf(memberId),
    memberIds: [memberId],
    kind: 'mail',
    path: '/mail',
    ...words,
  });
}

/** Old mail that only moves up into the list, or whose sender became the manager, is no news. */
function deservesPush(item, { listed, lastSyncAt }) {
  const before = listed[item.id];
  if (!item.important || before?.important) return false;
  return before ? !item.isFromManager : item.receivedAt > lastSyncAt - ARRIVAL_MARGIN;
}

/** Tells of the `items` that have become important since `account` was last synced. */
export function remindOfNew(writer, company, account, items) {
  for (const item of items.filter((each) => deservesPush(each, account))) {
    const title = msg('Important mail from {name}', { name: item.fromName || item.from });
    tell(writer, company, account, { key: item.id, title, body: item.subject });
  }
}

const hasStopped = ({ syncState, lastSyncAt, lastTryAt }) =>
  syncState === 'auth_error' || lastTryAt - lastSyncAt > LONGEST_UNTOLD_OUTAGE;

export function tellIfStopped(writer, company, before, failure) {
  if (hasStopped(before) || !hasStopped({ ...before, ...failure })) return;
  tell(writer, company, before, {
    key: `stopped/${before.lastSyncAt}`,
    title: msg('Mail reminders have stopped'),
    body: MAIL_PROBLEMS[failure.problem].message,
    asksToAct: true,
  });
}

/** For an account, as it was, that has now synced. */
export async function settleStop(company, before) {
  if (hasStopped(before))
    await settleNotices(company, topicOf(before.memberId), { isClosed: true });
}

export const withdrawReminders = (company, memberId) => withdrawNotices(company, topicOf(memberId));

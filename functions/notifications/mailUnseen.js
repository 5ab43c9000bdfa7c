// A member's queue holds ids and no text, and has a job for as long as it holds anything.
import { UNSEEN_MAIL } from '@muster/domain/notifications/kinds';
import { quietEndsAt, wordingFor } from '@muster/domain/notifications/settings';
import { HOUR, MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { companyRef, fetchRow, inTransaction, stored } from '../platform/database.js';
import { scheduleJob } from '../platform/jobs.js';
import { inLocale } from '../platform/languages.js';
import { logFailure } from '../platform/log.js';
import { fetchMailReaders, mailEntries, withoutPush } from './mailReaders.js';
import { describeUnseen } from './unseen.js';

const UNSEEN_FOR = 15 * MINUTE;
const GIVE_UP_AFTER = 48 * HOUR;
const MOST_ITEMS = 100;
const QUEUES_AT_ONCE = 25;

const queueRef = (company, memberId) => company.collection('mailQueues').doc(memberId);

/** `change(queue)` gives new `items` and, in `restsUntilAt`, the earliest time for the next mail. */
const changeQueue = (company, memberId, change) =>
  inTransaction(async (transaction) => {
    const ref = queueRef(company, memberId);
    const before = (await fetchRow(ref, transaction)) ?? { items: [], restsUntilAt: 0 };
    const { items, restsUntilAt = before.restsUntilAt, needsJob = true } = change(before);
    transaction.set(ref, stored({ items, restsUntilAt }));
    if (!needsJob || items.length === 0) return;
    scheduleJob(transaction, {
      companyId: company.id,
      kind: 'mailUnseen',
      key: memberId,
      dueAt: Math.max(items[0].at + UNSEEN_FOR, restsUntilAt),
      data: { memberId },
    });
  });

/** Notes a message or a notice for those of these members who get no push. */
export async function queueUnseen(company, memberIds, { id, messagePath = null }) {
  const item = { id, messagePath, at: Date.now() };
  await pLimit(QUEUES_AT_ONCE).map(await withoutPush(company, memberIds), (memberId) =>
    changeQueue(company, memberId, ({ items }) => ({
      items: [...items.filter((other) => other.id !== id), item].slice(-MOST_ITEMS),
      needsJob: items.length === 0,
    })),
  );
}

/** Resolves to whether there was anything to mail. */
async function mailItems(company, reader, items, now) {
  const { settings } = reader;
  const unseen = await Promise.all(items.map((item) => describeUnseen(company, reader.id, item)));
  const entries = unseen.flatMap((notification) => {
    const wording = notification && wordingFor(notification, settings, now);
    return wording ? { ...wording, path: settings.hidePreviews ? '/' : notification.path } : [];
  });
  if (entries.length === 0) return false;

  await mailEntries(reader, {
    subject: t(
      '{count, plural, one {# thing that you have not seen in Muster} other {# things that you have not seen in Muster}}',
      { count: entries.length },
    ),
    entries,
    footer: t('Open Muster to answer. You can turn these mails off under Me → Notifications.'),
  });
  return true;
}

export async function mailUnseen({ companyId, memberId, now }) {
  const company = companyRef(companyId);
  const [queue, [reader]] = await Promise.all([
    fetchRow(queueRef(company, memberId)),
    fetchMailReaders(company, [memberId]),
  ]);
  const keep = (queuedAfter, restsUntilAt) =>
    changeQueue(company, memberId, ({ items }) => ({
      items: items.filter(({ at }) => at > queuedAfter),
      restsUntilAt,
    }));

  if (!reader || reader.settings.silencedKinds.includes(UNSEEN_MAIL)) return keep(now);
  const notBefore = Math.max(queue.restsUntilAt, quietEndsAt(reader.settings, now) ?? 0);
  if (notBefore > now) return keep(0, notBefore);

  try {
    const due = queue.items.filter(({ at }) => at <= now - UNSEEN_FOR);
    const isMailed = await inLocale(reader.settings.locale, () =>
      mailItems(company, reader, due, now),
    );
    return keep(now - UNSEEN_FOR, isMailed ? now + HOUR : 0);
  } catch (error) {
    // A job that failed for good would leave the queue with none.
    logFailure('A mail about unseen things failed', { error, companyId, memberId });
    return keep(now - GIVE_UP_AFTER, now + UNSEEN_FOR);
  }
}

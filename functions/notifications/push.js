import { LIMITS } from '@muster/domain/limits';
import { chunk } from '@muster/domain/lists';
import { isUrgent } from '@muster/domain/notifications/kinds';
import { wordingFor } from '@muster/domain/notifications/settings';
import { excerpt } from '@muster/domain/text';
import { backoff, HOUR, MINUTE, SECOND } from '@muster/domain/time';
import pLimit from 'p-limit';
import { Notifier } from '../delivery/notifier.js';
import { companyRef, inBatch } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { scheduleJob } from '../platform/jobs.js';
import { inLocale } from '../platform/languages.js';
import { logFailure } from '../platform/log.js';
import { fetchUnread } from './badge.js';
import { forgetDevices } from './devices.js';
import { fetchBelowMembers, onlyActive, onlyReaders } from './memberRows.js';
import { addressOf, mannerOf } from './pushManner.js';
import { fetchRecipients } from './recipients.js';

const GROUPS_AT_ONCE = 3;
const MOST_RETRIES = 8;
const BODY_LENGTH = 240;
const TITLE_LENGTH = 120;
// Counting a badge takes about 10 reads, which would hold up a push to thousands.
const MOST_BADGES = 50;
// A message's trigger ends after a minute, and its retry would begin with the same members again.
const LONGEST_ROUND = 40 * SECOND;

/** Resolves to `{ memberId, isOutage }` for each member whose settings let the push through. */
async function pushToGroup(company, recipients, notification, { now, countsBadges }) {
  const { id, kind, path } = notification;
  const data = { companyId: company.id, id, kind, path };

  return Promise.all(
    recipients
      .map((recipient) => [
        recipient,
        inLocale(recipient.settings.locale, () =>
          wordingFor(notification, recipient.settings, now),
        ),
      ])
      .filter(([, wording]) => wording)
      .map(async ([{ id: memberId, devices }, { title, body }]) => {
        const isCounted = countsBadges && devices.length > 0;
        const answer = await Notifier.send(
          memberId,
          excerpt(title, TITLE_LENGTH),
          excerpt(body, BODY_LENGTH),
          data,
          {
            devices: devices.map((device) => addressOf(device, notification)),
            id: digest(company.id, id, memberId),
            ...mannerOf(notification, isCounted ? await fetchUnread(company, memberId) : null),
          },
        );
        await forgetDevices(devices.filter(({ token }) => answer.goneTokens?.includes(token)));
        return { memberId, isOutage: answer.isOutage };
      }),
  );
}

/** The job that pushes `{ memberIds, notification, retry }` later. */
export const pushJob = (company, data, dueAt) => ({
  companyId: company.id,
  kind: isUrgent(data.notification.kind) ? 'retryUrgentPush' : 'retryPush',
  key: digest(data.notification.id, data.memberIds, data.retry),
  dueAt,
  data,
});

async function retryLater(company, data, now) {
  if (data.retry > MOST_RETRIES) {
    logFailure('A push was given up', { companyId: company.id, members: data.memberIds.length });
    return;
  }
  const wait = backoff(data.retry, { first: MINUTE, longest: HOUR });
  await inBatch((batch) => scheduleJob(batch, pushJob(company, data, now + wait)));
}

/**
 * Pushes `{ id, kind, title, body, path }` to active members, as their settings allow.
 * Those whom an outage or the clock keeps it from are left to one job. A caller that has read the
 * `recipients` passes them, by id.
 */
export async function push(company, memberIds, notification, options = {}) {
  const { now = Date.now(), retry = 0, recipients } = options;
  // Once a whole group has failed, the rest would only wait out the same time limit.
  let isGatewayDown = false;
  const round = AbortSignal.timeout(LONGEST_ROUND);
  const countsBadges = memberIds.length <= MOST_BADGES;
  const groups = chunk(memberIds, LIMITS.idsPerQuery);
  const missedByGroup = await pLimit(GROUPS_AT_ONCE).map(groups, async (group) => {
    if (isGatewayDown || round.aborted) return group;
    const rows = recipients
      ? group.map((id) => recipients.get(id))
      : await fetchRecipients(company, group);
    const results = await pushToGroup(company, rows, notification, { now, countsBadges });
    const missed = results.filter(({ isOutage }) => isOutage);
    if (missed.length > 1 && missed.length === results.length) isGatewayDown = true;
    return missed.map(({ memberId }) => memberId);
  });

  const missedIds = missedByGroup.flat();
  if (missedIds.length === 0) return;
  await retryLater(company, { memberIds: missedIds, notification, retry: retry + 1 }, now);
}

/** While a push waits, its message can be recalled or its chat left, or its notice read or taken back. */
async function stillOwed(company, memberIds, { id, messagePath }) {
  if (messagePath) return onlyReaders(memberIds, messagePath);
  const notices = await fetchBelowMembers(company, memberIds, `notices/${id}`);
  return memberIds.filter((memberId, index) => notices[index]?.readAt === null);
}

export async function retryPush({ companyId, memberIds, notification, retry, now }) {
  const company = companyRef(companyId);
  const owedIds = await stillOwed(company, memberIds, notification);
  await push(company, await onlyActive(company, owedIds), notification, { now, retry });
}

import { wordingFor } from '@muster/domain/notifications/settings';
import { MINUTE, SECOND } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { issueAnswerLink } from '../delivery/links.js';
import { companyRef, inBatch } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { scheduleJob } from '../platform/jobs.js';
import { inLocale } from '../platform/languages.js';
import { logFailure } from '../platform/log.js';
import { fetchMailReaders, mailEntries } from './mailReaders.js';
import { fetchBelowMembers, onlyReaders } from './memberRows.js';

const MAILS_AT_ONCE = 10;
const LONGEST_ROUND = 30 * SECOND;
const MOST_RETRIES = 10;

/** The job that mails `{ memberIds, noticeId, messagePath, retry }`. */
export const urgentMailJob = (company, data, dueAt) => ({
  companyId: company.id,
  kind: 'mailUrgent',
  key: digest(data.noticeId, data.memberIds, data.retry),
  dueAt,
  data,
});

async function mailNotice(company, reader, notice, now) {
  const wording = notice && !notice.readAt && wordingFor(notice, reader.settings, now);
  if (!wording) return;
  const { id: memberId, address: contact, userId, isTrusted, settings } = reader;
  const url =
    notice.link && isTrusted && !userId
      ? await issueAnswerLink(company, notice.link, { memberId, contact, locale: settings.locale })
      : undefined;
  await mailEntries(reader, {
    subject: reader.settings.hidePreviews
      ? t('{subject} in Muster', { subject: wording.body })
      : wording.title,
    entries: [{ ...wording, path: reader.settings.hidePreviews ? '/' : notice.path, url }],
    footer: url
      ? t('This link is only for you, and needs no sign-in.')
      : t('Open Muster to answer. A reply to this mail reaches nobody.'),
  });
}

/** Mails an urgent notice to those of these members who get no push. Failures are left to a job. */
export async function mailUrgent({ companyId, memberIds, noticeId, messagePath, retry, now }) {
  const company = companyRef(companyId);
  const owedIds = messagePath ? await onlyReaders(memberIds, messagePath) : memberIds;
  const readers = await fetchMailReaders(company, owedIds);
  const readerIds = readers.map(({ id }) => id);
  const notices = await fetchBelowMembers(company, readerIds, `notices/${noticeId}`);

  const round = AbortSignal.timeout(LONGEST_ROUND);
  const missedIds = new Set(readerIds);
  await pLimit(MAILS_AT_ONCE).map(readers, async (reader, index) => {
    if (round.aborted) return;
    await inLocale(reader.settings.locale, () =>
      mailNotice(company, reader, notices[index], now),
    ).then(
      () => missedIds.delete(reader.id),
      (error) => logFailure('An urgent mail failed', { error, companyId, memberId: reader.id }),
    );
  });

  if (missedIds.size === 0 || retry >= MOST_RETRIES) return;
  const rest = { memberIds: [...missedIds], noticeId, messagePath, retry: retry + 1 };
  await inBatch((batch) => scheduleJob(batch, urgentMailJob(company, rest, now + MINUTE)));
}

import { reportIdOf } from '@muster/domain/reports/periods';
import { recordTerms } from '@muster/domain/search/records';
import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';
import { nextRevision } from '../outbox/revisions';

export const reportsPath = ({ companyId }) => companyPath(companyId, 'reports');

/** `side` is the field that names the user: 'authorId' or 'recipientId'. */
export const watchReports = (params, listener) =>
  watchQuery(
    {
      path: reportsPath(params),
      where: [
        [params.side, '==', params.memberId],
        ...(params.isUnread ? [['readAt', '==', null]] : []),
      ],
      orderBy: [['createdAt', 'desc']],
      without: 'terms',
    },
    listener,
  );

export const reportSubmission = ({ period, revision, content, ...scope }) =>
  nextRevision({
    path: `${reportsPath(scope)}/${reportIdOf(scope.memberId, period)}`,
    revision,
    content: { ...content, terms: recordTerms('reports', content) },
    origin: { ...period, authorId: scope.memberId, readAt: null },
    media: { ...scope, urls: [...content.imageUrls, ...content.voiceUrls] },
    whenDenied:
      'The report was read or changed before this version arrived, or its recipient has left.',
  });

export const reportReadMark = ({ reportId, ...scope }) =>
  outboxItem({
    path: `${reportsPath(scope)}/${reportId}`,
    serverTimes: ['readAt'],
    merge: true,
    quiet: true,
    call: { name: 'reports.markRead', input: { reportId } },
  });

export function watchMissingReports({ type, periodStart }, listener) {
  async function fetchRows() {
    const { memberIds } = await call('reports.listMissing', { type, periodStart });
    return memberIds.map((id) => ({ id }));
  }
  return watchByPolling(fetchRows, MINUTE / 2, listener);
}

export const remindMissing = (period) => call('reports.remindMissing', period);

export const fetchReportDraft = (period) => call('reports.draft', period);

import { toggled } from '@muster/domain/lists';
import { reportIdOf } from '@muster/domain/reports/periods';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';
import { recordItem } from '../outbox/records';

export const reportsPath = ({ companyId }) => companyPath(companyId, 'reports');

/** `side` is 'mine', 'received' or, of those that the user is the recipient of, 'unread'. */
export function watchReports({ side, ...scope }, listener) {
  const { memberId } = scope;
  const where = {
    mine: [['authorId', '==', memberId]],
    received: [['readerIds', 'array-contains', memberId]],
    unread: [
      ['recipientId', '==', memberId],
      ['readAt', '==', null],
    ],
  }[side];
  return watchQuery(
    { path: reportsPath(scope), where, orderBy: [['createdAt', 'desc']], without: 'terms' },
    listener,
  );
}

export function watchReportsFrom({ periodStart, ...scope }, listener) {
  const where = [
    ['readerIds', 'array-contains', scope.memberId],
    ['periodStart', '==', periodStart],
  ];
  return watchQuery({ path: reportsPath(scope), where, without: 'terms' }, listener);
}

export const watchTemplates = ({ companyId }, listener) =>
  watchQuery({ path: companyPath(companyId, 'reportTemplates') }, listener);

export const saveTemplate = (input) => call('reports.saveTemplate', input);

export const reportCheer = ({ report: { id: reportId, cheeredIds = [] }, ...scope }) =>
  outboxItem({
    path: `${reportsPath(scope)}/${reportId}`,
    fields: { cheeredIds: toggled(cheeredIds, scope.memberId) },
    merge: true,
    quiet: true,
    call: {
      name: 'reports.cheer',
      input: { reportId, isOn: !cheeredIds.includes(scope.memberId) },
    },
  });

export const reportSubmission = ({ period, content, edit, ...scope }) =>
  recordItem({
    path: `${reportsPath(scope)}/${reportIdOf(scope.memberId, period)}`,
    content,
    edit,
    origin: { ...period, authorId: scope.memberId, readAt: null },
    media: { ...scope, urls: [...content.imageUrls, ...content.voiceUrls, ...content.mediaUrls] },
    whenDenied: edit
      ? t('The report was read before this version arrived, or its recipient has left.')
      : t('There is already a report for that period, or its recipient has left.'),
  });

/** It holds only for the `revision` that was on screen. */
export const reportReadMark = ({ reportId, revision, ...scope }) =>
  outboxItem({
    path: `${reportsPath(scope)}/${reportId}`,
    serverTimes: ['readAt'],
    merge: true,
    quiet: true,
    call: { name: 'reports.markRead', input: { reportId, revision } },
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

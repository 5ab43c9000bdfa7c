import { recordTerms } from '@muster/domain/search/records';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call, fetchCount } from '../backend/requests';
import { watchDocument, watchQuery } from '../backend/watch';
import { newClientId, outboxItem } from '../outbox/items';

const orderBy = [['publishedAt', 'desc']];

export const announcementsPath = ({ companyId }) => companyPath(companyId, 'announcements');

export const readMarksPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'announcementsRead');

export const watchAnnouncements = (params, listener) =>
  watchQuery({ path: announcementsPath(params), orderBy, without: 'terms' }, listener);

/** The user's marks for the announcements published `since` a time. */
export const watchReadMarks = (params, listener) =>
  watchQuery(
    { path: readMarksPath(params), where: [['publishedAt', '>=', params.since]] },
    listener,
  );

/** One row, `{ count }`: how many of those published between two times the user has yet to open. */
export function watchUnreadBetween({ after, before, ...scope }, listener) {
  const where = [
    ['publishedAt', '>', after],
    ['publishedAt', '<', before],
  ];
  const path = announcementsPath(scope);

  async function count() {
    const [all, own, opened] = await Promise.all([
      fetchCount({ path, where }),
      fetchCount({ path, where: [['authorId', '==', scope.memberId], ...where] }),
      fetchCount({ path: readMarksPath(scope), where }),
    ]);
    return [{ count: Math.max(all - own - opened, 0) }];
  }
  return watchByPolling(count, 30 * MINUTE, listener);
}

export const watchAnnouncementReaders = (params, listener) =>
  watchDocument(`${announcementsPath(params)}/${params.announcementId}/readers/all`, listener);

export function newAnnouncement({ companyId, memberId, title, body }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${announcementsPath({ companyId })}/${id}`,
    fields: {
      authorId: memberId,
      title,
      body,
      terms: recordTerms('announcements', { title, body }),
    },
    serverTimes: ['publishedAt'],
    whenDenied: t('Only admins can publish announcements.'),
  });
}

export const announcementReadMark = ({ announcementId, ...scope }) =>
  outboxItem({
    path: `${readMarksPath(scope)}/${announcementId}`,
    quiet: true,
    call: { name: 'announcements.markRead', input: { announcementId } },
  });

export const remindUnread = (announcementId) => call('announcements.remind', { announcementId });

export const removeAnnouncement = (announcementId) =>
  call('announcements.remove', { announcementId });

import { PLAIN_ANNOUNCEMENT } from '@muster/domain/announcements/announcement';
import { MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call, fetchCount } from '../backend/requests';
import { watchDocument, watchQuery } from '../backend/watch';
import { watchForMembers } from '../backend/watchForMembers';
import { savedItem } from '../outbox/calls';
import { outboxItem } from '../outbox/items';

const orderBy = [['publishedAt', 'desc']];

export const announcementsPath = ({ companyId }) => companyPath(companyId, 'announcements');

export const readMarksPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'announcementsRead');

const within = (keys) => (keys ? [['audience', 'array-contains-any', keys]] : []);

/** Those for the user's audience `keys` or, for an admin with none, all. */
export function watchAnnouncements({ keys, isStanding, ...scope }, listener) {
  const where = [...within(keys), ...(isStanding ? [['isStanding', '==', true]] : [])];
  return watchQuery({ path: announcementsPath(scope), where, orderBy, without: 'terms' }, listener);
}

export const watchFoundAnnouncements = ({ term }, listener) =>
  watchByPolling(
    () => call('announcements.find', { term, limit: listener.limit }),
    5 * MINUTE,
    listener,
  );

export const watchMarksOf = ({ ids, ...scope }, listener) =>
  watchForMembers({ path: readMarksPath(scope), field: 'id', memberIds: ids }, listener);

/** The user's marks for the announcements published `since` a time. */
export const watchReadMarks = (params, listener) =>
  watchQuery(
    { path: readMarksPath(params), where: [['publishedAt', '>=', params.since]] },
    listener,
  );

/** One row, `{ count }`: how many of those published between two times the user has yet to open. */
export function watchUnreadBetween({ after, before, keys, ...scope }, listener) {
  const where = [
    ['publishedAt', '>', after],
    ['publishedAt', '<', before],
  ];
  const path = announcementsPath(scope);

  async function count() {
    const [all, own, opened] = await Promise.all([
      fetchCount({ path, where: [...within(keys), ...where] }),
      fetchCount({ path, where: [['authorId', '==', scope.memberId], ...within(keys), ...where] }),
      fetchCount({ path: readMarksPath(scope), where }),
    ]);
    return [{ count: Math.max(all - own - opened, 0) }];
  }
  return watchByPolling(count, 30 * MINUTE, listener);
}

const pathOf = ({ announcementId, ...scope }) => `${announcementsPath(scope)}/${announcementId}`;

export const watchAnnouncementReaders = (params, listener) =>
  watchQuery({ path: `${pathOf(params)}/readers` }, listener);

export const watchRoll = (params, listener) =>
  watchDocument(`${pathOf(params)}/rolls/all`, listener);

export function savedAnnouncement(params) {
  const {
    announcementId,
    memberId,
    content: { publishAt },
  } = params;
  const origin = {
    ...PLAIN_ANNOUNCEMENT,
    authorId: memberId,
    publishedAt: publishAt ?? Date.now(),
  };
  return savedItem('announcements.save', pathOf(params), { announcementId }, origin, params);
}

export const confirmation = ({ announcementId, version, ...scope }) =>
  outboxItem({
    path: `${readMarksPath(scope)}/${announcementId}`,
    fields: { confirmedVersion: version },
    call: { name: 'announcements.confirm', input: { announcementId, version } },
  });

export const allowManagers = (isOn) => call('announcements.allowManagers', { isOn });

export const announcementReadMark = ({ announcementId, ...scope }) =>
  outboxItem({
    path: `${readMarksPath(scope)}/${announcementId}`,
    quiet: true,
    call: { name: 'announcements.markRead', input: { announcementId } },
  });

export const remindUnread = (announcementId) => call('announcements.remind', { announcementId });

export const removeAnnouncement = (announcementId) =>
  call('announcements.remove', { announcementId });

import { companyPath } from '../backend/paths';
import { watchQuery } from '../backend/watch';
import { outboxItem } from '../outbox/items';

const orderBy = [['createdAt', 'desc']];

export const noticesPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'notices');

export const watchNotices = (params, listener) =>
  watchQuery({ path: noticesPath(params), orderBy }, listener);

export const watchUnreadNotices = (params, listener) =>
  watchQuery({ path: noticesPath(params), where: [['readAt', '==', null]], orderBy }, listener);

export const noticeRead = ({ noticeId, ...scope }) =>
  outboxItem({
    path: `${noticesPath(scope)}/${noticeId}`,
    serverTimes: ['readAt'],
    merge: true,
    quiet: true,
  });

/** For the unread notices that lie beyond the device's page: all up to a time. */
export const olderNoticesRead = ({ until, ...scope }) =>
  outboxItem({
    path: `${noticesPath(scope)}/older`,
    merge: true,
    quiet: true,
    call: { name: 'notifications.markReadUntil', input: { until } },
  });

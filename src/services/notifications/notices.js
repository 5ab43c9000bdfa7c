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

import { nameOf } from '@muster/domain/directory/names';
import { isOverdue } from '@muster/domain/tasks/task';
import { plural } from '@muster/domain/text';
import { approvalsQuery } from '../../redux/requests/queries';
import { useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useOwedToday } from './useOwedToday';
import { useUnsentNeed } from './useUnsentNeed';
import { useDueTasks, useUnreadNews, useUnreadReports } from './useWaiting';

/** One row for a list of waiting items. It opens the item if there is only one, and else their list. */
function needFor(
  { rows, unlisted },
  { noun, suffix = '', describe, one: [route, param], many, ...row },
) {
  const count = rows.length + unlisted;
  return (
    count > 0 && {
      count,
      title: plural(count, noun) + suffix,
      subtitle: [...new Set(rows.map(describe))].join(', '),
      route: count === 1 && unlisted === 0 ? [route, { [param]: rows[0].id }] : many,
      ...row,
    }
  );
}

/**
 * What waits for the user: `needs`, each as `{ app, title, subtitle, route, count, isOverdue }`, and
 * `isCurrent` once the server has answered.
 */
export function useNeeds() {
  const now = useNow();
  const membersById = useMembersById();
  const requests = useLive(approvalsQuery, { isDecided: false });
  const due = useDueTasks(now);
  const reports = useUnreadReports();
  const news = useUnreadNews();
  const nameIn = (field) => (item) => nameOf(membersById.get(item[field]));

  const needs = [
    useUnsentNeed(),
    needFor(requests, {
      app: 'approvals',
      noun: 'request',
      suffix: ' to approve',
      describe: nameIn('memberId'),
      one: ['Request', 'requestId'],
      many: ['Approvals'],
    }),
    needFor(due, {
      app: 'tasks',
      noun: 'task',
      suffix: ' due',
      describe: ({ title }) => title,
      one: ['Task', 'taskId'],
      many: ['Tasks'],
      isOverdue: due.rows.some((task) => isOverdue(task, now)),
    }),
    needFor(reports, {
      app: 'reports',
      noun: 'unread report',
      describe: nameIn('authorId'),
      one: ['Report', 'reportId'],
      many: ['Reports', { show: 'received' }],
    }),
    needFor(news, {
      app: 'announcements',
      noun: 'unread announcement',
      describe: ({ title }) => title,
      one: ['Announcement', 'announcementId'],
      many: ['Announcements'],
    }),
    ...useOwedToday().map((need) => ({ ...need, count: 1 })),
  ].filter(Boolean);
  const isCurrent = [requests, due, reports, news].every(({ status }) => status === 'live');
  return { needs, isCurrent };
}

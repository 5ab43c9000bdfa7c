import { dateAt } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { isOverdue, UNFINISHED } from '@muster/domain/tasks/task';
import { plural } from '@muster/domain/text';
import { announcementsQuery } from '../../redux/announcements/queries';
import { reportsQuery } from '../../redux/reports/queries';
import { approvalsQuery } from '../../redux/requests/queries';
import { tasksQuery } from '../../redux/tasks/queries';
import { useIsUnread } from '../announcements/useIsUnread';
import { useWorkplace } from '../attendance/useWorkplace';
import { useMe, useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useOwedToday } from './useOwedToday';

/** One row for some `items`. It opens the item if there is only one, and else their list. */
function needFor(items, { noun, suffix = '', describe, one: [route, param], many, ...row }) {
  return (
    items.length > 0 && {
      count: items.length,
      title: plural(items.length, noun) + suffix,
      subtitle: [...new Set(items.map(describe))].join(', '),
      route: items.length === 1 ? [route, { [param]: items[0].id }] : many,
      ...row,
    }
  );
}

/** What waits for the user, as `{ app, title, subtitle, route, count, isOverdue }`. */
export function useNeeds() {
  const now = useNow();
  const me = useMe();
  const membersById = useMembersById();
  const { timeZone } = useWorkplace();
  const requests = useLive(approvalsQuery, { isDecided: false }).rows;
  const tasks = useLive(tasksQuery, { side: 'assigned', isFinished: false }).rows;
  const reports = useLive(reportsQuery, { side: 'recipientId', isUnread: true }).rows;
  const announcements = useLive(announcementsQuery).rows;
  const isUnread = useIsUnread(announcements);

  const nameIn = (field) => (item) => nameOf(membersById.get(item[field]));
  const today = dateAt(now, timeZone);
  const due = tasks.filter(
    ({ status, dueAt }) => UNFINISHED.includes(status) && dateAt(dueAt, timeZone) <= today,
  );
  const news = announcements.filter(
    (announcement) => announcement.publishedAt > me.joinedAt && isUnread(announcement),
  );

  return [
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
      isOverdue: due.some((task) => isOverdue(task, now)),
    }),
    needFor(
      reports.filter(({ readAt }) => !readAt),
      {
        app: 'reports',
        noun: 'unread report',
        describe: nameIn('authorId'),
        one: ['Report', 'reportId'],
        many: ['Reports', { show: 'received' }],
      },
    ),
    needFor(news, {
      app: 'announcements',
      noun: 'unread announcement',
      describe: ({ title }) => title,
      one: ['Announcement', 'announcementId'],
      many: ['Announcements'],
    }),
    ...useOwedToday().map((need) => ({ ...need, count: 1 })),
  ].filter(Boolean);
}

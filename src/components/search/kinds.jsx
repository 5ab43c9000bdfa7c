import AnnouncementRow from '../announcements/AnnouncementRow';
import ChatRow from '../chat/ChatRow';
import MessageHit from '../chat/MessageHit';
import ListRow from '../common/ListRow';
import ReachRow from '../directory/ReachRow';
import ReportRow from '../reports/ReportRow';
import RequestRow from '../requests/RequestRow';
import SalesRow from '../sales/SalesRow';
import TaskRow from '../tasks/TaskRow';
import { APP_LOOKS } from '../work/appLooks';

const salesKind = (label, collection) => ({
  label,
  render: (record) => <SalesRow collection={collection} record={record} />,
});

/** What search finds, in the order shown. `routeOf` is where Enter, or the row's `open`, leads. */
export const SEARCH_KINDS = {
  apps: {
    label: 'Apps',
    routeOf: (app) => app.route,
    render: ({ id, name }, { open }) => <ListRow {...APP_LOOKS[id]} title={name} onPress={open} />,
  },
  people: {
    label: 'People',
    routeOf: ({ id }) => ['Profile', { memberId: id }],
    render: (member) => <ReachRow member={member} subtitle={member.title} />,
  },
  chats: {
    label: 'Chats',
    routeOf: ({ id }) => ['Chat', { conversationId: id }],
    render: (chat, { open }) => <ChatRow conversation={chat} onPress={open} />,
  },
  messages: {
    label: 'Messages',
    routeOf: ({ conversationId, id }) => ['Chat', { conversationId, messageId: id }],
    render: (message, { text, open, dropHit }) => (
      <MessageHit found={message} query={text} onGone={dropHit} onPress={open} />
    ),
  },
  tasks: { label: 'Tasks', render: (task, { now }) => <TaskRow task={task} now={now} /> },
  reports: { label: 'Reports', render: (report) => <ReportRow report={report} /> },
  announcements: {
    label: 'Announcements',
    render: (announcement) => <AnnouncementRow announcement={announcement} />,
  },
  requests: {
    label: 'Requests',
    render: (request, { me }) => (
      <RequestRow request={request} showsRequester={request.memberId !== me.id} />
    ),
  },
  leads: salesKind('Leads', 'leads'),
  customers: salesKind('Customers', 'customers'),
  orders: salesKind('Orders', 'orders'),
};

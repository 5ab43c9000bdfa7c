import {
  mdiBellOutline,
  mdiCloudUploadOutline,
  mdiCommentOutline,
  mdiMessageOutline,
  mdiPhoneAlertOutline,
} from '@mdi/js';
import { formatSpan } from '@muster/domain/requests/absence';
import { spanOf, titleOf } from '@muster/domain/requests/kinds';
import { APP_LOOKS } from '../work/appLooks';

const TYPED_FIELDS = [
  'name',
  'company',
  'title',
  'amount',
  'phone',
  'address',
  'destination',
  'body',
  'text',
  'description',
  'purpose',
  'reason',
  'note',
];

const recordKind =
  (app, noun, formOf) =>
  ({ merge }, [id]) => ({
    ...APP_LOOKS[app],
    title: merge ? `Changed ${noun}` : `New ${noun}`,
    form: formOf(id),
  });

function reportForm(id) {
  const [type, periodStart] = id.split('_').slice(-2);
  return ['WriteReport', { type, periodStart }];
}

// By collection. Each takes the item, and the segments of its path from the end.
const KINDS = {
  messages: ({ merge, fields }, [, , conversationId]) => ({
    icon: mdiMessageOutline,
    title: merge ? `${fields.recalled ? 'Recalled' : 'Edited'} message` : 'Message',
    conversationId,
  }),
  reports: recordKind('reports', 'report', reportForm),
  tasks: recordKind('tasks', 'task', (taskId) => ['EditTask', { taskId }]),
  leads: recordKind('leads', 'lead', (id) => ['LeadForm', { id }]),
  customers: recordKind('customers', 'customer', (id) => ['CustomerForm', { id }]),
  orders: recordKind('orders', 'order', (id) => ['OrderForm', { id }]),
  requests: ({ fields }, [requestId]) => ({
    ...APP_LOOKS[fields.kind],
    title: titleOf(fields),
    subject: formatSpan(spanOf(fields)),
    form: ['RequestForm', { kind: fields.kind, requestId }],
  }),
  comments: ({ fields }) => ({
    icon: mdiCommentOutline,
    title: `Comment on a ${fields.parentType}`,
  }),
  announcements: () => ({ ...APP_LOOKS.announcements, title: 'Announcement' }),
  attendance: ({ fields }) => ({ ...APP_LOOKS.checkIn, title: `Clock-${fields.kind}` }),
  alerts: () => ({ icon: mdiPhoneAlertOutline, tone: 'red', title: 'Answer to a roll-call' }),
  settings: () => ({ icon: mdiBellOutline, tone: 'amber', title: 'Notification settings' }),
};

/** An outbox item as `{ icon, tone, title, subject, words }`, with the `form` or the chat that mends it. */
export function describeUnsent(item) {
  const segments = item.path.split('/').reverse();
  const { form, ...kind } = KINDS[segments[1]]?.(item, segments) ?? {};
  const typed = { ...item.fields, ...item.fields.fields };
  const words = TYPED_FIELDS.map((name) => typed[name])
    .filter(Boolean)
    .join('\n');
  // A task's status is not in its form, and a request can be mended only once it has been refused.
  const { name } = item.call ?? {};
  const isFixed =
    name === 'tasks.setStatus' || (name === 'requests.submit' && item.status !== 'failed');
  return { icon: mdiCloudUploadOutline, title: 'Change', ...kind, words, form: !isFixed && form };
}

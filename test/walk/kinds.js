import { formatDate } from '@muster/domain/calendar';
import { asShown, button, field, row, tab } from '../../dev/drive/app.js';
import { chooseFromMenu } from '../../dev/drive/chat.js';
import { pickPeople } from './support/screen.js';
import { TASK_KINDS } from './taskKinds.js';

async function clickThrough(first, ...labels) {
  await first.click();
  for (const label of labels) await button(first.page(), label).first().click();
}

const dayOf = ({ index }) => `2026-06-${10 + index}`;

const sales = (name, collection, fields, more) => ({
  name,
  collection: () => collection,
  list: () => `/${collection}`,
  form: () => `/edit-${name}`,
  fields,
  submit: `Save ${name}`,
  hasPage: true,
  edit: (page) => button(page, 'Edit').click(),
  ...more,
});

const chat = (name, more) => ({
  name,
  collection: () => 'conversations',
  list: () => '/',
  form: () => `/new-${name}`,
  fields: { name: /^(Group name|Team name|Name)$/ },
  prepare: (page) => pickPeople(page, 'Members', 'Eve', 'Joe'),
  submit: /^(Create \w+|Save)$/,
  edit: (page, listed) => clickThrough(listed, 'Group info', 'Name and description'),
  closeEdit: 'Close',
  isDirect: true,
  by: ['max'],
  isShared: true,
  ...more,
});

const messageKind = (name, more) => ({
  name,
  collection: ({ chatId }) => `conversations/${chatId}/messages`,
  submit: /^(Send|Save the edit)$/,
  edit: (page, listed, text) =>
    chooseFromMenu(page.getByRole('article').filter({ hasText: text }), 'Edit'),
  closeEdit: 'Cancel the edit',
  editsOnlyStored: true,
  isInline: true,
  isShared: true,
  ...more,
});

const ofAdmin = { isDirect: true, by: ['max'], edit: (page, listed) => listed.click() };

/**
 * Each kind of record that a person types. Paths are functions of `{ chatId, threadChatId, threadId, taskId, maxId, index }`.
 *
 * - `collection`, `list`, `form`: where it is stored, listed and created. `add` is the list's button, or buttons,
 *   for a form that has no address, and `recordsIn` finds records that are not documents.
 * - `fields`: the label of each text. `prepare` fills in whatever else a new one needs.
 * - `hasPage`: its row opens a page. `rowText` tells the row, if its texts do not. With `hasNoRow`, it is only text.
 * - `hasOneForm`: one form, with one draft, both creates and edits it.
 * - `sharesFormWith`: the kind whose form, and draft, also creates it. `whenEdited`: what differs in its edit form.
 * - `edit(page, listed)`: opens its form, from its page or its row. With `editsOnlyStored`, not while it is unsent.
 * - `closeNew`, `closeEdit`: the button that closes a form which keeps no draft.
 * - `isInline`: its field stands in the list, where a draft has no notice unless it `announcesDraft`.
 * - `isDirect`: it is a call that needs a connection, and not an outbox item.
 * - `by`: who creates it. With `isShared`, the other person sees it too.
 */
export const KINDS = [
  sales('customer', 'customers', { name: 'Name', address: 'Address', note: 'Note' }),
  sales('lead', 'leads', { name: 'Name', note: 'Note' }),
  sales(
    'order',
    'orders',
    { title: 'Description' },
    {
      list: () => '/sales',
      form: () => '/edit-order?customerId=regular',
      prepare: (page) => field(page, 'Amount').fill('500'),
      by: ['max'],
    },
  ),
  {
    name: 'activity',
    collection: () => 'activities',
    list: () => '/customers/regular',
    add: 'Add a note',
    fields: { text: 'Note' },
    submit: 'Save',
    by: ['max'],
  },
  ...TASK_KINDS,
  {
    name: 'report',
    collection: () => 'reports',
    list: () => '/reports',
    showList: (page) => tab(page, 'Mine').click(),
    form: (place) => `/write-report?type=daily&periodStart=${dayOf(place)}`,
    hasOneForm: true,
    rowText: (place) => asShown(() => formatDate(dayOf(place))),
    fields: { text: 'Report' },
    submit: /^(Submit|Update) report$/,
    hasPage: true,
    edit: (page) => button(page, 'Edit').click(),
  },
  {
    name: 'request',
    collection: () => 'requests',
    list: () => '/my-requests/expense',
    form: () => '/my-requests/expense/new',
    rowText: ({ index }) => `$${index + 1}.00`,
    fields: { note: 'Note' },
    prepare: (page, { index }) => field(page, /^Amount/).fill(String(index + 1)),
    submit: 'Send for approval',
    hasPage: true,
    recordsIn: (rows) => rows.flatMap(({ fields }) => fields.lines ?? []),
  },
  {
    name: 'purchase',
    collection: () => 'requests',
    list: () => '/my-requests/form',
    form: () => '/my-requests/form/new?formId=purchase',
    rowText: ({ index }) => `$${index + 1}.00`,
    fields: { fwhat: 'What to buy', fsupplier: 'Supplier' },
    prepare: (page, { index }) => field(page, /^Cost/).fill(String(index + 1)),
    submit: 'Send for approval',
    hasPage: true,
    recordsIn: (rows) => rows.flatMap(({ fields }) => fields.answers ?? []),
  },
  {
    ...ofAdmin,
    name: 'requestForm',
    collection: () => 'requestForms',
    list: () => '/admin/requests',
    form: () => '/admin/requests/form',
    fields: { name: 'Name of the form' },
    submit: 'Save',
    edit: (page, listed, token) => row(page, token).last().click(),
    recordsIn: (rows) => rows.filter(({ id }) => id !== 'purchase'),
  },
  {
    ...ofAdmin,
    name: 'reportTemplate',
    collection: () => 'reportTemplates',
    list: () => '/admin/report-templates',
    form: () => '/admin/report-template',
    fields: { name: 'Name of the template' },
    prepare: (page) => page.getByRole('radio', { name: 'Monthly' }).click(),
    submit: 'Save',
  },
  {
    ...ofAdmin,
    name: 'leaveType',
    list: () => '/admin/requests',
    form: () => '/admin/requests/leave-type',
    fields: { name: 'Name' },
    submit: 'Save',
    recordsIn: (rows, company) => Object.values(company.leaveTypes ?? {}),
  },
  {
    name: 'announcement',
    collection: () => 'announcements',
    list: () => '/announcements',
    form: () => '/new-announcement',
    fields: { title: 'Title', body: 'Text' },
    submit: /^(Publish|Save)$/,
    hasPage: true,
    edit: (page) => button(page, 'Edit').click(),
    by: ['max'],
    isShared: true,
  },
  messageKind('message', {
    list: ({ chatId }) => `/chat/${chatId}`,
    fields: { body: 'Message' },
  }),
  messageKind('reply', {
    collection: ({ threadChatId }) => `conversations/${threadChatId}/messages`,
    list: ({ threadChatId, threadId }) => `/chat/${threadChatId}?threadId=${threadId}`,
    fields: { body: 'Reply' },
  }),
  {
    name: 'poll',
    collection: ({ chatId }) => `conversations/${chatId}/messages`,
    list: ({ chatId }) => `/chat/${chatId}`,
    add: ['Attach', 'Poll'],
    fields: { body: 'Question' },
    async prepare(page) {
      await field(page, 'Option 1').fill('Pizza');
      await field(page, 'Option 2').fill('Soup');
    },
    submit: 'Send the poll',
    hasNoRow: true,
    isShared: true,
  },
  {
    name: 'scheduled',
    collection: () => 'scheduledMessages',
    list: () => '/saved?show=scheduled',
    form: ({ threadChatId }) => `/chat/${threadChatId}`,
    fields: { body: /^(Message|Text)$/ },
    prepare: (page) => button(page, 'Send later').click(),
    submit: /^(Next week|Save$)/,
    edit: (page, listed, text) =>
      button(page.getByRole('article').filter({ hasText: text }), 'Edit').click(),
    closeEdit: 'Close',
    editsOnlyStored: true,
    isInline: true,
  },
  {
    name: 'comment',
    collection: ({ taskId }) => `tasks/${taskId}/comments`,
    list: ({ taskId }) => `/tasks/${taskId}`,
    fields: { text: 'Add a comment' },
    submit: 'Post comment',
    isInline: true,
    isShared: true,
  },
  {
    name: 'handoverNote',
    collection: () => 'handoverNotes',
    list: () => '/end-of-shift',
    fields: { text: 'For the next shift' },
    submit: 'Leave the note',
    isInline: true,
    announcesDraft: true,
    isShared: true,
  },
  chat('group'),
  chat('team', { closeAfterNew: 'Close' }),
  {
    ...ofAdmin,
    name: 'member',
    collection: () => 'members',
    list: () => '/admin/members',
    form: () => '/admin/new-member',
    fields: { name: 'Name', title: 'Job title' },
    prepare: (page, { chatId, index }) => field(page, 'Email').fill(`${index}-${chatId}@acme.test`),
    submit: /^(Add member|Save)$/,
  },
  {
    ...ofAdmin,
    name: 'department',
    collection: () => 'departments',
    list: () => '/admin/departments',
    add: 'New department',
    fields: { name: 'Name' },
    submit: 'Save',
    edit: (page, listed) => clickThrough(listed, 'Rename or move'),
    closeNew: 'Close',
    closeEdit: 'Close',
  },
  {
    ...ofAdmin,
    name: 'workplace',
    list: () => '/workplaces',
    form: () => '/workplace',
    fields: { officeName: 'Name' },
    submit: 'Save workplace',
    recordsIn: (rows, company) => Object.values(company.workplaces),
  },
  {
    ...ofAdmin,
    name: 'shift',
    list: () => '/rota/shifts',
    add: 'New shift',
    fields: { name: 'Name' },
    submit: 'Save',
    closeNew: 'Close',
    closeEdit: 'Close',
    recordsIn: (rows, company) => company.shiftTypes ?? [],
  },
];

/** The other collections that the app reads or writes. One that is in neither list fails the walk. */
export const NOT_WALKED = {
  'nobody types in it':
    'accounts alertUsage announcementsRead auditLog away chains chatStates chunks corrections covers currentFormat imports invites leaveLedgers mailItems media notices pastFormats reactions readers receipts rolls rotaDrafts rotas routes salesBin salesGone salesSummaries settings shiftDays shiftOffers sickCalls swaps trackPoints',
  'it is a mark on a message': 'savedMessages threadStates typing unreadReplies votes',
  'it follows from a member’s record, or comes before there is one':
    'invitations joinRequests placements',
  'there is only one': 'companies mailAccounts',
  'the clock and the limits allow only a few': 'alerts attendance rollCalls urgentSends',
};

import { addDays, dateAt } from '@muster/domain/calendar';

const GONE = 'Not available';

export const SHIFT_DATE = addDays(dateAt(Date.now(), 'UTC'), 9);

export const TOUR_SERIES = '11111111-2222-4333-8444-555555555555';

/**
 * Every screen, as `[path, full, empty]`: a text that it shows with the tour's records, and one that it
 * shows to the only member of a new company, if that differs. A route or tab without a row fails
 * test/native/screens.test.jsx.
 */
const ROWS = [
  ['', 'Gate B is shut', 'No conversations yet'],
  ['chat/crew', 'Gate B is shut', GONE],
  ['chat/crew/info', 'Owner', GONE],
  ['new-chat', 'Driver', 'Colleagues show here'],
  ['saved', 'Nothing is saved'],
  ['new-group', 'Group name'],
  ['new-team', 'Team name'],
  ['join-team', 'Anyone in the team has it'],
  ['search', 'Search everything'],
  ['urgent/crew/note', 'Keep trying', GONE],

  ['directory', 'Your manager', 'Bring your colleagues in'],
  ['people/:ben', 'Reports to', GONE],

  ['work', '1 request to approve', 'Apps'],
  ['unsent', 'Everything has been sent'],
  ['notifications', 'Due soon', 'Nothing yet'],
  ['alerts', 'Confirmed', 'No alerts received'],
  ['alerts/sent', '1 of 1 confirmed', GONE],
  ['roll-calls', 'Live', 'No roll-calls yet'],
  ['roll-calls/new', 'Alert everyone clocked in'],
  ['roll-calls/drill', '0 of 1 safe', GONE],
  ['mail', 'Gate permit', 'IMAP server'],

  ['check-in', 'Clocked in', 'No punches'],
  ['routes', '888 m', 'No routes yet'],
  ['routes/round', 'Post in a chat', 'No position was recorded'],
  ['month', 'Late'],
  ['team-today', 'Ben', 'Ann'],
  ['timesheet', 'Ben', 'Ann'],
  ['timesheet/months', 'Ben', 'Ann'],
  ['timesheet?date=2027-01-04', 'Ben', 'Ann'],
  ['hour-rules', 'Minutes of grace'],
  ['pay-periods', 'Finance closes it'],
  ['rota', 'Open shifts', 'No rota yet'],
  ['rota/shifts', '30 min break', 'No rota yet'],
  ['rota/pattern/:ben', 'First day', GONE],
  ['shifts', 'Give away', 'No shifts are planned'],
  [`shifts/${SHIFT_DATE}`, 'Nobody fits', GONE],
  ['swaps', 'Asked', 'No rota yet'],
  ['swaps/asked', 'Decline', GONE],
  ['workplaces', '3 people', 'No location'],
  ['workplace/main', 'Working days'],

  ['reports', 'Daily report to Cat', 'No reports yet'],
  ['reports/received', 'Comments', GONE],
  ['write-report', 'Submit report'],
  ['received-reports', 'Details', 'No reports yet'],
  ['report-totals', 'No numbers for this period'],
  ['missing-reports', 'Among your direct reports', 'No report is missing'],
  ['tasks', 'Overdue', 'Nothing to do'],
  ['tasks/given', 'Comments', GONE],
  ['tasks/given/edit', 'Save task', GONE],
  ['to-dos', 'No to-dos'],
  [`repeating-tasks/${TOUR_SERIES}`, 'Nobody had it this week', GONE],
  [`repeating-tasks/${TOUR_SERIES}/edit`, 'How often', GONE],
  ['new-task', 'Assign task'],
  ['announcements', 'Fire drill', 'No announcements yet'],
  ['announcements/news', 'Read by', GONE],
  ['announcements/news/edit', 'They must confirm it', GONE],
  ['new-announcement', 'Publish'],
  ['my-requests/leave', 'Pending', 'No requests yet'],
  ['my-requests/leave/new', 'First day'],
  ['my-requests/expense/new', 'Receipts'],
  ['my-requests/trip/new', 'Destination'],
  ['my-requests/correction/new', 'Missing punch'],
  ['requests/trip', 'Comments', GONE],
  ['approvals', 'Albany', 'Nothing is waiting'],
  ['approvals/export', 'XLSX'],
  ['leave-calendar', 'Nobody is away this month'],
  ['leave-balances', 'Ben', 'No balances are kept'],
  ['leave-balances/:ben', '24 days left', GONE],
  ['import-balances', 'Choose file'],

  ['leads', 'Nadia', 'No leads yet'],
  ['leads/nadia', 'Convert to customer', GONE],
  ['edit-lead/nadia', 'Save lead', GONE],
  ['customers', 'Nadia', 'No customers yet'],
  ['customers/nadia', 'Shelving', GONE],
  ['edit-customer', 'Save customer'],
  ['sales', 'Lead funnel', 'No orders yet'],
  ['orders/first', 'Mark as won', GONE],
  ['edit-order/first', 'Save order', GONE],

  ['me', 'Foreman', 'Sign out'],
  ['me/profile', 'Yard', 'None'],
  ['me/notifications', 'Hide previews'],
  ['me/mailbox', 'Change login', 'IMAP server'],
  ['me/teams', '3 members', 'No teams yet'],
  ['me/account', 'You sign in with'],
  ['me/devices', 'Sign out other devices'],
  ['me/admin', '3 people', '1 person'],

  ['admin', '3 people', '1 person'],
  ['admin/members', 'Driver', 'Ann'],
  ['admin/members/:ben', 'Remove member', GONE],
  ['admin/members/:ben/remove', 'Who takes over', GONE],
  ['admin/new-member', 'Add member'],
  ['admin/departments', 'Yard', 'No departments yet'],
  ['admin/import', 'Choose file'],
  ['admin/chats', 'Yard', '1 person'],
  ['admin/invitations', '3 of 3 signed in', 'Nobody to invite'],
  ['admin/apps', 'Leads'],
  ['admin/company', 'United States'],
  ['admin/alert-usage', '0 calls, 0 SMS'],
  ['admin/export', 'What you get'],
  ['admin/requests', 'Working from home'],
  ['admin/requests/routes/trip', 'Add a step'],
  ['admin/requests/form/purchase', 'Preview'],
  ['admin/requests/leave-type/annual', 'Keep a balance'],
  ['admin/requests/expenses', 'Mileage rate'],
  ['admin/report-templates', 'No templates yet'],
  ['admin/report-template', 'Deadline'],
  ['admin/audit', 'Added Ben', 'No changes yet'],
];

/** `benId` is the member whose pages are visited. */
export const tourStops = (benId) =>
  ROWS.map(([path, full, empty = full]) => ({ path: path.replace(':ben', benId), full, empty }));

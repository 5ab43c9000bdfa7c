import { isAbsence } from '@muster/domain/attendance/absences';
import { workplaceAt } from '@muster/domain/attendance/pastWorkplaces';
import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { dateAt, datesBetween, endOfMonth } from '@muster/domain/calendar';
import { indexById } from '@muster/domain/lists';
import { spanOfMonth, spanOf } from '@muster/domain/spans';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { exportRequestsSchema } from '@muster/domain/requests/schemas';
import { textOrder } from '@muster/domain/text';
import { inEnglish } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRowsById } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';
import { fetchRequestsDuring } from '../attendance/requestsDuring.js';
import { fetchSchedules } from '../attendance/schedules.js';

const COLUMNS = [
  'Name',
  'Email',
  'Request',
  'Type',
  'From',
  'To',
  'Working days in month',
  'Amount',
  'Currency',
  'Status',
  'Approver',
  'Decided',
  'Estimated cost',
  'Staff number',
];

const FIELDS_READ = [
  ...['leaveType', 'category', 'destination'].map((name) => `fields.${name}`),
  ...['amount', 'currency', 'status', 'decidedAt', 'history', 'approverId'],
];

// An approved absence gets another approver when the one who approved it leaves.
const deciderIdOf = ({ history, approverId }) =>
  history.find(({ event }) => event === 'approved')?.memberId ?? approverId;

export const exportMonth = action(
  { who: 'finance', schema: exportRequestsSchema },
  async ({ input, company }) => {
    const { month, format } = input;
    const dates = datesBetween(month, endOfMonth(month));
    const [settings, requests] = await Promise.all([
      fetchRow(company),
      fetchRequestsDuring(company.collection('requests'), spanOfMonth(month), FIELDS_READ),
    ]);
    const memberIds = new Set(
      requests.flatMap((request) => [request.memberId, deciderIdOf(request)]),
    );
    const members = indexById(await fetchRowsById(company.collection('members'), [...memberIds]));

    const schedules = await fetchSchedules(
      company,
      requests.map(({ memberId }) => ({ member: members.get(memberId), span: spanOfMonth(month) })),
    );

    const rows = requests.map((request, index) => {
      const { kind, fields, amount, currency, status, decidedAt } = request;
      const member = members.get(request.memberId);
      const span = spanOf(request);
      // An estimate is nothing to pay out, and stands only in the month in which its trip starts.
      const claimed = kind === 'expense' ? amount : null;
      const estimated = kind === 'trip' && span.startDate >= month ? amount : null;
      return [
        member.name,
        member.email,
        inEnglish(REQUEST_KINDS[kind].label),
        fields.leaveType ?? fields.category ?? fields.destination ?? '',
        span.startDate,
        span.endDate,
        isAbsence({ kind }) ? workingDaysIn(span, schedules[index], dates) : '',
        claimed,
        (claimed ?? estimated) && currency,
        status,
        members.get(deciderIdOf(request)).name,
        decidedAt ? dateAt(decidedAt, workplaceAt(decidedAt, member, settings).timeZone) : '',
        estimated,
        member.staffNumber,
      ];
    });
    const compare = textOrder();
    rows.sort(([a], [b]) => compare(a, b));
    return tableFile({ name: `Requests ${month.slice(0, 7)}`, format, columns: COLUMNS, rows });
  },
);

import { workplaceOf } from '@muster/domain/attendance/workplaces';
import { dateAt, datesBetween, endOfMonth } from '@muster/domain/calendar';
import { indexById } from '@muster/domain/lists';
import { instantsOf, overlaps, workingDaysIn } from '@muster/domain/requests/absence';
import { REQUEST_KINDS, spanOf } from '@muster/domain/requests/kinds';
import { exportRequestsSchema } from '@muster/domain/requests/schemas';
import { DAY } from '@muster/domain/time';
import { action } from '../platform/callable.js';
import { fetchRow, fetchRows, fetchRowsById, timestamp } from '../platform/database.js';
import { tableFile } from '../platform/tableFile.js';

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
];

// An approved absence gets another approver when the one who approved it leaves.
const deciderIdOf = ({ history, approverId }) =>
  history.find(({ event }) => event === 'approved')?.memberId ?? approverId;

/** The requests among `query` that touch a span of dates, whatever their requesters' time zones. */
export async function fetchRequestsIn(query, span) {
  const { startAt, endAt } = instantsOf(span, 'UTC');
  const near = query
    .where('endAt', '>', timestamp(startAt - DAY))
    .where('startAt', '<', timestamp(endAt + DAY));
  return (await fetchRows(near)).filter((request) => overlaps(spanOf(request), span));
}

export const exportMonth = action(
  { who: 'admin', schema: exportRequestsSchema },
  async ({ input, company }) => {
    const { month, format } = input;
    const dates = datesBetween(month, endOfMonth(month));
    const [settings, requests] = await Promise.all([
      fetchRow(company),
      fetchRequestsIn(company.collection('requests'), { startDate: month, endDate: dates.at(-1) }),
    ]);
    const memberIds = new Set(
      requests.flatMap((request) => [request.memberId, deciderIdOf(request)]),
    );
    const members = indexById(await fetchRowsById(company.collection('members'), [...memberIds]));

    const rows = requests.map((request) => {
      const { kind, fields, amount, currency, status, decidedAt } = request;
      const member = members.get(request.memberId);
      const span = spanOf(request);
      return [
        member.name,
        member.email,
        REQUEST_KINDS[kind].label,
        fields.leaveType ?? fields.category ?? fields.destination ?? '',
        span.startDate,
        span.endDate,
        REQUEST_KINDS[kind].isAbsence
          ? workingDaysIn(span, workplaceOf(member, settings), dates)
          : '',
        ...(amount === null ? ['', ''] : [amount, currency]),
        status,
        members.get(deciderIdOf(request)).name,
        decidedAt ? dateAt(decidedAt, settings.timeZone) : '',
      ];
    });
    rows.sort(([a], [b]) => a.localeCompare(b));
    return tableFile({ name: `Requests ${month.slice(0, 7)}`, format, columns: COLUMNS, rows });
  },
);

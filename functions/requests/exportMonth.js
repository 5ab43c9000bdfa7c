import { isAbsence } from '@muster/domain/attendance/absences';
import { workplaceAt } from '@muster/domain/attendance/pastWorkplaces';
import { workingDaysIn } from '@muster/domain/attendance/schedule';
import { dateAt, datesBetween, endOfMonth } from '@muster/domain/calendar';
import { hasDuty } from '@muster/domain/duties';
import { leaveTypeNamed } from '@muster/domain/requests/leaveTypes';
import { spanOfMonth, spanOf } from '@muster/domain/spans';
import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { exportRequestsSchema } from '@muster/domain/requests/schemas';
import { inEnglish } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { fetchRow } from '../platform/database.js';
import { byName, tableFile } from '../platform/tableFile.js';
import { fetchRequestsDuring } from '../attendance/requestsDuring.js';
import { fetchSchedules } from '../attendance/schedules.js';
import { deciderIdOf, fetchParties } from './exportRows.js';
import { requestsOf } from './records.js';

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
  'Paid leave',
  'Paid out',
];

const FIELDS_READ = [
  ...['leaveType', 'leaveName', 'lines', 'destination', 'name'].map((name) => `fields.${name}`),
  ...['amount', 'currency', 'status', 'decidedAt', 'paidAt', 'steps', 'approverId', 'duty'],
];

/** A claim has a row for each of its lines in the month. */
const partsIn = (dates, request) =>
  request.fields.lines
    ?.filter(({ date }) => dates.includes(date))
    .map((line) => ({ ...request, fields: line, amount: line.amount })) ?? request;

const typeOf = ({ leaveName, leaveType, category, destination, name }) =>
  leaveName ?? leaveType ?? category ?? destination ?? inEnglish(name) ?? '';

export const exportMonth = action(
  { who: 'finance', schema: exportRequestsSchema },
  async ({ input, caller, company }) => {
    const { month, format } = input;
    const dates = datesBetween(month, endOfMonth(month));
    const [settings, found] = await Promise.all([
      fetchRow(company),
      fetchRequestsDuring(requestsOf(company), spanOfMonth(month), FIELDS_READ),
    ]);
    const requests = found
      .filter(({ kind, duty }) => kind !== 'form' || hasDuty(caller, duty))
      .flatMap((request) => partsIn(dates, request));
    const members = await fetchParties(company, requests);
    const schedules = await fetchSchedules(
      company,
      requests.map(({ memberId }) => ({ member: members.get(memberId), span: spanOfMonth(month) })),
    );

    const rows = requests.map((request, index) => {
      const { kind, fields, amount, currency, status, decidedAt, paidAt } = request;
      const member = members.get(request.memberId);
      const span = spanOf(request);
      const dateOf = (time) =>
        time ? dateAt(time, workplaceAt(time, member, settings).timeZone) : '';
      const leaveType = leaveTypeNamed(fields.leaveType, settings);
      // An estimate is nothing to pay out, and stands only in the month in which its trip starts.
      const claimed = kind === 'expense' ? amount : null;
      const estimated = kind !== 'expense' && span.startDate >= month ? amount : null;
      return [
        member.name,
        member.email,
        inEnglish(REQUEST_KINDS[kind].label),
        typeOf(fields),
        span.startDate,
        span.endDate,
        isAbsence({ kind }) ? workingDaysIn(span, schedules[index], dates) : '',
        claimed,
        (claimed ?? estimated) && currency,
        status,
        members.get(deciderIdOf(request)).name,
        dateOf(decidedAt),
        estimated,
        member.staffNumber,
        leaveType && (leaveType.isPaid ? 'yes' : 'no'),
        dateOf(paidAt),
      ];
    });
    return tableFile({
      name: `Requests ${month.slice(0, 7)}`,
      format,
      columns: COLUMNS,
      rows: byName(rows),
    });
  },
);

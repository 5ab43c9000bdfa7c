import { endOfMonth } from '@muster/domain/calendar';
import { instantsOf } from '@muster/domain/requests/absence';
import { DAY, MINUTE } from '@muster/domain/time';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { watchForMembers } from '../backend/watchForMembers';
import { newClientId, outboxItem } from '../outbox/items';

export const punchesPath = ({ companyId }) => companyPath(companyId, 'attendance');

export const watchRecentPunches = ({ memberIds, ...scope }, listener) =>
  watchForMembers(
    {
      path: punchesPath(scope),
      field: 'memberId',
      memberIds,
      where: [['at', '>=', Date.now() - DAY]],
      orderBy: [['at', 'asc']],
    },
    listener,
  );

export function watchMonthPunches({ whoseId, month, ...scope }, listener) {
  const where = [
    ['memberId', '==', whoseId],
    ['shiftDate', '>=', month],
    ['shiftDate', '<=', endOfMonth(month)],
  ];
  return watchQuery({ path: punchesPath(scope), where }, listener);
}

export function watchMonthApprovals({ companyId, whoseId, month }, listener) {
  const { startAt } = instantsOf({ startDate: month, endDate: month }, 'UTC');
  const where = [
    ['memberId', '==', whoseId],
    ['status', '==', 'approved'],
    ['endAt', '>', startAt - DAY],
  ];
  return watchQuery({ path: companyPath(companyId, 'requests'), where }, listener);
}

export const watchAwayDays = ({ companyId, dates }, listener) =>
  watchQuery({ path: companyPath(companyId, 'away'), where: [['id', 'in', dates]] }, listener);

export const watchTimesheet = ({ month, memberIds }, listener) =>
  watchByPolling(
    () => call('attendance.timesheet', { month, memberIds: memberIds.slice(0, listener.limit) }),
    5 * MINUTE,
    listener,
  );

/** `expected` is the record as the device judges it, shown until the server has given its verdict. */
export function newPunch({ punch, expected, ...scope }) {
  const id = newClientId();
  return outboxItem({
    id,
    path: `${punchesPath(scope)}/${id}`,
    lane: punchesPath(scope),
    fields: { ...expected, memberId: scope.memberId },
    call: { name: 'attendance.punch', input: { ...punch, clientId: id } },
  });
}

export const saveWorkplace = (input) => call('attendance.saveWorkplace', input);

export const deleteWorkplace = (workplaceId) => call('attendance.deleteWorkplace', { workplaceId });

import { endsWork } from '@muster/domain/attendance/punches';
import { currentDates } from '@muster/domain/attendance/today';
import { endOfMonth } from '@muster/domain/calendar';
import { instantsOf } from '@muster/domain/spans';
import { DAY, MINUTE } from '@muster/domain/time';
import { logWarning } from '../../utils/log';
import { companyPath } from '../backend/paths';
import { watchByPolling } from '../backend/poll';
import { call } from '../backend/requests';
import { watchQuery } from '../backend/watch';
import { watchForMembers } from '../backend/watchForMembers';
import { newClientId, outboxItem } from '../outbox/items';

export const punchesPath = ({ companyId }) => companyPath(companyId, 'attendance');

// It takes the workplaces' `hours` and not dates, so that its cached rows outlast midnight.
const watchRecentOf =
  (collection) =>
  ({ companyId, memberIds, hours }, listener) => {
    const [since] = currentDates(Date.now(), hours);
    const path = companyPath(companyId, collection);
    return watchForMembers(
      { path, field: 'memberId', memberIds, where: [['shiftDate', '>=', since]] },
      listener,
    );
  };

export const watchRecentPunches = watchRecentOf('attendance');

export const watchRecentCorrections = watchRecentOf('corrections');

/** Calls back with the time of the member's first clock-out `after` a time, once there is one. */
export function watchClockOut({ after, ...scope }, onClockOut) {
  const where = [
    ['memberId', '==', scope.memberId],
    ['at', '>', after],
  ];
  function onRows(punches) {
    const clockOut = punches.find(endsWork);
    if (clockOut) onClockOut(clockOut.at);
  }
  return watchQuery(
    { path: punchesPath(scope), where, orderBy: [['at', 'asc']] },
    { onRows, onStale() {}, onError: logWarning },
  );
}

const watchMonthOf =
  (collection) =>
  ({ companyId, whoseId, month }, listener) => {
    const where = [
      ['memberId', '==', whoseId],
      ['shiftDate', '>=', month],
      ['shiftDate', '<=', endOfMonth(month)],
    ];
    return watchQuery({ path: companyPath(companyId, collection), where }, listener);
  };

export const watchMonthPunches = watchMonthOf('attendance');

export const watchMonthCorrections = watchMonthOf('corrections');

export function watchMonthApprovals({ companyId, whoseId, month }, listener) {
  const { startAt } = instantsOf({ startDate: month, endDate: month }, 'UTC');
  const where = [
    ['memberId', '==', whoseId],
    ['status', '==', 'approved'],
    ['endAt', '>', startAt - DAY],
  ];
  return watchQuery({ path: companyPath(companyId, 'requests'), where }, listener);
}

/** From the first of `dates` to the last. */
export function watchAwayDays({ companyId, dates }, listener) {
  const where = [
    ['id', '>=', dates[0]],
    ['id', '<=', dates.at(-1)],
  ];
  return watchQuery({ path: companyPath(companyId, 'away'), where }, listener);
}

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

export const fetchCorrectionPreview = (requestId) =>
  call('attendance.previewCorrection', { requestId });

export const enterCorrection = (input) => call('attendance.enterCorrection', input);

export const removeCorrection = (correctionId) =>
  call('attendance.removeCorrection', { correctionId });

export const saveHourRules = (input) => call('attendance.saveHourRules', input);

export const saveWorkplace = (input) => call('attendance.saveWorkplace', input);

export const deleteWorkplace = (workplaceId) => call('attendance.deleteWorkplace', { workplaceId });

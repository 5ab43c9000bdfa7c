import {
  punchesPath,
  watchAwayDays,
  watchMonthApprovals,
  watchMonthCorrections,
  watchMonthPunches,
  watchRecentCorrections,
  watchRecentPunches,
  watchTimesheet,
} from '../../services/attendance/attendance';
import {
  routesPath,
  TRACK_LANE,
  trackPointsPath,
  watchRoutes,
  watchTrackPoints,
} from '../../services/attendance/routes';
import { watchRota, watchShiftDays } from '../../services/attendance/schedules';
import { liveQuery } from '../liveQuery';
import { selectOutbox } from '../outbox';

export const recentPunchesQuery = liveQuery('recentPunches', watchRecentPunches, {
  pendingIn: punchesPath,
  oldestFirst: true,
});

export const recentCorrectionsQuery = liveQuery('recentCorrections', watchRecentCorrections);

export const monthPunchesQuery = liveQuery('monthPunches', watchMonthPunches, {
  pendingIn: punchesPath,
  belongs: ({ fields }, { whoseId }) => fields.memberId === whoseId,
});

export const monthCorrectionsQuery = liveQuery('monthCorrections', watchMonthCorrections);

export const monthApprovalsQuery = liveQuery('requestsInMonth', watchMonthApprovals);

export const awayDaysQuery = liveQuery('awayDays', watchAwayDays);

export const shiftDaysQuery = liveQuery('shiftDays', watchShiftDays);

export const rotaQuery = liveQuery('rota', watchRota);

export const timesheetQuery = liveQuery('timesheet', watchTimesheet, {
  pageSize: 30,
  onDisk: false,
  lingerSeconds: 0,
});

export const routesQuery = liveQuery('routes', watchRoutes, {
  pageSize: 30,
  pendingIn: routesPath,
});

export const trackPointsQuery = liveQuery('trackPoints', watchTrackPoints, {
  pendingIn: trackPointsPath,
  belongs: ({ fields }, { sessionId }) => fields.sessionId === sessionId,
  oldestFirst: true,
  onDisk: false,
});

export const selectIsTrackSending = (state) =>
  selectOutbox(state).some((item) => item.lane === TRACK_LANE && item.status === 'sending');

import {
  punchesPath,
  watchAwayDays,
  watchMonthApprovals,
  watchMonthPunches,
  watchRecentPunches,
  watchTimesheet,
} from '../../services/attendance/attendance';
import {
  routesPath,
  trackPointsPath,
  watchRoutes,
  watchTrackPoints,
} from '../../services/attendance/routes';
import { liveQuery } from '../liveQuery';

export const recentPunchesQuery = liveQuery('recentPunches', watchRecentPunches, {
  pendingIn: punchesPath,
  oldestFirst: true,
});

export const monthPunchesQuery = liveQuery('monthPunches', watchMonthPunches);

export const monthApprovalsQuery = liveQuery('requestsInMonth', watchMonthApprovals);

export const awayDaysQuery = liveQuery('awayDays', watchAwayDays);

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

import { reportsPath, watchMissingReports, watchReports } from '../../services/reports/reports';
import { liveQuery } from '../liveQuery';

export const reportsQuery = liveQuery('reports', watchReports, {
  pageSize: 30,
  isCounted: ({ isUnread }) => isUnread,
  pendingIn: reportsPath,
  belongs: ({ fields, merge }, { side, memberId }) => !merge && fields[side] === memberId,
});

export const missingReportsQuery = liveQuery('missingReports', watchMissingReports, {
  onDisk: false,
  lingerSeconds: 0,
});

import {
  alertsPath,
  watchAlertsOfSend,
  watchAlertUsage,
  watchAllowance,
  watchReach,
  watchReceivedAlerts,
  watchRollCall,
  watchRollCalls,
  watchSend,
  watchSends,
} from '../../services/alerts/alerts';
import { liveQuery } from '../liveQuery';

export const sendsQuery = liveQuery('urgentSends', watchSends, { pageSize: 30 });

export const sendQuery = liveQuery('urgentSend', watchSend);

export const alertsOfSendQuery = liveQuery('alertsOfSend', watchAlertsOfSend);

export const receivedAlertsQuery = liveQuery('receivedAlerts', watchReceivedAlerts, {
  pageSize: 30,
  isCounted: ({ onlyUnconfirmed }) => onlyUnconfirmed,
  pendingIn: alertsPath,
});

export const rollCallsQuery = liveQuery('rollCalls', watchRollCalls, { pageSize: 30 });

export const rollCallQuery = liveQuery('rollCall', watchRollCall);

export const alertUsageQuery = liveQuery('alertUsage', watchAlertUsage, { pageSize: 13 });

export const allowanceQuery = liveQuery('alertAllowance', watchAllowance);

export const reachQuery = liveQuery('alertReach', watchReach, { onDisk: false, lingerSeconds: 0 });

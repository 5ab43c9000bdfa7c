import { onRequest } from 'firebase-functions/https';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { fetchAllowance, prepareFirstAllowance } from './allowance.js';
import { exportRollCall, markSafe } from './board.js';
import { confirmAlert } from './confirmAlert.js';
import { followUpAlerts } from './dial.js';
import { withdrawAlerts } from './endAlerts.js';
import { escalateAlerts } from './escalate.js';
import { alertPage } from './linkPage.js';
import { receiveStatus } from './receiveStatus.js';
import { joinLiveRollCalls } from './roll.js';
import { endRollCall, startRollCall } from './rollCall.js';
import { checkRecipients, sendUrgent } from './sendUrgent.js';

export const alerts = areaCallable(
  {
    checkRecipients,
    sendUrgent,
    confirmAlert,
    startRollCall,
    endRollCall,
    markSafe,
    exportRollCall,
    fetchAllowance,
  },
  { timeoutSeconds: 300 },
);

export const gatewayStatus = onRequest({ invoker: 'public' }, receiveStatus);

declareArea({
  urgentJobs: { escalateAlerts, followUpAlerts },
  tables: {
    alertUsage: { file: 'calls-and-sms', fields: ['call', 'sms'] },
  },
  linkPages: { alert: alertPage },
  prepareCompany: prepareFirstAllowance,
  onArrival: joinLiveRollCalls,
  onRecall: withdrawAlerts,
});

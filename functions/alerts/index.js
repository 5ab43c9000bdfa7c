import { onRequest } from 'firebase-functions/https';
import { areaCallable } from '../platform/callable.js';
import { fetchAllowance } from './allowance.js';
import { confirmAlert } from './confirmAlert.js';
import { receiveStatus } from './receiveStatus.js';
import { endRollCall, startRollCall } from './rollCall.js';
import { checkRecipients, sendUrgent } from './sendUrgent.js';

export const alerts = areaCallable(
  { checkRecipients, sendUrgent, confirmAlert, startRollCall, endRollCall, fetchAllowance },
  { timeoutSeconds: 300 },
);

export const gatewayStatus = onRequest({ invoker: 'public' }, receiveStatus);

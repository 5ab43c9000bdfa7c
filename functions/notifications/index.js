import { toRow } from '@muster/domain/storedTimes';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { areaCallable } from '../platform/callable.js';
import { deliverBroadcast } from './deliverBroadcast.js';
import { registerDevice, unregisterDevice } from './devices.js';

export const notifications = areaCallable({ registerDevice, unregisterDevice });

export const onBroadcastCreated = onDocumentCreated(
  { document: 'companies/{companyId}/broadcasts/{id}', retry: true, timeoutSeconds: 540 },
  (event) => deliverBroadcast(event.params.companyId, toRow(event.data)),
);

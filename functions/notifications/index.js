import { toRow } from '@muster/domain/storedTimes';
import { areaCallable } from '../platform/callable.js';
import { onDocumentCreated } from '../platform/triggers.js';
import { deliverBroadcast } from './deliverBroadcast.js';
import { registerDevice, unregisterDevice } from './devices.js';
import { markReadUntil } from './markReadUntil.js';

export const notifications = areaCallable({ markReadUntil, registerDevice, unregisterDevice });

export const onBroadcastCreated = onDocumentCreated(
  { document: 'companies/{companyId}/broadcasts/{id}', timeoutSeconds: 540 },
  (event) => deliverBroadcast(event.params.companyId, toRow(event.data)),
);

import { toRow } from '@muster/domain/storedTimes';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { onDocumentCreated } from '../platform/triggers.js';
import { deliverBroadcast } from './deliverBroadcast.js';
import { registerDevice, unregisterDevice, forgetDevicesOf } from './devices.js';
import { mailUnseen } from './mailUnseen.js';
import { mailUrgent } from './mailUrgent.js';
import { markReadUntil } from './markReadUntil.js';
import { retryPush } from './push.js';

export const notifications = areaCallable({ markReadUntil, registerDevice, unregisterDevice });

export const onBroadcastCreated = onDocumentCreated(
  { document: 'companies/{companyId}/broadcasts/{id}', timeoutSeconds: 540 },
  (event) => deliverBroadcast(event.params.companyId, toRow(event.data)),
);

declareArea({
  jobs: { mailUnseen, retryPush },
  urgentJobs: { mailUrgent, retryUrgentPush: retryPush },
  onMemberChange: (company, { id }, { hasChanged }) =>
    hasChanged('active') && forgetDevicesOf(company, id),
});

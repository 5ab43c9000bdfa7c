import { toRow } from '@muster/domain/storedTimes';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { areaCallable } from '../platform/callable.js';
import { announce, markRead, remind, remove } from './actions.js';

const document = 'companies/{companyId}/announcements/{announcementId}';

export const announcements = areaCallable({ markRead, remind, remove });

export const onAnnouncementCreated = onDocumentCreated({ document, retry: true }, (event) =>
  announce(event.params.companyId, toRow(event.data)),
);

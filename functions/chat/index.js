import { toRow } from '@muster/domain/storedTimes';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { areaCallable } from '../platform/callable.js';
import { announceMessage } from './announceMessage.js';
import { createGroup } from './groups.js';

const MESSAGE_PATH = 'companies/{companyId}/conversations/{conversationId}/messages/{messageId}';

export const chat = areaCallable({ createGroup });

export const onMessageCreated = onDocumentCreated(
  { document: MESSAGE_PATH, retry: true },
  (event) => announceMessage(event.params.companyId, toRow(event.data)),
);

import { toRow } from '@muster/domain/storedTimes';
import { onDocumentCreated } from 'firebase-functions/firestore';
import '../platform/options.js';
import { announceComment } from './announceComment.js';

const document = 'companies/{companyId}/{parents}/{parentId}/comments/{commentId}';

export const onCommentCreated = onDocumentCreated({ document, retry: true }, (event) =>
  announceComment(event.params.companyId, toRow(event.data)),
);

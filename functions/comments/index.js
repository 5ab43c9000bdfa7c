import { toRow } from '@muster/domain/storedTimes';
import { onDocumentCreated } from '../platform/triggers.js';
import { announceComment } from './announceComment.js';

const document = 'companies/{companyId}/{parents}/{parentId}/comments/{commentId}';

export const onCommentCreated = onDocumentCreated({ document }, (event) =>
  announceComment(event.params.companyId, toRow(event.data)),
);

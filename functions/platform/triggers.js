import * as firestore from 'firebase-functions/firestore';
import './options.js';

function isMigration({ before, after } = {}) {
  const name = after?.get('migratedBy');
  return name !== undefined && name !== before.get('migratedBy');
}

// Each takes `({ document, ...options }, handle)`. A failure is retried, and a migration sets none off.
const trigger = (declare) => (options, handle) =>
  declare({ retry: true, ...options }, (event) => (isMigration(event.data) ? null : handle(event)));

export const onDocumentCreated = trigger(firestore.onDocumentCreated);

export const onDocumentUpdated = trigger(firestore.onDocumentUpdated);

export const onDocumentWritten = trigger(firestore.onDocumentWritten);

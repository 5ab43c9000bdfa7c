import { onDocumentCreated } from 'firebase-functions/firestore';
import '../platform/options.js';
import { planMediaCheck } from './jobs.js';

export const onMediaCreated = onDocumentCreated(
  { document: 'companies/{companyId}/media/{mediaId}', retry: true },
  ({ params, data }) =>
    planMediaCheck({ companyId: params.companyId, url: data.get('url'), now: Date.now() }),
);

import { declareArea } from '../platform/areas.js';
import { onDocumentCreated } from '../platform/triggers.js';
import jobs, { planMediaCheck } from './jobs.js';

export const onMediaCreated = onDocumentCreated(
  { document: 'companies/{companyId}/media/{mediaId}' },
  ({ params, data }) =>
    planMediaCheck({ companyId: params.companyId, url: data.get('url'), now: Date.now() }),
);

declareArea({ jobs });

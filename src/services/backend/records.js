import { companyPath } from './paths';
import { watchDocument } from './watch';

export const watchRecord = ({ companyId, collection, id }, listener) =>
  watchDocument(companyPath(companyId, collection, id), listener);

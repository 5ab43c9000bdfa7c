import { companyPath } from '../backend/paths';
import { watchChanges, watchDocument } from '../backend/watch';

export const watchCompany = ({ companyId }, listener) =>
  watchDocument(companyPath(companyId), listener);

export const watchMembers = ({ companyId }, listener) =>
  watchChanges(companyPath(companyId, 'members'), listener);

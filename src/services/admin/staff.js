import { download } from '../backend/download';
import { companyPath } from '../backend/paths';
import { watchDocument } from '../backend/watch';

export const watchImport = ({ companyId }, listener) =>
  watchDocument(companyPath(companyId, 'imports', 'staff'), listener);

export const exportStaff = (format) => download('admin.exportStaff', { format });

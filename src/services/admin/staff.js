import { checkSheetSize } from '@muster/domain/admin/staffColumns';
import { MINUTE } from '@muster/domain/time';
import { fromByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import { download } from '../backend/download';
import { companyPath } from '../backend/paths';
import { call } from '../backend/requests';
import { watchDocument } from '../backend/watch';
import { readBytes } from '../storage/files';

/** Resolves to `{ fileName, base64 }`, or null. Any file is offered: phones disagree on CSV's type. */
export async function pickStaffSheet() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [asset] = assets;
  checkSheetSize(asset.size ?? 0);
  return { fileName: asset.name, base64: fromByteArray(await readBytes(asset.uri)) };
}

export const previewImport = (sheet) =>
  call('admin.previewImport', sheet, { timeLimit: 2 * MINUTE });

export const importStaff = (sheet) => call('admin.importStaff', sheet, { timeLimit: 9 * MINUTE });

export const watchImport = ({ companyId }, listener) =>
  watchDocument(companyPath(companyId, 'imports', 'staff'), listener);

export const exportStaff = (format) => download('admin.exportStaff', { format });

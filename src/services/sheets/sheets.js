import { Refusal } from '@muster/domain/refusal';
import { checkSheetSize } from '@muster/domain/sheets/schemas';
import { MINUTE } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { fromByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import { call } from '../backend/requests';
import { readCopiedText } from '../device/clipboard';
import { readBytes } from '../storage/files';

/** Resolves to `{ fileName, base64 }`, or null. Any file is offered: phones disagree on CSV's type. */
export async function pickSheet() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [asset] = assets;
  checkSheetSize(asset.size ?? 0);
  return { fileName: asset.name, base64: fromByteArray(await readBytes(asset.uri)) };
}

export async function pasteSheet() {
  const text = await readCopiedText();
  if (!text.trim())
    throw new Refusal(t('First copy the cells in your spreadsheet, with their header.'));
  checkSheetSize(text.length);
  return { fileName: t('Pasted cells'), text };
}

export const previewSheet = (action, sheet) => call(action, sheet, { timeLimit: 2 * MINUTE });

export const importSheet = (action, sheet) => call(action, sheet, { timeLimit: 9 * MINUTE });

import { MINUTE } from '@muster/domain/time';
import { toByteArray } from 'base64-js';
import { saveFile } from '../device/saveFile';
import { call } from './requests';

/** Calls an action that answers with a `tableFile`, and hands that file to the person. */
export async function download(actionName, input) {
  const { name, mimeType, base64 } = await call(actionName, input, { timeLimit: 5 * MINUTE });
  await saveFile({ name, mimeType, bytes: toByteArray(base64) });
}

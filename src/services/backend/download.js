import { MINUTE } from '@muster/domain/time';
import { saveFile } from '../device/saveFile';
import { call } from './requests';

/** Calls an action that answers with a `tableFile`, and hands that file to the person. */
export async function download(actionName, input) {
  const { name, mimeType, base64 } = await call(actionName, input, { timeLimit: 2 * MINUTE });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await saveFile({ name, mimeType, bytes });
}

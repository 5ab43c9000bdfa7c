import { MINUTE } from '@muster/domain/time';
import { saveFile } from '../device/saveFile';

// A tab made from these bytes shares the app's origin, so only types that run no script get one.
const HARMLESS =
  /^(application\/pdf|text\/plain|image\/(jpeg|png|gif|webp)|video\/mp4|audio\/mpeg)$/;

/** Shows a file in a new tab, or downloads it if the browser cannot or may not. */
export async function openFile(file) {
  if (!HARMLESS.test(file.mimeType)) return saveFile(file);

  const type = file.mimeType.replace('text/plain', 'text/plain;charset=utf-8');
  const address = URL.createObjectURL(new Blob([file.bytes], { type }));
  setTimeout(() => URL.revokeObjectURL(address), 10 * MINUTE);
  if (!window.open(address)) await saveFile(file);
}

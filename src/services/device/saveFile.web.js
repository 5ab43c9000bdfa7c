import { MINUTE } from '@muster/domain/time';

export async function saveFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

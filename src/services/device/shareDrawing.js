import { toByteArray } from 'base64-js';
import { saveFile } from './saveFile';

/** A mounted `Svg` as a PNG in base64. */
export async function pictureOf(svg) {
  const base64 = await new Promise((resolve) => svg.toDataURL(resolve));
  // iOS breaks the text into lines.
  return base64.replace(/\s/g, '');
}

export async function shareDrawing(svg, name) {
  const bytes = toByteArray(await pictureOf(svg));
  await saveFile({ name: `${name}.png`, mimeType: 'image/png', bytes });
}

import { toByteArray } from 'base64-js';
import { saveFile } from './saveFile';

/** Hands a mounted `Svg` to the person as a PNG picture. */
export async function shareDrawing(svg, name) {
  const base64 = await new Promise((resolve) => svg.toDataURL(resolve));
  // iOS breaks the text into lines.
  const bytes = toByteArray(base64.replace(/\s/g, ''));
  await saveFile({ name: `${name}.png`, mimeType: 'image/png', bytes });
}

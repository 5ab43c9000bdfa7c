import { useEffect } from 'react';
import { fontFiles } from '../theme/typography';
import { logWarning } from '../utils/log';

/** A browser draws in the system's font until these arrive, so nothing waits for them. */
export function useAppFonts() {
  useEffect(() => {
    for (const [family, address] of Object.entries(fontFiles)) {
      const face = new FontFace(family, `url(${address})`, { display: 'swap' });
      document.fonts.add(face);
      face.load().catch(logWarning);
    }
  }, []);
  return true;
}

import { useEffect } from 'react';
import latin from '../../assets/fonts/PublicSans-latin.woff2';
import latinExtended from '../../assets/fonts/PublicSans-latin-ext.woff2';
import vietnamese from '../../assets/fonts/PublicSans-vietnamese.woff2';

// Each has every weight. A browser fetches one when a character of its range is first shown.
const PARTS = [
  [vietnamese, 'U+1EA0-1EF9'],
  [latinExtended, 'U+100-328, U+1E00-1E93, U+20A1-20BA'],
  [latin, 'U+0-FF, U+2013-2044, U+20AC, U+2122, U+2212'],
];

/** A browser draws in the system's font until these arrive, so nothing waits for them. */
export function useAppFonts() {
  useEffect(() => {
    for (const [address, unicodeRange] of PARTS) {
      const descriptors = { unicodeRange, weight: '100 900', display: 'swap' };
      document.fonts.add(new FontFace('PublicSans', `url(${address})`, descriptors));
    }
  }, []);
  return true;
}

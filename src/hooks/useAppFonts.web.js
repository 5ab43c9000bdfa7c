import { useEffect } from 'react';

// Each has every weight. A browser fetches one when a character of its range is first shown.
const PARTS = [
  [require('../../assets/fonts/PublicSans-vietnamese.woff2'), 'U+1EA0-1EF9'],
  [require('../../assets/fonts/PublicSans-latin-ext.woff2'), 'U+100-328, U+1E00-1E93, U+20A1-20BA'],
  [
    require('../../assets/fonts/PublicSans-latin.woff2'),
    'U+0-FF, U+2013-2044, U+20AC, U+2122, U+2212',
  ],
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

import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { fontFiles } from '../theme/typography';
import { logWarning } from '../utils/log';

/** Loads the fonts, and tells whether text can be drawn: a phone would not redraw it for a late font. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(fontFiles);
  useEffect(() => {
    if (error) logWarning(error);
  }, [error]);
  return areLoaded || error !== null;
}

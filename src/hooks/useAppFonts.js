import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { logWarning } from '../utils/log';

const FONT_FILES = {
  'PublicSans-Regular': require('../../assets/fonts/PublicSans-Regular.ttf'),
  'PublicSans-Medium': require('../../assets/fonts/PublicSans-Medium.ttf'),
  'PublicSans-SemiBold': require('../../assets/fonts/PublicSans-SemiBold.ttf'),
  'PublicSans-Bold': require('../../assets/fonts/PublicSans-Bold.ttf'),
};

/** Loads the fonts, and tells whether text can be drawn: a phone would not redraw it for a late font. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FONT_FILES);
  useEffect(() => {
    if (error) logWarning(error);
  }, [error]);
  return areLoaded || error !== null;
}

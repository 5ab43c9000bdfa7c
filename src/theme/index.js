import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from './themes';

export { typography, weights } from './typography';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 12, card: 16, sheet: 24, round: 999 };

export const sizes = {
  target: 44,
  wideFrom: 900,
  roomyFrom: 1200,
  rail: 84,
  column: 236,
  pane: 380,
  page: 720,
};

export const ThemeContext = createContext(themes.light);

export const useTheme = () => use(ThemeContext);

/** A palette colour or a tone's ink, by name. */
export const colorOf = (theme, name) => theme.tones[name]?.ink ?? theme.colors[name];

const IDENTITY_TONES = ['brand', 'green', 'amber', 'blue', 'indigo', 'violet', 'rose', 'slate'];

/** The same person or group has the same colour everywhere. */
export function toneFor(id) {
  const hash = Array.from(id).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return IDENTITY_TONES[hash % IDENTITY_TONES.length];
}

/** Returns a hook for styles that depend on the theme. Each sheet is built once per theme. */
export function makeStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

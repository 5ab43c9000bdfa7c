import { darkPalette, lightPalette } from './palettes';

/** Paper's MD3 theme with Muster's palette mapped onto it, and the palette's own names beside. */
const buildTheme = (dark, { colors, tones }) => ({
  dark,
  tones,
  colors: {
    ...colors,
    primary: tones.brand.ink,
    onPrimary: colors.onBrand,
    primaryContainer: tones.brand.tint,
    onPrimaryContainer: tones.brand.ink,
    secondaryContainer: tones.brand.tint,
    onSecondaryContainer: tones.brand.ink,
    error: tones.red.ink,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: tones.slate.tint,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.pressed,
    onSurfaceDisabled: colors.border,
    outline: colors.border,
    outlineVariant: colors.line,
  },
  shadows: {
    low: { boxShadow: `0 1px 1px ${colors.shadow}` },
    high: { boxShadow: `0 6px 20px ${colors.shadow}` },
  },
});

export const themes = {
  light: buildTheme(false, lightPalette),
  dark: buildTheme(true, darkPalette),
};

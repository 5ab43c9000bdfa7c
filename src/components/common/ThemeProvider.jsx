import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DefaultTheme, ThemeProvider as PaperTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../../redux/appearance';
import { applyAppearance } from '../../services/device/appearance';
import { ThemeContext, typography, weights } from '../../theme';
import { themes } from '../../theme/themes';

// Muster's weights are families, so Paper's own would be drawn twice as bold.
const PAPER_FONTS = {
  ...DefaultTheme.fonts,
  default: weights.regular,
  labelLarge: typography.label,
};

export default function ThemeProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const theme = themes[appearance] ?? themes[systemScheme] ?? themes.light;
  // Importing Paper's dark theme would bundle all of Paper.
  const forPaper = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.dark,
      fonts: PAPER_FONTS,
      colors: { ...DefaultTheme.colors, ...theme.colors },
    }),
    [theme],
  );

  useEffect(() => applyAppearance(appearance), [appearance]);

  return (
    <ThemeContext value={theme}>
      <PaperTheme theme={forPaper}>{children}</PaperTheme>
    </ThemeContext>
  );
}

import { useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { useTheme } from '../../theme';

/** Gives Paper's controls Muster's theme. The first screens use none, so it loads with the later ones. */
export default function PaperTheme({ children }) {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? MD3DarkTheme : MD3LightTheme;
    return { ...base, colors: { ...base.colors, ...colors } };
  }, [dark, colors]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

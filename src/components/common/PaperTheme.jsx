import { useMemo } from 'react';
import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { useTheme } from '../../theme';

/** Gives Paper's controls Muster's theme. The first screens use none, so it loads with the later ones. */
export default function PaperTheme({ children }) {
  const { dark, colors } = useTheme();
  // Importing Paper's dark theme would bundle all of Paper.
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors }), [dark, colors]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

import { ThemeProvider } from 'react-native-paper';
import { useTheme } from '../../theme';

/** Gives Paper's controls Muster's theme. The first screens use none, so it loads with the later ones. */
export default function PaperTheme({ children }) {
  return <ThemeProvider theme={useTheme()}>{children}</ThemeProvider>;
}

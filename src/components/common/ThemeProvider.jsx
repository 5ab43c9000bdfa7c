import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../../redux/appearance';
import { applyAppearance } from '../../services/device/appearance';
import { ThemeContext } from '../../theme';
import { themes } from '../../theme/themes';

export default function ThemeProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const theme = themes[appearance] ?? themes[systemScheme] ?? themes.light;

  useEffect(() => applyAppearance(appearance), [appearance]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

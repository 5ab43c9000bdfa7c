import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colorOf, useTheme } from '../../theme';
import { Path, Svg } from './svg';

/** `path` comes from @mdi/js. `color` names a palette colour or a tone. */
function Icon({ path, size = 24, color = 'muted' }) {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path d={path} fill={colorOf(theme, color)} />
    </Svg>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

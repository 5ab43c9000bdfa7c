import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import Icon from './Icon';

export default function IconTile({
  icon,
  tone = 'brand',
  size = 40,
  solid = false,
  round = false,
}) {
  const colors = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };

  return (
    <View style={[styles.tile, shape, { backgroundColor: solid ? colors.solid : colors.tint }]}>
      <Icon path={icon} size={Math.round(size * 0.54)} color={solid ? 'onSolid' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

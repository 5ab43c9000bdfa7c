import { StyleSheet } from 'react-native';
import { radius, useTheme } from '../../theme';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

export default function StatusPill({ label, tone = 'slate', icon }) {
  const { tones } = useTheme();
  return (
    <Stack row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {Boolean(icon) && <Icon path={icon} size={14} color={tone} />}
      <Text variant="tiny" weight="semibold" color={tone}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.round },
});

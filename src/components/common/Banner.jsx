import { mdiAlertCircleOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

/** A notice in the page or, when `fullWidth`, a bar across the screen. */
export default function Banner({
  message,
  tone = 'red',
  icon = mdiAlertCircleOutline,
  action,
  fullWidth = false,
}) {
  const { tones } = useTheme();
  if (!message) return null;

  return (
    <Stack
      row
      wrap
      gap="sm"
      role="alert"
      style={[
        styles.banner,
        action && styles.withAction,
        !fullWidth && styles.rounded,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon path={icon} size={18} color={tone} />
      <Text variant="small" weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
      {Boolean(action) && <Button variant="text" tone={tone} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, rowGap: 0, justifyContent: 'flex-end' },
  // The button has padding of its own.
  withAction: { paddingRight: space.sm },
  rounded: { borderRadius: radius.field },
  message: { flex: 1, minWidth: 140, paddingVertical: space.sm },
});

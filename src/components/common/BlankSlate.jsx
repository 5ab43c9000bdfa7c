import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Button from './Button';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

/** `action` holds the props of the button that fills the emptiness. */
export default function BlankSlate({ icon, tone = 'brand', title, message, action }) {
  return (
    <Stack gap="lg" style={styles.frame}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <Stack gap="xs" style={styles.words}>
        {Boolean(title) && (
          <Text variant="heading" centered>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color="muted" centered>
            {message}
          </Text>
        )}
      </Stack>
      {Boolean(action) && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  words: { maxWidth: 320 },
});

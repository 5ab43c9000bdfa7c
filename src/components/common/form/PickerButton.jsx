import { mdiChevronDown } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import Icon from '../Icon';
import { useInputStyles } from '../Input';
import Text from '../Text';
import Touchable from '../Touchable';

/** Looks like an input, and opens a picker. */
export default function PickerButton({
  label,
  value,
  placeholder = t('Choose'),
  icon = mdiChevronDown,
  isInvalid = false,
  onPress,
}) {
  const input = useInputStyles();
  const shown = value || placeholder;
  return (
    <Touchable
      label={`${label}: ${shown}`}
      onPress={onPress}
      style={[input.box, isInvalid && input.invalid, styles.button]}
    >
      <Text color={value ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
        {shown}
      </Text>
      <Icon path={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  value: { flex: 1 },
});

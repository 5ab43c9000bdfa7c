import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius, sizes, space } from '../../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';

export default function TickField({ form, name, label, hint }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const isOn = Boolean(field.value);
  return (
    <Field hint={hint} error={fieldState.error}>
      <Touchable
        repeatable
        role="checkbox"
        aria-checked={isOn}
        onPress={() => field.onChange(!isOn)}
        style={styles.row}
      >
        <Icon
          path={isOn ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
          color={isOn ? 'brand' : 'muted'}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.field,
  },
  label: { flex: 1 },
});

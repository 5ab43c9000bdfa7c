import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius, sizes, space } from '../../../theme';
import Text from '../Text';
import Tick from '../Tick';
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
        <Tick isOn={isOn} />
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

import { mdiMagnify } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { SEARCH_KEY } from '../../services/device/page';
import { sizes, space } from '../../theme';
import Icon from './Icon';
import { useInputStyles } from './Input';
import Text from './Text';
import Touchable from './Touchable';

/** Looks like a search field, and opens the search on a computer. */
export default function SearchButton({ label, onPress }) {
  const input = useInputStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[input.box, input.quiet, styles.button]}>
      <Icon path={mdiMagnify} size={20} />
      <Text variant="small" color="muted" style={styles.prompt}>
        {label}
      </Text>
      <Text variant="tiny" color="muted">
        {SEARCH_KEY}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 260,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.md,
  },
  prompt: { flexGrow: 1 },
});

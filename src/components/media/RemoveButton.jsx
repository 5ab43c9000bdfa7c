import { mdiClose } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

/** The small cross in the corner of an attachment. */
export default function RemoveButton({ label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.corner}>
      <IconTile solid round icon={mdiClose} tone="slate" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    padding: space.xs,
    backgroundColor: 'transparent',
  },
});

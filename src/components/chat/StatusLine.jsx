import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** The small line under the user's own message. It keeps one height, so the list never jumps. */
export default function StatusLine({ icon, iconColor, label, onPress, children }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame hitSlop={10} onPress={onPress} style={styles.line}>
      {children ?? (
        <>
          <Icon path={icon} size={14} color={iconColor} />
          <Text variant="tiny" weight="medium" color="slate">
            {label}
          </Text>
        </>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 24,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
});

import { View } from 'react-native';
import { makeStyles, sizes, space } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** One line across a chat that leads somewhere. `children` are buttons at its end. */
export default function ChatBar({ icon, tone = 'brand', title, detail, onPress, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Touchable onPress={onPress} style={styles.main}>
        <Icon path={icon} size={18} color={tone} />
        <Text variant="small" color="slate" numberOfLines={1} style={styles.words}>
          <Text variant="small" weight="semibold" color={tone}>
            {title}
          </Text>
          {detail ? ` · ${detail}` : ''}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
}));

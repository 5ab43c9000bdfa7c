import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function EmojiRow({ emojis, chosen, repeatable, onPick, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {emojis.map((emoji) => (
        <Touchable
          key={emoji}
          repeatable={repeatable}
          label={emoji === chosen ? t('Take back {emoji}', { emoji }) : emoji}
          onPress={() => onPick(emoji)}
          style={[styles.emoji, emoji === chosen && styles.chosen]}
        >
          <Text variant="title" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  emoji: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: tones.brand.tint, borderWidth: 1, borderColor: tones.brand.ink },
}));

import { makeStyles, radius, sizes } from '../../theme';
import { marks } from '../../theme/marks';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function EmojiButton({ emoji, label = emoji, isChosen = false, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.emoji, isChosen && styles.chosen]} {...props}>
      <Text variant="title" weight="regular" allowFontScaling={false} style={marks.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  emoji: {
    width: sizes.target,
    height: sizes.target,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: tones.brand.tint, borderWidth: 1, borderColor: tones.brand.ink },
}));

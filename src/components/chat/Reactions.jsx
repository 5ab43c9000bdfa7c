import { useReactions } from '../../hooks/chat/useAnswers';
import { makeStyles, radius, space } from '../../theme';
import { marks } from '../../theme/marks';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useChatActions } from './chatContexts';

/** A chip for each emoji on a message. A press joins in, or takes the user's own back. A long one says who. */
export default function Reactions({ message }) {
  const styles = useStyles();
  const { showMenu } = useChatActions();
  const { groups, own, toggle } = useReactions(message);

  return groups.map(({ emoji, memberIds }) => (
    <Touchable
      key={emoji}
      role="checkbox"
      aria-checked={emoji === own}
      hitSlop={space.sm}
      onPress={() => toggle(emoji)}
      onLongPress={() => showMenu(message, 'reactors')}
      style={[styles.chip, emoji === own && styles.own]}
    >
      <Text variant="caption" weight="semibold" color={emoji === own ? 'brand' : 'slate'}>
        <Text variant="inherit" style={marks.emoji}>
          {emoji}
        </Text>{' '}
        {memberIds.length}
      </Text>
    </Touchable>
  ));
}

const useStyles = makeStyles(({ colors, tones }) => ({
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: tones.slate.tint,
  },
  own: { borderColor: tones.brand.ink, backgroundColor: tones.brand.tint },
}));

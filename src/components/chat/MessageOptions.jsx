import { ScrollView, View } from 'react-native';
import { useReactions } from '../../hooks/chat/useAnswers';
import { isStored } from '../../services/outbox/pendingRows';
import { makeStyles, radius, space } from '../../theme';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import EmojiRow from './EmojiRow';
import { useMessageOptions } from './useMessageOptions';

export default function MessageOptions({ message, onStep, onDone }) {
  const styles = useStyles();
  const reactions = useReactions(message);
  const { usual, others } = useMessageOptions(message);

  function choose({ step, run }) {
    if (step) return onStep(step);
    onDone();
    run();
  }

  return (
    <ScrollView>
      {isStored(message) && (
        <EmojiRow
          count={6}
          chosen={reactions.own}
          onPick={(emoji) => choose({ run: () => reactions.toggle(emoji) })}
          onMore={() => onStep('emoji')}
          style={styles.reactions}
        />
      )}
      <View style={styles.tiles}>
        {usual.map((option) => (
          <Touchable key={option.title} onPress={() => choose(option)} style={styles.tile}>
            <Icon path={option.icon} color="brand" />
            <Text variant="tiny" weight="semibold" centered>
              {option.title}
            </Text>
          </Touchable>
        ))}
      </View>
      {others.map((option) => (
        <ListRow
          key={option.title}
          leading={<Icon path={option.icon} color={option.tone ?? 'slate'} />}
          title={option.title}
          trailing={null}
          onPress={() => choose(option)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  reactions: { justifyContent: 'space-between' },
  tiles: { flexDirection: 'row', gap: space.xs, padding: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));

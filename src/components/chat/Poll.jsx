import {
  mdiCheckboxBlankCircleOutline,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiCheckCircle,
} from '@mdi/js';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useVotes } from '../../hooks/chat/useAnswers';
import { makeStyles, radius, sizes, space } from '../../theme';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useChatActions } from './chatContexts';

const BOXES = [mdiCheckboxBlankOutline, mdiCheckboxMarked];
const CIRCLES = [mdiCheckboxBlankCircleOutline, mdiCheckCircle];

export default function Poll({ message, onLongPress }) {
  const styles = useStyles();
  const { showMenu } = useChatActions();
  const { options, voterCount, own, toggle } = useVotes(message);
  const { allowsMany } = message.poll;
  const [blank, ticked] = allowsMany ? BOXES : CIRCLES;

  function renderOption({ text, memberIds: { length: count } }, place) {
    const isChosen = own.includes(place);
    return (
      <Touchable
        key={place}
        role={allowsMany ? 'checkbox' : 'radio'}
        label={t('{text}, {count, plural, one {# vote} other {# votes}}', { text, count })}
        aria-checked={isChosen}
        disabled={message.outbox?.id === message.id}
        onPress={() => toggle(place)}
        onLongPress={onLongPress}
        style={styles.option}
      >
        <Icon path={isChosen ? ticked : blank} size={22} color={isChosen ? 'brand' : 'muted'} />
        <Stack grow gap="xs">
          <Stack row gap="sm">
            <Text variant="small" style={styles.text}>
              {text}
            </Text>
            <Text variant="caption" weight="semibold" color="slate">
              {count}
            </Text>
          </Stack>
          <View style={styles.track}>
            <View style={[styles.share, { width: `${(count / (voterCount || 1)) * 100}%` }]} />
          </View>
        </Stack>
      </Touchable>
    );
  }

  return (
    <View style={styles.poll}>
      <Text variant="tiny" color="muted">
        {allowsMany ? t('Poll · Choose any') : t('Poll · Choose one')}
      </Text>
      <View role={allowsMany ? 'group' : 'radiogroup'} aria-label={message.body}>
        {options.map(renderOption)}
      </View>
      <Touchable
        hitSlop={space.sm}
        disabled={voterCount === 0}
        onPress={() => showMenu(message, 'voters')}
        style={styles.voters}
      >
        <Text variant="caption" weight="semibold" color={voterCount > 0 ? 'brand' : 'muted'}>
          {t(
            '{count, plural, =0 {Nobody has voted yet} one {# person has voted} other {# people have voted}}',
            { count: voterCount },
          )}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  poll: { width: 280, maxWidth: '100%' },
  option: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
  },
  text: { flex: 1 },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.pressed },
  share: { flex: 1, borderRadius: radius.round, backgroundColor: colors.primary },
  voters: { alignSelf: 'flex-start', paddingVertical: 5, borderRadius: space.xs },
}));

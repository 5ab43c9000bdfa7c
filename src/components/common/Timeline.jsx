import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { makeStyles, radius } from '../../theme';
import Card from './Card';
import Section from './Section';
import Stack from './Stack';
import Text from './Text';

/** A record's `history`. `phrases` gives the words before the member's name, by event. */
export default function Timeline({ history, phrases }) {
  const { formatMoment } = useDates();
  const styles = useStyles();
  const membersById = useMembersById();
  if (!history) return null;

  return (
    <Section title={t('Timeline')}>
      <Card padded>
        {history.map(({ event, memberId, at, comment }, index) => (
          <Stack key={index} row style={styles.step}>
            <View style={[styles.dot, index === history.length - 1 && styles.latest]} />
            <View style={styles.words}>
              <Text variant="label">{phrases[event](nameOf(membersById.get(memberId)))}</Text>
              <Text variant="caption" color="muted">
                {formatMoment(at)}
              </Text>
              {Boolean(comment) && <Text variant="small">{comment}</Text>}
            </View>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { alignItems: 'flex-start' },
  dot: {
    width: 12,
    height: 12,
    marginTop: 4,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  latest: { backgroundColor: colors.primary },
  words: { flex: 1 },
}));

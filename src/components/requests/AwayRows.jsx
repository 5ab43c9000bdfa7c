import { dayOfMonth, formatDate, isWorkingDay } from '@muster/domain/calendar';
import { formatSpan, halvesOn } from '@muster/domain/spans';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useIsRoomy } from '../../hooks/useIsWide';
import { useToday } from '../../hooks/useNow';
import { makeStyles, radius, space } from '../../theme';
import Avatar from '../common/Avatar';
import Stack from '../common/Stack';
import Text from '../common/Text';

const describe = (absence) =>
  absence.kind === 'trip'
    ? t('Trip: {dates}', { dates: formatSpan(absence) })
    : formatSpan(absence);

export const describeAbsences = (absences) => absences.map(describe).join('\n');

/** On a computer, the month's dates above the rows. */
export function DateHeadings({ dates }) {
  const styles = useStyles();
  const today = useToday();
  if (!useIsRoomy()) return null;
  return (
    <Stack row aria-hidden style={styles.headings}>
      <View style={styles.person} />
      <View style={[styles.dates, styles.wide]}>
        {dates.map((date) => (
          <Text
            key={date}
            variant="tiny"
            centered
            weight={date === today ? 'bold' : 'regular'}
            color={date === today ? 'brand' : 'muted'}
            style={styles.half}
          >
            {`${formatDate(date, 'EEEEE')}\n${dayOfMonth(date)}`}
          </Text>
        ))}
      </View>
    </Stack>
  );
}

/** A member's `absences` in words, and as a strip over the month's `dates`. */
export function AwayRow({ member, absences, dates }) {
  const styles = useStyles();
  const isRoomy = useIsRoomy();
  const workplace = useWorkplace(member);
  const kindOn = (date, half) =>
    absences.find((absence) => halvesOn(date, absence).includes(half))?.kind;

  return (
    <Stack row={isRoomy} gap={isRoomy ? 'md' : 'sm'} style={styles.row}>
      <Stack row style={isRoomy && styles.person}>
        <Avatar member={member} size={30} />
        <Stack grow gap={null}>
          <Text variant="label" numberOfLines={2}>
            {member.name}
          </Text>
          <Text variant="caption" color="muted">
            {describeAbsences(absences)}
          </Text>
        </Stack>
      </Stack>
      <View
        aria-hidden
        style={[styles.dates, isRoomy && styles.wide, { height: isRoomy ? 28 : 12 }]}
      >
        {dates.map((date) => (
          <View key={date} style={[styles.day, !isWorkingDay(date, workplace) && styles.dayOff]}>
            <View style={[styles.half, styles[kindOn(date, 'am')]]} />
            <View style={[styles.half, styles[kindOn(date, 'pm')]]} />
          </View>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  headings: { paddingHorizontal: space.lg + 1 },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  person: { width: 250 },
  dates: { flexDirection: 'row', gap: 2 },
  wide: { flex: 1 },
  day: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.field / 3,
    overflow: 'hidden',
    backgroundColor: tones.slate.tint,
  },
  dayOff: { opacity: 0.35 },
  half: { flex: 1 },
  leave: { backgroundColor: tones.violet.ink },
  trip: { backgroundColor: tones.blue.ink },
}));

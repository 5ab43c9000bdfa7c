import { DOUBTS } from '@muster/domain/attendance/account';
import { FIGURES, formatMinutes } from '@muster/domain/attendance/days';
import { clockAt, dateAt, formatDate, formatTime } from '@muster/domain/calendar';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Text from '../common/Text';

function describePunch({ kind, at }, date, timeZone) {
  const madeOn = dateAt(at, timeZone);
  const time = [
    formatTime(clockAt(at, timeZone)),
    madeOn !== date && formatDate(madeOn, 'MMMd'),
  ].filter(Boolean);
  return kind === 'in' ? t('In {time}', { time }) : t('Out {time}', { time });
}

function Side({ title, date, day }) {
  const remarks = [
    ...['late', 'early', 'absent'].filter((key) => day[key] > 0).map((key) => FIGURES[key].label),
    ...day.doubts.map((doubt) => DOUBTS[doubt]),
  ];
  return (
    <Stack grow gap="xs" role="group" aria-label={title}>
      <Text variant="caption" color="muted">
        {title}
      </Text>
      <Text variant="title">{formatMinutes(day.worked)}</Text>
      <Text variant="small">
        {day.punches.map((punch) => describePunch(punch, date, day.timeZone)).join('\n') ||
          t('No punches')}
      </Text>
      {remarks.length > 0 && (
        <Text variant="small" weight="medium" color="amber">
          {remarks.map(say).join('\n')}
        </Text>
      )}
    </Stack>
  );
}

/** A day as `compareAccounts` gives it. */
export default function DayComparison({ date, before, after }) {
  return (
    <Card padded>
      <Stack row style={styles.sides}>
        <Side title={t('Before')} date={date} day={before} />
        <Side title={t('After')} date={date} day={after} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ sides: { alignItems: 'flex-start' } });

import { datesBetween, endOfMonth, formatDate, startOfWeek } from '@muster/domain/calendar';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { WEEKDAY_OPTIONS } from '../../utils/options';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { dayStatus } from './dayLook';

export default function MonthCalendar({ month, days, chosenDate, onPress }) {
  const { colors, tones } = useTheme();

  function renderDate(date) {
    if (date < month) return <View key={date} style={styles.cell} />;
    const day = days.find((one) => one.date === date);
    const { label = '', tone } = (day && dayStatus(day)) ?? {};
    const face = {
      backgroundColor: tones[tone]?.tint,
      borderColor: date === chosenDate ? colors.primary : colors.card,
    };
    return (
      <Touchable
        key={date}
        label={`${formatDate(date, 'MMMMd')} ${label}`.trim()}
        onPress={() => onPress(date)}
        style={[styles.cell, styles.day, face]}
      >
        <Text variant="label" color={tone ?? 'muted'} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(-2))}
        </Text>
        <Text variant="tiny" color={tone} numberOfLines={1} allowFontScaling={false}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card padded style={styles.calendar}>
      {WEEKDAY_OPTIONS.map(({ value, label }) => (
        <Text key={value} variant="tiny" color="muted" centered style={styles.cell}>
          {label}
        </Text>
      ))}
      {datesBetween(startOfWeek(month), endOfMonth(month)).map(renderDate)}
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs },
  cell: { width: '14.28%', paddingVertical: space.xs },
  day: { minHeight: 52, alignItems: 'center', borderWidth: 1.5, borderRadius: 10 },
});

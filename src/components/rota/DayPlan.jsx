import { groupBy } from '@muster/domain/groupBy';
import { keyOfSlot } from '@muster/domain/rota/slots';
import { say, t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import Text from '../common/Text';
import { briefHours, elsewhereOf, lookOf } from './shiftLook';

function shiftChip([slot, ...alike], { isDraft, isUsual, warning }, company) {
  const name = slot.name || (isUsual ? t('Usual') : t('Shift'));
  const title = [
    alike.length > 0 ? `${alike.length + 1} × ${name}` : name,
    elsewhereOf(slot, company),
    isDraft && t('draft'),
  ];
  return {
    title: title.filter(Boolean).join(' · '),
    detail: warning ? say(warning) : briefHours(slot),
    tone: warning ? 'red' : isUsual && !slot.name ? 'slate' : lookOf(slot).tone,
    isHollow: !warning && (isDraft || isUsual),
    isDraft,
  };
}

/** What a cell of `describeWeek` shows. */
export function chipsOf(cell, company) {
  const { slots, absence, isDraft, isCleared, warning } = cell;
  const isAwayAllDay = absence?.isAllDay && !warning;
  const away = absence &&
    !warning && {
      title: absence.kind === 'leave' ? t('calendar|Leave') : t('calendar|Trip'),
      detail: absence.isAllDay ? t('All day') : t('Half day'),
      tone: 'slate',
    };
  const shifts = [...groupBy(isAwayAllDay ? [] : slots, keyOfSlot).values()];
  return [
    ...shifts.map((alike) => shiftChip(alike, cell, company)),
    away,
    isCleared &&
      !away && { title: t('Day off'), detail: t('draft'), tone: 'slate', isHollow: true, isDraft },
  ].filter(Boolean);
}

export const describeCell = (cell, company) =>
  say(chipsOf(cell, company).flatMap(({ title, detail }) => [title, detail])) || t('Day off');

/** One person's day in the rota. */
export default function DayPlan({ cell, company }) {
  const { tones } = useTheme();
  return chipsOf(cell, company).map(({ title, detail, tone, isHollow, isDraft }, index) => (
    <View
      key={index}
      style={[
        styles.chip,
        !isHollow && { backgroundColor: tones[tone].tint },
        isHollow && isDraft && { borderColor: tones[tone].ink },
      ]}
    >
      <Text variant="tiny" weight="bold" color={tone} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="tiny" color={tone} numberOfLines={1}>
        {detail}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'stretch',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: 'transparent',
  },
});

import { absencesIn, rotaIn } from '@muster/domain/attendance/availability';
import { placedBy, slotsOn } from '@muster/domain/attendance/schedule';
import { addDays, formatDateTitle } from '@muster/domain/calendar';
import { workplaceOf } from '@muster/domain/directory/workplaces';
import { absenceOn } from '@muster/domain/rota/rows';
import { hoursWords } from '@muster/domain/rota/slots';
import { listOf } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useAwayDays, useShiftDays } from '../../hooks/attendance/useAvailability';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useDeclared } from '../../hooks/useDeclared';
import { useToday } from '../../hooks/useNow';
import { space } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Stack from '../common/Stack';
import { APP_LOOKS, isAtNight, lookOf } from './shiftLook';

const MOST_NAMED = 3;

function describeDay(shift, today) {
  if (shift.date === today) return isAtNight(shift) ? t('Tonight') : t('Today');
  return shift.date === addDays(today, 1) ? t('Tomorrow') : formatDateTitle(shift.date, 'MMMEd');
}

/** Where a shift is and, once it is near enough for availability to say, with whom. */
function usePlaceAndCompany(shift, { member: me, company, now }) {
  const [{ rows: shiftDays }, { rows: awayDays }] = [useShiftDays(), useAwayDays(now)];
  const placeOf = (slot, member) => workplaceOf(placedBy(slot, member), company);
  const { id: placeId, officeName } = placeOf(shift, me);
  const names = useColleagues()
    .filter((member) =>
      slotsOn(shift.date, { member, company, rota: rotaIn(shiftDays, member.id) })?.some(
        (slot) => slot.start === shift.start && placeOf(slot, member).id === placeId,
      ),
    )
    .filter(({ id }) => !absenceOn(shift.date, { absences: absencesIn(awayDays, id) }))
    .map(({ name }) => name.split(' ')[0]);
  if (names.length === 0 || !shiftDays.some(({ id }) => id === shift.date)) return officeName;
  const more = names.length - MOST_NAMED;
  const named =
    more > 0 ? [...names.slice(0, MOST_NAMED), t('{count} more', { count: more })] : names;
  return t('{officeName}, with {names}', { officeName, names: listOf(named) });
}

export default function NextShift({ shift, row, trailing, onTrade }) {
  const [{ CannotCome }] = useDeclared('shiftCover');
  const hasBegun = shift.startAt <= row.now;
  return (
    <Section title={hasBegun ? t('shift|Now') : t('shift|Next')}>
      <Card>
        <ListRow
          {...lookOf(shift)}
          title={say([describeDay(shift, useToday()), hoursWords(shift)])}
          subtitle={usePlaceAndCompany(shift, row)}
          subtitleLines={2}
          trailing={trailing}
        />
        {!hasBegun && (
          <Stack row style={styles.buttons}>
            <Button
              grow
              variant="outlined"
              icon={APP_LOOKS.swap.icon}
              label={t('verb|Swap')}
              onPress={() => onTrade('swap')}
            />
            <CannotCome shift={shift}>
              <Button
                grow
                variant="outlined"
                label={t('Give away')}
                onPress={() => onTrade('give')}
              />
            </CannotCome>
          </Stack>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

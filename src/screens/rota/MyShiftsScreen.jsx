import { mdiAirplane, mdiBeach, mdiClockOutline } from '@mdi/js';
import { patternOn } from '@muster/domain/attendance/schedule';
import { datesOfWeek, weekStartOn } from '@muster/domain/rota/rows';
import { describeWeek } from '@muster/domain/rota/week';
import { formatSpan } from '@muster/domain/spans';
import { inHours } from '@muster/domain/time';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { formatHours } from '../../components/attendance/dayLook';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import NextShift from '../../components/rota/NextShift';
import OpenShifts from '../../components/rota/OpenShifts';
import { APP_LOOKS, shiftRow } from '../../components/rota/shiftLook';
import SwapRow from '../../components/rota/SwapRow';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useMyShifts } from '../../hooks/rota/useMyShifts';
import { useOpenSwaps } from '../../hooks/rota/useSwaps';
import { useAction } from '../../hooks/useAction';
import { useDeclared } from '../../hooks/useDeclared';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { downloadCalendar } from '../../services/rota/rota';

const FIRST_LISTED = 5;
const ABSENCES = {
  leave: { icon: mdiBeach, tone: 'violet', subtitle: t('On leave') },
  trip: { icon: mdiAirplane, tone: 'indigo', subtitle: t('On a trip') },
};

export default function MyShiftsScreen() {
  const router = useRouter();
  const [today, workplace] = [useToday(), useWorkplace()];
  const { row, shifts, changedDates, awaited } = useMyShifts();
  // During a shift, the next one has its buttons too.
  const nearest = shifts.slice(0, shifts[0]?.startAt <= row.now ? 2 : 1);
  const later = shifts.slice(nearest.length);
  const [{ CoverNews, CoverWishes }] = useDeclared('shiftCover');
  const swaps = useOpenSwaps().rows;
  const [showsAll, setShowsAll] = useState(false);
  const [addToCalendar, isAdding] = useAction(downloadCalendar);
  const { minutes } = describeWeek(datesOfWeek(weekStartOn(today, row.company)), row);

  const trade = ({ date, start }, way) => router.open('Shift', { date, start, way });
  const pillFor = ({ date }) =>
    changedDates.includes(date) ? (
      <StatusPill label={t('shift|Changed')} tone="amber" />
    ) : undefined;
  const coming = [
    ...later.map((shift) => ({
      key: `${shift.date} ${shift.start}`,
      ...shiftRow({ date: shift.date, slot: shift }, row.company),
      trailing: pillFor(shift),
      onPress: () => trade(shift, 'swap'),
    })),
    ...row.absences
      .filter(({ endDate }) => endDate >= today)
      .map((absence) => ({
        key: `${absence.startDate} ${absence.startHalf}`,
        ...ABSENCES[absence.kind],
        title: formatSpan(absence),
        onPress: () => router.open('Request', { requestId: absence.request.id }),
      })),
  ].sort((a, b) => (a.key < b.key ? -1 : 1));

  const others = (
    <>
      {swaps.length > 0 && (
        <Section title={t('Swaps')}>
          <Card>
            {swaps.map((swap) => (
              <SwapRow key={swap.id} swap={swap} />
            ))}
          </Card>
        </Section>
      )}
      <OpenShifts row={row} />
      <CoverWishes />
    </>
  );
  return (
    <Screen
      title={t('My shifts')}
      subtitle={!awaited && t('{hours, number} h this week', { hours: inHours(minutes) })}
      actions={[
        { icon: APP_LOOKS.rota.icon, label: t('Rota'), onPress: () => router.open('Rota') },
      ]}
    >
      {awaited ? (
        <NotLoaded live={awaited} />
      ) : (
        <Page>
          <Columns second={others}>
            <CoverNews company={row.company} />
            {nearest.map((shift) => (
              <NextShift
                key={shift.startAt}
                shift={shift}
                row={row}
                trailing={pillFor(shift)}
                onTrade={(way) => trade(shift, way)}
              />
            ))}
            {shifts.length === 0 && (
              <Card>
                <ListRow icon={mdiClockOutline} title={t('No shifts are planned for you')} />
              </Card>
            )}
            {shifts.length + coming.length > 0 && (
              <Section
                title={t('Coming up')}
                trailing={
                  <Button
                    variant="text"
                    label={t('Add to calendar')}
                    isBusy={isAdding}
                    onPress={addToCalendar}
                  />
                }
              >
                <Card>
                  {(showsAll ? coming : coming.slice(0, FIRST_LISTED)).map(({ key, ...entry }) => (
                    <ListRow key={key} {...entry} />
                  ))}
                  {coming.length === 0 && <ListRow title={t('Nothing further is published')} />}
                  {!showsAll && coming.length > FIRST_LISTED && (
                    <Button
                      fullWidth
                      variant="text"
                      label={t('Show {count} more', { count: coming.length - FIRST_LISTED })}
                      onPress={() => setShowsAll(true)}
                    />
                  )}
                </Card>
              </Section>
            )}
            {!patternOn(today, row) && (
              <Text variant="caption" color="muted">
                {t('In weeks with no rota, the usual hours are {hours}.', {
                  hours: formatHours(workplace),
                })}
              </Text>
            )}
          </Columns>
        </Page>
      )}
    </Screen>
  );
}

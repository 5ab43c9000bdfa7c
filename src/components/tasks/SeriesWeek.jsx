import { mdiRepeat } from '@mdi/js';
import { addDays, datesBetween, dayOfMonth, formatDate } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { groupBy } from '@muster/domain/groupBy';
import { textOrder } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useIsWide } from '../../hooks/useIsWide';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { seriesWeekQuery } from '../../redux/tasks/queries';
import BlankSlate from '../common/BlankSlate';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import NotLoaded from '../common/NotLoaded';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import { GridCell, GridLabel, GridRow } from '../common/table/Grid';
import Text from '../common/Text';
import { OUTCOMES } from './taskLook';

/** People by days. It is asked for again whenever the series has run. */
export default function SeriesWeek({ series: { id: seriesId, ranAt }, startDate }) {
  const router = useRouter();
  const membersById = useMembersById();
  const width = useIsWide() ? 200 : 92;
  const live = useLive(seriesWeekQuery, { seriesId, startDate, ranAt });
  const dates = datesBetween(startDate, addDays(startDate, 6));
  const compare = textOrder();
  const people = [...groupBy(live.rows, ({ memberId }) => memberId)]
    .map(([id, days]) => ({ id, days, name: nameOf(membersById.get(id)) }))
    .sort((a, b) => compare(a.name, b.name));

  function renderDay(name, date, day) {
    if (!day) return <GridCell key={date} />;
    const { label, icon, tone } = OUTCOMES[day.outcome];
    return (
      <GridCell
        key={date}
        label={say([name, formatDate(date, 'MMMEd'), label])}
        onPress={() => router.open('Task', { taskId: day.taskId })}
      >
        <IconTile icon={icon} tone={tone} size={24} />
      </GridCell>
    );
  }

  if (!live.isLoaded) return <NotLoaded live={live} />;
  if (people.length === 0)
    return (
      <BlankSlate
        icon={mdiRepeat}
        tone="indigo"
        title={t('Nobody had it this week')}
        message={t('Each day shows here from its midnight on.')}
      />
    );
  return (
    <>
      <Card>
        <Stack gap={null} role="grid" aria-label={t('Who did it')}>
          <GridRow>
            <GridLabel isFirst role="columnheader" width={width}>
              {t('Name')}
            </GridLabel>
            {dates.map((date) => (
              <GridLabel key={date} role="columnheader">
                {[formatDate(date, 'EEEEE'), dayOfMonth(date)].join('\n')}
              </GridLabel>
            ))}
          </GridRow>
          {people.map(({ id, name, days }) => (
            <GridRow key={id}>
              <GridCell isFirst role="rowheader" width={width}>
                <Text variant="small" numberOfLines={2}>
                  {name}
                </Text>
              </GridCell>
              {dates.map((date) =>
                renderDay(
                  name,
                  date,
                  days.find((day) => day.date === date),
                ),
              )}
            </GridRow>
          ))}
        </Stack>
      </Card>
      <Stack row wrap gap="sm">
        {Object.entries(OUTCOMES).map(([key, outcome]) => (
          <StatusPill key={key} {...outcome} />
        ))}
      </Stack>
    </>
  );
}

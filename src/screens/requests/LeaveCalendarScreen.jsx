import { mdiCalendarMonthOutline } from '@mdi/js';
import { datesBetween, endOfMonth, startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import Chips from '../../components/common/Chips';
import LiveList from '../../components/common/LiveList';
import MonthStepper from '../../components/common/MonthStepper';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import { AwayRow, DateHeadings } from '../../components/requests/AwayRows';
import { CIRCLES, useAway } from '../../hooks/requests/useAway';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { awayDaysQuery } from '../../redux/attendance/queries';
import { optionsOf } from '../../utils/options';

/** Who is away when. What it reads holds no type of leave. */
export default function LeaveCalendarScreen() {
  const [month, setMonth] = useState(startOfMonth(useToday()));
  const [circle, setCircle] = useState('team');
  const dates = datesBetween(month, endOfMonth(month));
  const live = useLive(awayDaysQuery, { dates });
  const rows = useAway(live.rows, circle);

  return (
    <Screen title={t('Team calendar')}>
      <LiveList
        inCard
        live={live}
        rows={rows}
        rowHeight={80}
        header={
          <Stack gap="sm">
            <MonthStepper month={month} onChange={setMonth} />
            <Chips
              label={t('Show')}
              options={optionsOf(CIRCLES)}
              value={circle}
              onChange={setCircle}
            />
            {rows.length > 0 && <DateHeadings dates={dates} />}
          </Stack>
        }
        renderRow={({ member, absences }) => (
          <AwayRow member={member} absences={absences} dates={dates} />
        )}
        empty={
          <BlankSlate
            icon={mdiCalendarMonthOutline}
            tone="blue"
            title={t('Nobody is away this month')}
            message={t('Approved leave and trips show here.')}
          />
        }
      />
    </Screen>
  );
}

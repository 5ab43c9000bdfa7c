import { mdiCalendarMonthOutline } from '@mdi/js';
import { absencesIn } from '@muster/domain/attendance/availability';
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
import { useActiveMembers, useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { awayMonthQuery } from '../../redux/requests/queries';
import { optionsOf } from '../../utils/options';

const CIRCLES = {
  team: {
    label: t('My team'),
    includes: (member, me, teamIds) =>
      teamIds.has(member.id) || (me.managerId && member.managerId === me.managerId),
  },
  workplace: {
    label: t('My workplace'),
    includes: (member, me) => member.workplaceId === me.workplaceId,
  },
  everyone: { label: t('Everyone'), includes: () => true },
};

/** Who is away when. What it reads holds no type of leave. */
export default function LeaveCalendarScreen() {
  const me = useMe();
  const [month, setMonth] = useState(startOfMonth(useToday()));
  const [circle, setCircle] = useState('team');
  const live = useLive(awayMonthQuery, { month });
  const dates = datesBetween(month, endOfMonth(month));

  const teamIds = new Set([me.id, me.managerId, ...useSubordinates().map(({ id }) => id)]);
  const awayIds = new Set(live.rows.flatMap(({ people }) => Object.keys(people)));
  const rows = useActiveMembers()
    .filter((member) => awayIds.has(member.id) && CIRCLES[circle].includes(member, me, teamIds))
    .map((member) => ({ id: member.id, member, absences: absencesIn(live.rows, member.id) }))
    .filter(({ absences }) => absences.length > 0);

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

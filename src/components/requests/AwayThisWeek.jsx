import { addDays, datesBetween, startOfWeek } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useAway } from '../../hooks/requests/useAway';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { awayDaysQuery } from '../../redux/attendance/queries';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import Section from '../common/Section';
import { describeAbsences } from './AwayRows';

const MOST_SHOWN = 4;

/** Who of the user's team is on leave or a trip between today and Sunday. */
export default function AwayThisWeek() {
  const router = useRouter();
  const today = useToday();
  const dates = datesBetween(today, addDays(startOfWeek(today), 6));
  const away = useAway(useLive(awayDaysQuery, { dates }).rows, 'team');
  if (away.length === 0) return null;

  const openCalendar = () => router.open('LeaveCalendar');
  const count = away.length - MOST_SHOWN;
  return (
    <Section title={t('Away this week')}>
      <Card>
        {away.slice(0, MOST_SHOWN).map(({ id, absences }) => (
          <PersonRow
            key={id}
            memberId={id}
            subtitle={describeAbsences(absences)}
            subtitleLines={2}
            onPress={openCalendar}
          />
        ))}
        {count > 0 && (
          <ListRow title={t('{count, number} more away', { count })} onPress={openCalendar} />
        )}
      </Card>
    </Section>
  );
}

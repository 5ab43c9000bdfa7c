import { t } from '@muster/domain/words';
import { useTeamToday } from '../../hooks/attendance/useTeamToday';
import { useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useRouter } from '../../hooks/useRouter';
import TeamFigures from './TeamFigures';
import Section from '../common/Section';

// The head of a large company would otherwise read everyone's punches on each look at the tab.
const MOST_FOLLOWED = 90;

export default function MyTeamToday() {
  const router = useRouter();
  const me = useMe();
  const everyone = useSubordinates();
  const isLarge = everyone.length > MOST_FOLLOWED;
  const { rows } = useTeamToday(
    isLarge ? everyone.filter(({ managerId }) => managerId === me.id) : everyone,
  );
  if (rows.length === 0) return null;

  return (
    <Section title={isLarge ? t('My direct reports today') : t('My team today')}>
      <TeamFigures rows={rows} onPress={(standing) => router.open('TeamToday', { standing })} />
    </Section>
  );
}

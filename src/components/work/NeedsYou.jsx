import { mdiCheckAll, mdiCloudOffOutline, mdiSync } from '@mdi/js';
import { indexById } from '@muster/domain/lists';
import { useSelector } from 'react-redux';
import { useRouter } from '../../hooks/useRouter';
import { useTiles } from '../../hooks/useTiles';
import { selectIsOnline } from '../../redux/connection';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import StatusPill from '../common/StatusPill';

const UP_TO_DATE = {
  icon: mdiCheckAll,
  title: 'Nothing right now',
  subtitle: 'You are up to date',
};
const CHECKING = { icon: mdiSync, tone: 'slate', title: 'Checking…', subtitle: 'One moment' };
const OFFLINE = {
  icon: mdiCloudOffOutline,
  tone: 'slate',
  title: 'Nothing on this device',
  subtitle: 'There may be more when you are back online',
};

export default function NeedsYou({ needs, isCurrent }) {
  const router = useRouter();
  const tiles = indexById(useTiles());
  const rows = needs.map((need) => ({ ...tiles.get(need.app), ...need }));
  const unsure = useSelector(selectIsOnline) ? CHECKING : OFFLINE;
  return (
    <Section title="Needs you">
      <Card>
        {needs.length === 0 && <ListRow {...(isCurrent ? UP_TO_DATE : unsure)} />}
        {rows.map(({ icon, tone, title, subtitle, route, isOverdue }) => (
          <ListRow
            key={title}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={subtitle}
            trailing={isOverdue ? <StatusPill label="Overdue" tone="red" /> : undefined}
            onPress={() => router.open(...route)}
          />
        ))}
      </Card>
    </Section>
  );
}

import { mdiCheckAll } from '@mdi/js';
import { useRouter } from '../../hooks/useRouter';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import StatusPill from '../common/StatusPill';
import { APP_LOOKS } from './appLooks';

export default function NeedsYou({ needs }) {
  const router = useRouter();
  return (
    <Section title="Needs you">
      <Card>
        {needs.length === 0 && (
          <ListRow icon={mdiCheckAll} title="Nothing right now" subtitle="You are up to date" />
        )}
        {needs.map(({ app, title, subtitle, route, isOverdue }) => (
          <ListRow
            key={title}
            {...APP_LOOKS[app]}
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

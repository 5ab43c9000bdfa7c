import { mdiCheckAll, mdiCloudOffOutline, mdiSync } from '@mdi/js';
import { indexById } from '@muster/domain/lists';
import { t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import { useRouter } from '../../hooks/useRouter';
import { useAllTiles } from '../../hooks/useTiles';
import { selectIsOnline } from '../../redux/connection';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import StatusPill from '../common/StatusPill';

const UP_TO_DATE = {
  icon: mdiCheckAll,
  title: t('Nothing right now'),
  subtitle: t('You are up to date'),
};
const CHECKING = { icon: mdiSync, tone: 'slate', title: t('Checking…'), subtitle: t('One moment') };
const OFFLINE = {
  icon: mdiCloudOffOutline,
  tone: 'slate',
  title: t('Nothing on this device'),
  subtitle: t('There may be more when you are back online'),
};

export default function NeedsYou({ needs, isCurrent }) {
  const router = useRouter();
  const tiles = indexById(useAllTiles());
  const rows = needs.map((need) => ({ ...tiles.get(need.app), ...need }));
  const unsure = useSelector(selectIsOnline) ? CHECKING : OFFLINE;
  return (
    <Section title={t('Needs you')}>
      <Card>
        {needs.length === 0 && <ListRow {...(isCurrent ? UP_TO_DATE : unsure)} />}
        {rows.map(({ icon, tone, title, subtitle, route, isOverdue }) => (
          <ListRow
            key={title}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={subtitle}
            subtitleLines={2}
            trailing={isOverdue ? <StatusPill label={t('Overdue')} tone="red" /> : undefined}
            onPress={() => router.open(...route)}
          />
        ))}
      </Card>
    </Section>
  );
}

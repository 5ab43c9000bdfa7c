import { mdiBellOutline, mdiMagnify } from '@mdi/js';
import Card from '../../components/common/Card';
import CountBadge from '../../components/common/CountBadge';
import Page from '../../components/common/Page';
import RouteRow from '../../components/common/RouteRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import AppGrid from '../../components/work/AppGrid';
import NeedsYou from '../../components/work/NeedsYou';
import { useUnreadNoticeCount } from '../../hooks/notifications/useUnreadNoticeCount';
import { useDeclared } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';
import { useNeeds } from '../../hooks/work/useNeeds';

export default function WorkScreen() {
  const router = useRouter();
  const { needs, isCurrent } = useNeeds();
  const cards = useDeclared('TodayCard');
  const noticeCount = useUnreadNoticeCount();
  const approvals = needs.find(({ app }) => app === 'approvals')?.count;

  return (
    <Screen
      title="Work"
      actions={[{ icon: mdiMagnify, label: 'Search', onPress: () => router.open('Search') }]}
    >
      <Page>
        <NeedsYou needs={needs} isCurrent={isCurrent} />
        {cards.map((TodayCard, index) => (
          <TodayCard key={index} />
        ))}
        <Section title="Apps">
          <AppGrid counts={{ approvals }} />
        </Section>
        <Card>
          <RouteRow
            route="Notices"
            icon={mdiBellOutline}
            tone="amber"
            title="Notifications"
            trailing={noticeCount > 0 ? <CountBadge count={noticeCount} /> : undefined}
          />
        </Card>
      </Page>
    </Screen>
  );
}

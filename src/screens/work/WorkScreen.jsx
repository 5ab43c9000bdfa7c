import { mdiBellOutline, mdiMagnify, mdiPhoneAlertOutline } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import RollCallRow from '../../components/alerts/RollCallRow';
import Card from '../../components/common/Card';
import CountBadge from '../../components/common/CountBadge';
import Page from '../../components/common/Page';
import RouteRow from '../../components/common/RouteRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import AppGrid from '../../components/work/AppGrid';
import MyTeamToday from '../../components/work/MyTeamToday';
import NeedsYou from '../../components/work/NeedsYou';
import { useMe } from '../../hooks/directory/usePeople';
import { useUnreadNoticeCount } from '../../hooks/notifications/useUnreadNoticeCount';
import { useRouter } from '../../hooks/useRouter';
import { useNeeds } from '../../hooks/work/useNeeds';

export default function WorkScreen() {
  const router = useRouter();
  const isManager = hasRole(useMe(), 'manager');
  const { needs, isCurrent } = useNeeds();
  const noticeCount = useUnreadNoticeCount();
  const approvals = needs.find(({ app }) => app === 'approvals')?.count;

  return (
    <Screen
      title="Work"
      actions={[{ icon: mdiMagnify, label: 'Search', onPress: () => router.open('Search') }]}
    >
      <Page>
        <NeedsYou needs={needs} isCurrent={isCurrent} />
        <MyTeamToday />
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
          <RouteRow route="Alerts" icon={mdiPhoneAlertOutline} tone="red" title="Urgent alerts" />
          {isManager && <RollCallRow />}
        </Card>
      </Page>
    </Screen>
  );
}

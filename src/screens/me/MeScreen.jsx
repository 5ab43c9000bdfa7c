import {
  mdiAccountEditOutline,
  mdiAccountGroupOutline,
  mdiBellOutline,
  mdiDevices,
  mdiEmailOutline,
  mdiKeyOutline,
  mdiShieldAccountOutline,
} from '@mdi/js';
import { hasDuty } from '@muster/domain/duties';
import { t } from '@muster/domain/words';
import PrivacyLink from '../../components/auth/PrivacyLink';
import Card from '../../components/common/Card';
import LanguagePicker from '../../components/common/LanguagePicker';
import Page from '../../components/common/Page';
import RouteRow from '../../components/common/RouteRow';
import Screen from '../../components/common/Screen';
import ProfileCard from '../../components/directory/ProfileCard';
import AppearancePicker from '../../components/me/AppearancePicker';
import SignOutRow from '../../components/me/SignOutRow';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useIsWide } from '../../hooks/useIsWide';

export default function MeScreen() {
  const me = useMe();
  const company = useCompany();
  const isWide = useIsWide();

  return (
    <Screen title={t('Me')}>
      <Page>
        <ProfileCard member={me} place={company.name} />
        {hasDuty(me, 'people') && !isWide && (
          <Card>
            <RouteRow
              route="Console"
              icon={mdiShieldAccountOutline}
              tone="blue"
              title={t('Admin console')}
              subtitle={t('People, departments and settings')}
            />
          </Card>
        )}
        <Card>
          <RouteRow
            route="EditProfile"
            icon={mdiAccountEditOutline}
            tone="violet"
            title={t('Edit profile')}
          />
          <RouteRow
            route="NotificationSettings"
            icon={mdiBellOutline}
            tone="amber"
            title={t('Notifications')}
          />
          <RouteRow
            route="LinkedMailbox"
            icon={mdiEmailOutline}
            tone="rose"
            title={t('Linked mailbox')}
          />
          <RouteRow
            route="TeamInvites"
            icon={mdiAccountGroupOutline}
            tone="indigo"
            title={t('Team invites')}
          />
          <RouteRow route="Account" icon={mdiKeyOutline} title={t('Account and sign-in')} />
          <RouteRow route="Devices" icon={mdiDevices} tone="slate" title={t('Devices')} />
          <LanguagePicker />
        </Card>
        <AppearancePicker />
        <Card>
          <SignOutRow />
        </Card>
        <PrivacyLink />
      </Page>
    </Screen>
  );
}

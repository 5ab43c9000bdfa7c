import { mdiCellphone, mdiLogoutVariant, mdiMonitor } from '@mdi/js';
import { t } from '@muster/domain/words';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import { useDevices } from '../../hooks/auth/useDevices';
import { useDates } from '../../hooks/useDates';
import { signOutOtherDevices } from '../../services/auth/devices';
import { tellDone } from '../../utils/feedback';

function DeviceRow({ device: { name, isPhone, signedInAt, seenAt }, isHere = false }) {
  const { formatDay } = useDates();
  const [since, used] = [signedInAt, seenAt].map(formatDay);
  return (
    <ListRow
      icon={isPhone ? mdiCellphone : mdiMonitor}
      tone={isHere ? 'brand' : 'slate'}
      title={name || t('Unknown device')}
      subtitle={
        isHere
          ? t('Signed in: {since}', { since })
          : t('Signed in: {since}. Last used: {used}', { since, used })
      }
      subtitleLines={0}
      trailing={isHere && <StatusPill label={t('This one')} tone="brand" />}
    />
  );
}

export default function DevicesScreen() {
  const devices = useDevices();
  const signOut = () =>
    signOutOtherDevices().then(() => tellDone(t('Your other devices are signed out.')));

  return (
    <Screen title={t('Devices')}>
      {devices.isLoaded ? (
        <Page>
          <Section title={t('Where you are signed in')}>
            <Card>
              {Boolean(devices.here) && <DeviceRow isHere device={devices.here} />}
              {devices.others.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </Card>
          </Section>
          <Card>
            <ConfirmRow
              icon={mdiLogoutVariant}
              title={t('Sign out other devices')}
              question={t('Sign out your other devices?')}
              message={t(
                'They lose access at once, and wipe what Muster keeps on them when they connect.',
              )}
              onConfirm={signOut}
            />
          </Card>
          <Text variant="small" color="muted">
            {t(
              'A lost phone may still get your sign-in codes. Have its SIM blocked, and sign it out of your mail.',
            )}
          </Text>
        </Page>
      ) : (
        <NotLoaded live={devices} />
      )}
    </Screen>
  );
}

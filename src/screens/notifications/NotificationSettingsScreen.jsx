import { mdiEmailFastOutline, mdiEyeOffOutline } from '@mdi/js';
import { UNSEEN_MAIL } from '@muster/domain/notifications/kinds';
import { t } from '@muster/domain/words';
import Card from '../../components/common/Card';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SwitchRow from '../../components/common/SwitchRow';
import NotificationPermission from '../../components/notifications/NotificationPermission';
import QuietHours from '../../components/notifications/QuietHours';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { useDeclaredMap } from '../../hooks/useDeclared';

export default function NotificationSettingsScreen() {
  const { settings, change, ...live } = useNotificationSettings();
  const [me, company] = [useMe(), useCompany()];
  const switches = Object.entries(useDeclaredMap('noticeKinds')).filter(
    ([, { title, isFor }]) => title && (!isFor || isFor(me, company)),
  );

  function switchKind(kind, isOn) {
    const others = settings.silencedKinds.filter((other) => other !== kind);
    change({ silencedKinds: isOn ? others : [...others, kind] });
  }

  return (
    <Screen title={t('Notification settings')}>
      {live.isLoaded ? (
        <Page>
          <NotificationPermission />
          <QuietHours settings={settings} onChange={change} />
          <Card>
            <SwitchRow
              icon={mdiEyeOffOutline}
              tone="slate"
              title={t('Hide previews')}
              subtitle={t('Show no names or text in notifications')}
              value={settings.hidePreviews}
              onChange={(hidePreviews) => change({ hidePreviews })}
            />
            <SwitchRow
              icon={mdiEmailFastOutline}
              tone="rose"
              title={t('Email what I miss')}
              subtitle={t(
                'Direct messages, mentions and approvals unseen for 15 minutes, if no phone gets your notifications',
              )}
              subtitleLines={5}
              value={!settings.silencedKinds.includes(UNSEEN_MAIL)}
              onChange={(isOn) => switchKind(UNSEEN_MAIL, isOn)}
            />
          </Card>
          <Section title={t('Notify me about')}>
            <Card>
              {switches.map(([kind, { isFor, ...row }]) => (
                <SwitchRow
                  key={kind}
                  value={!settings.silencedKinds.includes(kind)}
                  onChange={(isOn) => switchKind(kind, isOn)}
                  {...row}
                />
              ))}
            </Card>
          </Section>
        </Page>
      ) : (
        <NotLoaded live={live} />
      )}
    </Screen>
  );
}

import { mdiPhoneAlertOutline } from '@mdi/js';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { hasRole } from '@muster/domain/roles';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { CHANNEL_ICONS } from '../../components/alerts/channels';
import ReceivedAlertRow from '../../components/alerts/ReceivedAlertRow';
import RollCallRow from '../../components/alerts/RollCallRow';
import Card from '../../components/common/Card';
import BlankSlate from '../../components/common/BlankSlate';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import { useMe } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { receivedAlertsQuery, sendsQuery } from '../../redux/alerts/queries';

const TABS = [
  { value: 'received', label: t('Received') },
  { value: 'sent', label: t('Sent') },
];

const EMPTY = {
  received: {
    title: t('No alerts received'),
    message: t('What a manager sends you by call or SMS also shows here.'),
  },
  sent: {
    title: t('No alerts sent'),
    message: t('Long-press or right-click a message in a chat, and choose “Send as urgent”.'),
  },
};

// An urgent alert ends only when its message is recalled.
const isListed = (alert) => isRollCall(alert) || !alert.endedAt;

const renderReceived = (alert) => <ReceivedAlertRow alert={alert} />;

export default function AlertsScreen() {
  const { formatMoment } = useDates();
  const router = useRouter();
  const me = useMe();
  const [tab, setTab] = useState('received');
  const isSent = tab === 'sent';
  const received = useLive(receivedAlertsQuery);
  const sent = useLive(sendsQuery, isSent ? {} : null);

  const renderSent = (send) => (
    <ListRow
      icon={CHANNEL_ICONS[send.channel]}
      tone="red"
      title={say(send.text)}
      subtitle={`${send.channel === 'sms' ? t('SMS to {count, plural, one {# person} other {# people}}', { count: send.recipientCount }) : t('Call to {count, plural, one {# person} other {# people}}', { count: send.recipientCount })} · ${formatMoment(send.createdAt)}`}
      onPress={() => router.open('SentAlert', { sendId: send.id })}
    />
  );

  return (
    <Screen title={t('Urgent alerts')}>
      <LiveList
        key={tab}
        inCard
        live={isSent ? sent : { ...received, rows: received.rows.filter(isListed) }}
        header={
          hasRole(me, 'manager') ? (
            <Stack>
              <Card>
                <RollCallRow />
              </Card>
              <Segmented options={TABS} value={tab} onChange={setTab} />
            </Stack>
          ) : null
        }
        renderRow={isSent ? renderSent : renderReceived}
        empty={<BlankSlate icon={mdiPhoneAlertOutline} tone="red" {...EMPTY[tab]} />}
      />
    </Screen>
  );
}

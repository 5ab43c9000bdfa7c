import { mdiChatOutline } from '@mdi/js';
import { CHANNELS } from '@muster/domain/alerts/content';
import { wasReached } from '@muster/domain/alerts/status';
import RecipientRow from '../../components/alerts/RecipientRow';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { alertsOfSendQuery, sendQuery } from '../../redux/alerts/queries';
import { formatMoment } from '../../utils/dates';

const hasFailed = (alert) => alert.status === 'failed';

const isConfirmed = (alert) => Boolean(alert.confirmedAt);

const byConcern = (a, b) => isConfirmed(a) - isConfirmed(b) || hasFailed(b) - hasFailed(a);

const renderRecipient = (alert) => <RecipientRow alert={alert} />;

function Summary({ send, alerts }) {
  const count = (matches) => alerts.filter(matches).length;
  return (
    <Card padded>
      <Text selectable>{send.text}</Text>
      <Stack row wrap gap="sm">
        <StatusPill tone="green" label={`${count(isConfirmed)} of ${alerts.length} confirmed`} />
        <StatusPill tone="blue" label={`${count(wasReached)} reached`} />
        {count(hasFailed) > 0 && <StatusPill tone="red" label={`${count(hasFailed)} failed`} />}
      </Stack>
    </Card>
  );
}

export default function SentAlertScreen({ sendId }) {
  const router = useRouter();
  const live = useLive(sendQuery, { sendId });
  const alerts = useLive(alertsOfSendQuery, { sendId });
  const send = live.row;

  return (
    <Screen
      title="Urgent alert"
      subtitle={send && `${CHANNELS[send.channel].label} · ${formatMoment(send.createdAt)}`}
      actions={[
        send && {
          icon: mdiChatOutline,
          label: 'Open chat',
          onPress: () => router.open('Chat', { conversationId: send.conversationId }),
        },
      ]}
    >
      {send && alerts.isLoaded ? (
        <List
          inCard
          rows={[...alerts.rows].sort(byConcern)}
          header={<Summary send={send} alerts={alerts.rows} />}
          renderRow={renderRecipient}
        />
      ) : (
        <NotLoaded live={send ? alerts : live} />
      )}
    </Screen>
  );
}

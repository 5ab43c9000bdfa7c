import { mdiChatOutline } from '@mdi/js';
import { CHANNELS } from '@muster/domain/alerts/content';
import { say, t } from '@muster/domain/words';
import RecipientRow from '../../components/alerts/RecipientRow';
import SendSummary from '../../components/alerts/SendSummary';
import List from '../../components/common/List';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { alertsOfSendQuery, sendQuery } from '../../redux/alerts/queries';

const hasFailed = (alert) => alert.status === 'failed';

const isConfirmed = (alert) => Boolean(alert.confirmedAt);

const byConcern = (a, b) => isConfirmed(a) - isConfirmed(b) || hasFailed(b) - hasFailed(a);

const renderRecipient = (alert) => <RecipientRow alert={alert} />;

export default function SentAlertScreen({ sendId }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const live = useLive(sendQuery, { sendId });
  const alerts = useLive(alertsOfSendQuery, { sendId });
  const send = live.row;

  return (
    <Screen
      title={t('Urgent alert')}
      subtitle={send && `${say(CHANNELS[send.channel].label)} · ${formatMoment(send.createdAt)}`}
      actions={[
        send && {
          icon: mdiChatOutline,
          label: t('Open chat'),
          onPress: () =>
            router.open('Chat', { conversationId: send.conversationId, messageId: send.messageId }),
        },
      ]}
    >
      {send && alerts.isLoaded ? (
        <List
          inCard
          rows={[...alerts.rows].sort(byConcern)}
          header={<SendSummary send={send} alerts={alerts.rows} />}
          renderRow={renderRecipient}
        />
      ) : (
        <NotLoaded live={send ? alerts : live} />
      )}
    </Screen>
  );
}

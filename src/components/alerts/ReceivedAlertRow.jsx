import { senderNameOf } from '@muster/domain/alerts/records';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { say, t } from '@muster/domain/words';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import RowCorner from '../common/RowCorner';
import StatusPill from '../common/StatusPill';
import { CHANNEL_ICONS } from './channels';
import ConfirmButton from './ConfirmButton';
import ReceivedRollCallRow from './ReceivedRollCallRow';

export default function ReceivedAlertRow({ alert }) {
  const { formatRecent } = useDates();
  const router = useRouter();
  const sender = useMember(alert.senderId);
  if (isRollCall(alert)) return <ReceivedRollCallRow alert={alert} />;

  return (
    <ListRow
      icon={CHANNEL_ICONS[alert.channel]}
      tone="red"
      title={senderNameOf(alert, sender)}
      subtitle={say(alert.text)}
      subtitleLines={0}
      trailing={
        Boolean(alert.confirmedAt) && (
          <RowCorner text={formatRecent(alert.createdAt)}>
            <StatusPill label={t('Confirmed')} tone="green" />
          </RowCorner>
        )
      }
      buttons={
        !alert.confirmedAt && !alert.endedAt && <ConfirmButton variant="text" alert={alert} />
      }
      onPress={() =>
        alert.path
          ? router.openPath(alert.path)
          : router.open('Chat', {
              conversationId: alert.conversationId,
              messageId: alert.messageId,
            })
      }
    />
  );
}

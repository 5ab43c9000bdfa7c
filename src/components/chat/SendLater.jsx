import { mdiAccountClockOutline, mdiClockAlertOutline, mdiClockOutline } from '@mdi/js';
import { isWithColleague } from '@muster/domain/chat/conversation';
import { partnerIdIn } from '@muster/domain/chat/rights';
import { firstNameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useCallback, useState } from 'react';
import { useAvailability } from '../../hooks/attendance/useAvailability';
import { useScheduled } from '../../hooks/chat/useScheduled';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useFetched } from '../../hooks/useFetched';
import { fetchNextShiftStart } from '../../services/chat/scheduled';
import { tellFailure } from '../../utils/feedback';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import ChatBar from './ChatBar';
import { useChatActions } from './chatContexts';
import MomentPicker from './MomentPicker';

function ShiftStartRow({ partner, onPick }) {
  const { formatMoment } = useDates();
  const { value: startAt, failure } = useFetched(
    useCallback(() => fetchNextShiftStart(partner.id), [partner.id]),
  );

  function describe() {
    if (startAt) return formatMoment(startAt);
    if (startAt === null)
      return t('{name} has no shift in the coming weeks.', { name: firstNameOf(partner) });
    return failure ?? t('Loading');
  }
  return (
    <ListRow
      icon={mdiAccountClockOutline}
      tone={startAt ? 'green' : 'slate'}
      title={t('When their shift starts')}
      subtitle={describe()}
      subtitleLines={2}
      trailing={null}
      onPress={startAt ? () => onPick(startAt, { awaitsShift: true }) : undefined}
    />
  );
}

function SendLaterSheet({ conversation, composer, onClose }) {
  const partner = useMember(partnerIdIn(conversation, useMe().id));
  const availability = useAvailability()(partner);
  const isPartnerOff = isWithColleague(conversation) && availability?.kind !== 'working';

  function schedule(dueAt, options) {
    onClose();
    composer.submit({ dueAt, ...options }).catch(tellFailure);
  }

  return (
    <Sheet title={t('Send later')} onClose={onClose}>
      <MomentPicker submitLabel={t('verb|Schedule')} onPick={schedule}>
        {isPartnerOff && <ShiftStartRow partner={partner} onPick={schedule} />}
      </MomentPicker>
    </Sheet>
  );
}

export function SendLaterButton(props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={mdiClockOutline}
        size={22}
        label={t('Send later')}
        disabled={!props.composer.canSend}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SendLaterSheet onClose={() => setIsOpen(false)} {...props} />}
    </>
  );
}

/** Above the composer, while the user has something scheduled in its chat or, in a thread, in that. */
export function ScheduledBar({ conversationId, threadId }) {
  const { formatMoment } = useDates();
  const { showScheduled } = useChatActions();
  const rows = useScheduled(conversationId).rows.filter(
    (row) => !threadId || row.threadId === threadId,
  );
  if (rows.length === 0) return null;

  if (rows.some(({ status, outbox }) => status === 'refused' || outbox?.status === 'failed'))
    return (
      <ChatBar
        icon={mdiClockAlertOutline}
        tone="red"
        title={t('A scheduled message was not sent')}
        onPress={showScheduled}
      />
    );
  return (
    <ChatBar
      icon={mdiClockOutline}
      title={t('{count, plural, one {# scheduled} other {# scheduled}}', { count: rows.length })}
      detail={formatMoment(rows[0].dueAt)}
      onPress={showScheduled}
    />
  );
}

import { t } from '@muster/domain/words';
import { savedChange } from '../../services/chat/saved';
import { tellDone, tellFailure } from '../../utils/feedback';
import { useDates } from '../useDates';
import { useSend } from '../useSend';

/** Returns `save({ isSaved, remindAt })` for a message, which also says what it did. */
export function useSave({ conversationId, id: messageId }) {
  const send = useSend();
  const { formatMoment } = useDates();

  function tell({ isSaved, remindAt }) {
    if (remindAt) tellDone(t('Reminder: {moment}', { moment: formatMoment(remindAt) }));
    else tellDone(isSaved ? t('Added to your saved messages') : t('Taken off your saved messages'));
  }
  return (change) =>
    send(savedChange, { conversationId, messageId, ...change }).then(
      () => tell(change),
      tellFailure,
    );
}

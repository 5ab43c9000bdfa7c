import { t } from '@muster/domain/words';
import { useDispatch } from 'react-redux';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { amend } from '../../redux/outbox';
import { removeAsAdmin } from '../../services/chat/messages';
import { messageRecall } from '../../services/chat/outgoing';
import Button from '../common/Button';
import Text from '../common/Text';

/** Asks before the user recalls their own message, or as an admin removes another's. */
export default function RecallQuestion({ message, onDone }) {
  const dispatch = useDispatch();
  const isOwn = message.senderId === useMe().id;
  const [erase, isBusy] = useAction(async () => {
    await (isOwn
      ? dispatch(amend(message.id, messageRecall, { message }))
      : removeAsAdmin(message));
    onDone();
  });

  return (
    <>
      <Text color="muted">
        {isOwn
          ? t('It is deleted for everyone in this chat, with any attachment.')
          : t(
              'It is deleted for everyone in this chat, and the audit log says that you removed it.',
            )}
      </Text>
      <Button
        tone="red"
        label={isOwn ? t('Recall for everyone') : t('Remove for everyone')}
        isBusy={isBusy}
        onPress={erase}
      />
      <Button variant="outlined" tone="slate" label={t('Keep it')} onPress={onDone} />
    </>
  );
}

import { t } from '@muster/domain/words';
import { useSend } from '../../hooks/useSend';
import { messageRecall } from '../../services/chat/outgoing';
import { tellFailure } from '../../utils/feedback';
import Button from '../common/Button';
import Text from '../common/Text';

export default function RecallQuestion({ message, onDone }) {
  const send = useSend();

  function recall() {
    onDone();
    send(messageRecall, { message }).catch(tellFailure);
  }

  return (
    <>
      <Text color="muted">
        {t('It is deleted for everyone in this chat, with any attachment.')}
      </Text>
      <Button tone="red" label={t('Recall for everyone')} onPress={recall} />
      <Button variant="outlined" tone="slate" label={t('Keep it')} onPress={onDone} />
    </>
  );
}

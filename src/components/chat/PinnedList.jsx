import { mdiPinOffOutline, mdiPinOutline } from '@mdi/js';
import { mayChange, pinsOpenTo } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { setPinned } from '../../services/chat/messages';
import BlankSlate from '../common/BlankSlate';
import IconButton from '../common/IconButton';
import List from '../common/List';
import NamedMessage from './NamedMessage';

export default function PinnedList({ conversation, showMessage }) {
  const me = useMe();
  const conversationId = conversation.id;
  const [unpin] = useAction((id) => setPinned({ conversationId, id }, false));

  const renderPin = ({ id }) => (
    <NamedMessage
      inOneChat
      conversationId={conversationId}
      messageId={id}
      onPress={showMessage}
      buttons={
        mayChange(conversation, me) && (
          <IconButton
            icon={mdiPinOffOutline}
            size={20}
            label={t('Unpin')}
            onPress={() => unpin(id)}
          />
        )
      }
    />
  );
  return (
    <List
      rows={pinsOpenTo(conversation, me.id)}
      renderRow={renderPin}
      empty={
        <BlankSlate
          icon={mdiPinOutline}
          title={t('Nothing is pinned')}
          message={t('Pin a message from its menu.')}
        />
      }
    />
  );
}

import { t } from '@muster/domain/words';
import Sheet from '../common/Sheet';
import PostInChats from './PostInChats';

/** Posts a record's `card`, which is only its `{ collection, id }`. */
export default function ShareRecordSheet({ card, onClose }) {
  return (
    <Sheet tall title={t('Share in a chat')} onClose={onClose}>
      <PostInChats
        success={t('Shared')}
        makeContent={() => ({ kind: 'card', card })}
        onDone={onClose}
      />
    </Sheet>
  );
}

import {
  mdiClose,
  mdiContentCopy,
  mdiEmoticonOutline,
  mdiPencilOutline,
  mdiReplyOutline,
  mdiShareOutline,
  mdiUndoVariant,
} from '@mdi/js';
import { REACTIONS } from '@muster/domain/chat/reactions';
import { t } from '@muster/domain/words';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useMessageOffers } from '../../hooks/chat/useMessageOffers';
import { useReactions } from '../../hooks/chat/useReactions';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { discard } from '../../redux/outbox';
import { copyText } from '../../services/device/clipboard';
import { isStored } from '../../services/outbox/pendingRows';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import { useChatActions } from './chatContexts';
import EmojiRow from './EmojiRow';

const option = (icon, title, onPress, color = 'slate') => (
  <ListRow
    key={title}
    leading={<Icon path={icon} color={color} />}
    title={title}
    trailing={null}
    onPress={onPress}
  />
);

export default function MessageOptions({ message, onStep, onDone }) {
  const dispatch = useDispatch();
  const me = useMe();
  const { reply, edit } = useChatActions();
  const reactions = useReactions(message);
  const offers = useMessageOffers(message);

  const { body, outbox } = message;
  const isSettled = isStored(message);
  const mayChange = isSettled && message.senderId === me.id;
  const isUploading =
    outbox?.id === message.id &&
    outbox.status === 'sending' &&
    message.kind !== 'text' &&
    outbox.progress !== 1;

  const [copy] = useAction(() => copyText(body), { success: t('Copied') });

  const closing = (work) => (choice) => {
    onDone();
    work(choice);
  };

  return (
    <ScrollView>
      {isSettled && (
        <EmojiRow
          emojis={REACTIONS}
          chosen={reactions.own}
          onPick={closing(reactions.toggle)}
          style={styles.reactions}
        />
      )}
      {isSettled &&
        option(
          mdiReplyOutline,
          t('Reply'),
          closing(() => reply(message)),
        )}
      {body !== '' && option(mdiContentCopy, t('Copy'), closing(copy))}
      {option(mdiShareOutline, t('Forward'), () => onStep('forward'))}
      {reactions.groups.length > 0 &&
        option(mdiEmoticonOutline, t('Who reacted'), () => onStep('reactors'))}
      {mayChange &&
        message.kind !== 'voice' &&
        option(
          mdiPencilOutline,
          t('Edit'),
          closing(() => edit(message)),
        )}
      {offers.map(({ icon, title, tone, open }) => option(icon, title, closing(open), tone))}
      {mayChange && option(mdiUndoVariant, t('Recall'), () => onStep('recall'), 'red')}
      {isUploading &&
        option(
          mdiClose,
          t('Cancel sending'),
          closing(() => dispatch(discard(outbox.id))),
          'red',
        )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ reactions: { justifyContent: 'space-between' } });

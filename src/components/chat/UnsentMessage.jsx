import { mdiMessageOutline } from '@mdi/js';
import { mentionsOf } from '@muster/domain/chat/mentions';
import { t } from '@muster/domain/words';
import { useStore } from 'react-redux';
import { composerKeys } from '../../hooks/chat/useComposer';
import { useChatName, useConversation } from '../../hooks/chat/useConversation';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { saveDraft, selectDraft } from '../../redux/drafts';
import { discard } from '../../redux/outbox';
import UnsentItem from '../common/UnsentItem';

const OUT_OF_REACH = { name: t('A chat that you cannot open'), memberIds: [] };

function titleOf({ merge, fields }) {
  if (!merge) return t('Message');
  return fields.recalled ? t('Recalled message') : t('Edited message');
}

/** Edit puts a failed message back into its chat's composer, if there still is one. */
export default function UnsentMessage({ item }) {
  const conversationId = item.path.split('/').at(-3);
  const store = useStore();
  const router = useRouter();
  const conversation = useConversation(conversationId).row;
  const { title, partner } = useChatName(conversation ?? OUT_OF_REACH);
  const hasComposer = conversation && (conversation.type !== 'direct' || partner?.active);

  const [edit] = useAction(async () => {
    const keys = composerKeys(conversationId);
    const addTo = (name, join) =>
      store.dispatch(saveDraft(keys[name], join(selectDraft(store.getState(), keys[name]))));
    const { body, mediaUrl, replyToId } = item.fields;
    await Promise.all([
      addTo('text', (typed) => [body, typed].filter(Boolean).join('\n')),
      addTo('picks', (picks = []) => [...mentionsOf(item.fields), ...picks]),
      addTo('replyToId', (id) => id ?? replyToId),
      mediaUrl && addTo('attachments', (urls = []) => [mediaUrl, ...urls]),
    ]);
    store.dispatch(discard(item.id));
    router.open('Chat', { conversationId });
  });

  const mayEdit = hasComposer && !item.merge && item.status === 'failed';
  return (
    <UnsentItem
      item={item}
      icon={mdiMessageOutline}
      title={titleOf(item)}
      texts={[item.fields.body]}
      subject={title}
      onEdit={mayEdit && edit}
    />
  );
}

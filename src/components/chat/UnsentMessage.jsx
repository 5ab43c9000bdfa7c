import { mdiMessageOutline } from '@mdi/js';
import { isEditable } from '@muster/domain/chat/conversation';
import { mentionsOf } from '@muster/domain/chat/mentions';
import { postingBar } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useStore } from 'react-redux';
import { composerKeys } from '../../hooks/chat/useComposer';
import { OUT_OF_REACH, useChatName, useConversation } from '../../hooks/chat/useConversation';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { saveDraft, selectDraft } from '../../redux/drafts';
import { discard } from '../../redux/outbox';
import UnsentItem from '../common/UnsentItem';

function titleOf({ merge, fields }) {
  if (fields.status) return t('Scheduled message');
  if (!merge) return t('Message');
  return fields.recalled ? t('Recalled message') : t('Edited message');
}

/** Edit puts a failed message back into its chat's composer, if there still is one. */
export default function UnsentMessage({ item }) {
  const { conversationId = item.path.split('/').at(-3), body, replyToId, poll } = item.fields;
  const room = { conversationId, threadId: item.fields.threadId ?? undefined };
  const store = useStore();
  const router = useRouter();
  const conversation = useConversation(conversationId).row;
  const { title, partner } = useChatName(conversation ?? OUT_OF_REACH);
  const me = useMe();
  const hasComposer = conversation && !postingBar(conversation, me, partner);

  const [edit] = useAction(async () => {
    const keys = composerKeys(room);
    const addTo = (name, join) =>
      store.dispatch(saveDraft(keys[name], join(selectDraft(store.getState(), keys[name]))));
    await Promise.all([
      addTo('text', (typed) => [body, typed].filter(Boolean).join('\n')),
      addTo('picks', (picks = []) => [...mentionsOf(item.fields), ...picks]),
      addTo('replyToId', (id) => id ?? replyToId),
      item.media && addTo('attachments', (urls = []) => [...item.media.urls, ...urls]),
    ]);
    store.dispatch(discard(item.id));
    router.open('Chat', room);
  });

  const mayEdit = hasComposer && isEditable(item.fields) && item.status === 'failed';
  return (
    <UnsentItem
      item={item}
      icon={mdiMessageOutline}
      title={titleOf(item)}
      texts={[body, ...(poll?.options ?? [])]}
      subject={title}
      onEdit={mayEdit && edit}
    />
  );
}

import { mdiAccountOffOutline, mdiDotsVertical, mdiInformationOutline, mdiMagnify } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAvailability } from '../../hooks/attendance/useAvailability';
import { composerKeys } from '../../hooks/chat/useComposer';
import { useChatName } from '../../hooks/chat/useConversation';
import { useMessage } from '../../hooks/chat/useMessage';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { saveDraft } from '../../redux/drafts';
import { radius } from '../../theme';
import { tellFailure } from '../../utils/feedback';
import { withAvailability } from '../attendance/availabilityLook';
import Banner from '../common/Banner';
import { KeyboardAvoidingView } from '../common/keyboard';
import Screen from '../common/Screen';
import SidePanel from '../common/SidePanel';
import Touchable from '../common/Touchable';
import ChatAvatar from './ChatAvatar';
import { ChatActionsContext } from './chatContexts';
import ChatHistory from './ChatHistory';
import Composer from './Composer';
import ConversationMenu from './ConversationMenu';
import MessageSearch from './MessageSearch';
import ReadersPanel from './ReadersPanel';

/** What a bubble can ask of its chat. It never changes, so it redraws no bubble. */
function useActions(conversationId, history, setShown) {
  const dispatch = useDispatch();
  return useMemo(() => {
    const compose = (name, value) =>
      dispatch(saveDraft(composerKeys(conversationId)[name], value)).catch(tellFailure);
    return {
      showReaders: (message) => setShown({ name: 'readers', message }),
      showMenu: ({ id }) => setShown({ name: 'messageMenu', id }),
      showPhoto: (url) => setShown({ name: 'photo', url }),
      showMessage: (message) => history.current.showMessage(message),
      edit: (message) => compose('edit', { message, text: message.body }),
      reply: ({ id }) => Promise.all([compose('edit', null), compose('replyToId', id)]),
    };
  }, [conversationId, dispatch, history, setShown]);
}

export default function ChatRoom({ conversation, sought }) {
  const router = useRouter();
  const isWide = useIsWide();
  const { title, subtitle, partner } = useChatName(conversation);
  const availability = useAvailability()(partner);
  const history = useRef(null);

  // The one menu, panel or viewer that is open.
  const [shown, setShown] = useState({});
  const onClose = () => setShown({});
  const actions = useActions(conversation.id, history, setShown);
  const message = useMessage(conversation.id, shown.message?.id).row ?? shown.message;

  const isDirect = conversation.type === 'direct';
  const info = {
    icon: mdiInformationOutline,
    label: isDirect ? t('View profile') : t('Group info'),
    onPress: () =>
      isDirect
        ? router.open('Profile', { memberId: partner?.id })
        : router.open('GroupInfo', { conversationId: conversation.id }),
  };

  function showHit(hit) {
    if (!isWide) onClose();
    history.current.showMessage(hit);
  }

  function renderAside() {
    if (shown.name === 'search')
      return (
        <SidePanel title={t('Search this chat')} onClose={onClose}>
          <MessageSearch conversationId={conversation.id} onPick={showHit} />
        </SidePanel>
      );
    if (!message || message.recalled) return null;
    return (
      <ReadersPanel
        key={message.id}
        message={message}
        conversation={conversation}
        onClose={onClose}
      />
    );
  }

  const aside = renderAside();
  const isCovered = aside ? !isWide : ['photo', 'chatMenu'].includes(shown.name);

  return (
    <Screen
      title={title}
      subtitle={withAvailability(subtitle, availability)}
      leading={
        <Touchable label={info.label} hitSlop={4} onPress={info.onPress} style={styles.avatar}>
          <ChatAvatar conversation={conversation} partner={partner} size={40} />
        </Touchable>
      }
      onTitlePress={info.onPress}
      actions={[
        {
          icon: mdiMagnify,
          label: t('Search this chat'),
          onPress: () => setShown({ name: 'search' }),
        },
        {
          icon: mdiDotsVertical,
          label: t('Chat options'),
          onPress: () => setShown({ name: 'chatMenu' }),
        },
      ]}
      aside={aside}
    >
      <ChatActionsContext value={actions}>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <ChatHistory
            ref={history}
            conversation={conversation}
            sought={sought}
            shown={shown}
            isCovered={isCovered}
            onClose={onClose}
          />
          {isDirect && !partner?.active ? (
            <Banner
              fullWidth
              tone="slate"
              icon={mdiAccountOffOutline}
              message={t('This person is no longer in the company.')}
            />
          ) : (
            <Composer conversation={conversation} onSent={() => history.current?.showLatest()} />
          )}
        </KeyboardAvoidingView>
      </ChatActionsContext>
      {shown.name === 'chatMenu' && (
        <ConversationMenu
          conversation={conversation}
          firstAction={info}
          onMarkedUnread={router.back}
          onClose={onClose}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, avatar: { borderRadius: radius.field } });

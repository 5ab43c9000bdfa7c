import { mdiLockOutline } from '@mdi/js';
import { isInRoom } from '@muster/domain/chat/conversation';
import { partnerIdIn, postingBar } from '@muster/domain/chat/rights';
import { say } from '@muster/domain/words';
import { memo, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { composerKeys } from '../../hooks/chat/useComposer';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { saveDraft } from '../../redux/drafts';
import { tellFailure } from '../../utils/feedback';
import Banner from '../common/Banner';
import { KeyboardAvoidingView } from '../common/keyboard';
import { ChatActionsContext } from './chatContexts';
import ChatHistory from './ChatHistory';
import Composer from './Composer';

const isIn = ({ threadId }, message) => message.id === threadId || isInRoom(message, threadId);

/** What a bubble can ask of its room. No message changes it, so it redraws no bubble. */
function useActions({ room, frame, history, setShown, mayPost, hasThreads }) {
  const dispatch = useDispatch();
  return useMemo(() => {
    const compose = (name, value) =>
      dispatch(saveDraft(composerKeys(room)[name], value)).catch(tellFailure);
    const writing = {
      edit: (message) => compose('edit', { message, text: message.body }),
      reply: ({ id }) => Promise.all([compose('edit', null), compose('replyToId', id)]),
      replyInThread: hasThreads && (({ id, threadId }) => frame.openThread(threadId ?? id)),
    };
    return {
      ...frame,
      ...(mayPost && writing),
      room,
      showMenu: ({ id }, step) => setShown({ name: 'menu', id, step }),
      showPhoto: (url, album) => setShown({ name: 'photo', url, album }),
      showMessage: (message) =>
        (isIn(room, message) ? history.current : frame).showMessage(message),
    };
  }, [room, frame, dispatch, history, setShown, mayPost, hasThreads]);
}

/**
 * The messages and composer of a chat, or of one of its threads. Whatever holds it does the rest, as its
 * `frame`: `showReaders(message)`, `showScheduled()`, `openThread(id)` and, for a message of another room,
 * `showMessage(message)`. The ref has `showMessage(message)` for one of this room, and `focus()`.
 */
function Room({ ref, conversation, room, frame, sought, isCovered, onSent }) {
  const me = useMe();
  const bar = postingBar(conversation, me, useMember(partnerIdIn(conversation, me.id)));
  const history = useRef(null);
  const input = useRef(null);
  const [shown, setShown] = useState({});
  const hasThreads = conversation.type !== 'direct' && !room.threadId;
  const actions = useActions({ room, frame, history, setShown, mayPost: !bar, hasThreads });
  useImperativeHandle(ref, () => ({
    showMessage: (message) => history.current.showMessage(message),
    focus: () => input.current?.focus(),
  }));

  function editLast() {
    const message = history.current.findLastEditable();
    if (message) actions.edit(message);
  }

  function showSent() {
    history.current?.showLatest();
    onSent?.();
  }

  return (
    <ChatActionsContext value={actions}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <ChatHistory
          ref={history}
          conversation={conversation}
          room={room}
          sought={sought}
          shown={shown}
          isCovered={isCovered}
          onClose={() => setShown({})}
        />
        {bar ? (
          <Banner fullWidth tone="slate" icon={mdiLockOutline} message={say(bar)} />
        ) : (
          <Composer
            conversation={conversation}
            room={room}
            input={input}
            onSent={showSent}
            onEditLast={editLast}
          />
        )}
      </KeyboardAvoidingView>
    </ChatActionsContext>
  );
}

export default memo(Room);

const styles = StyleSheet.create({ fill: { flex: 1 } });

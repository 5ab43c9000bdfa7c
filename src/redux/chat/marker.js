import { markerOf } from '@muster/domain/chat/conversation';
import { awaitsReading, readInOrder } from '@muster/domain/chat/reading';
import { chatStateChange } from '../../services/chat/conversations';
import { send } from '../outbox';
import { selectScope } from '../session';
import { selectAreChatStatesLoaded, selectChatStates } from './inbox';
import { latestMessagesQuery } from './queries';
import { countAsRead, selectIsMarkedUnread } from './unread';

/** Null until it is known. */
export const selectMarker = (state, conversation) =>
  selectAreChatStatesLoaded(state)
    ? markerOf(
        conversation,
        selectChatStates(state).get(conversation.id),
        selectScope(state).memberId,
      )
    : null;

const changeState = (conversationId, change) => send(chatStateChange, { conversationId, change });

/** Moves the marker over as much of a `run` as has been read in order. */
export const readOn = (conversation, run, readIds) => async (dispatch, getState) => {
  const { memberId } = selectScope(getState());
  const from = selectMarker(getState(), conversation);
  const passed = from === null ? [] : readInOrder(run, { memberId, marker: from, readIds });
  if (passed.length === 0) return;

  const marker = passed.at(-1).sentAt;
  const count = passed.filter((message) => awaitsReading(message, memberId, from)).length;
  dispatch(countAsRead({ id: conversation.id, from, marker, count }));
  await dispatch(changeState(conversation.id, { readAt: marker }));
};

/** A flag of its own, which lowers no marker and removes no receipt. */
export const setMarkedUnread = (conversationId, markedUnread) => async (dispatch, getState) => {
  if (selectIsMarkedUnread(getState(), conversationId) !== markedUnread)
    await dispatch(changeState(conversationId, { markedUnread }));
};

/** Skips to the latest message on this device, or to a later `time`. It writes no receipts. */
export const skipToLatest =
  (conversation, time = 0) =>
  async (dispatch, getState) => {
    const [latest] = latestMessagesQuery.select(getState(), {
      ...selectScope(getState()),
      conversationId: conversation.id,
    }).rows;
    const readAt = Math.max(time, latest?.sentAt ?? 0);
    if (readAt > selectMarker(getState(), conversation))
      await dispatch(changeState(conversation.id, { readAt }));
  };

/** Skips all that is unread, also what the device has not fetched. */
export const markAsRead = (conversation) => (dispatch) =>
  Promise.all([
    dispatch(skipToLatest(conversation, conversation.lastMessageAt)),
    dispatch(setMarkedUnread(conversation.id, false)),
  ]);

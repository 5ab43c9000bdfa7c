// A chat has a read marker, and so has each of its threads. A `room` comes from `selectRoom`.
import { markerOf } from '@muster/domain/chat/conversation';
import { awaitsReading, readInOrder } from '@muster/domain/chat/reading';
import { groupBy } from '@muster/domain/groupBy';
import { chatStateChange } from '../../services/chat/conversations';
import { threadStateChange } from '../../services/chat/threads';
import { send } from '../outbox';
import {
  selectAreChatStatesLoaded,
  selectChatStates,
  selectConversation,
  selectRoom,
} from './inbox';
import { latestMessagesQuery } from './queries';
import { selectThreadState, selectUnreadReplies } from './threads';
import { countAsRead, selectIsMarkedUnread, selectUnreadCount } from './unread';

const selectChatState = (state, { conversationId }) => ({
  isLoaded: selectAreChatStatesLoaded(state),
  row: selectChatStates(state).get(conversationId),
});

/** Null until it is known. */
export function selectMarker(state, room) {
  const { isLoaded, row } = (room.threadId ? selectThreadState : selectChatState)(state, room);
  const conversation = selectConversation(state, room.conversationId);
  return isLoaded && conversation ? markerOf(conversation, row, room.memberId) : null;
}

export const selectUnreadIn = (state, { conversationId, threadId }) =>
  threadId
    ? selectUnreadReplies(state, conversationId).filter((reply) => reply.threadId === threadId)
        .length
    : selectUnreadCount(state, conversationId);

export const changeState = (room, change) =>
  send(room.threadId ? threadStateChange : chatStateChange, { ...room, change });

/** Moves the marker over as much of a `run` as has been read in order. */
export const readOn = (room, run, readIds) => async (dispatch, getState) => {
  const { memberId, conversationId, threadId } = room;
  const from = selectMarker(getState(), room);
  const passed = from === null ? [] : readInOrder(run, { memberId, marker: from, readIds });
  if (passed.length === 0) return;

  const marker = passed.at(-1).sentAt;
  const count = passed.filter((message) => awaitsReading(message, memberId, from)).length;
  if (!threadId) dispatch(countAsRead({ id: conversationId, from, marker, count }));
  await dispatch(changeState(room, { readAt: marker }));
};

/** A flag of its own, which lowers no marker and removes no receipt. */
export const setMarkedUnread = (conversationId, markedUnread) => async (dispatch, getState) => {
  if (selectIsMarkedUnread(getState(), conversationId) !== markedUnread)
    await dispatch(changeState({ conversationId }, { markedUnread }));
};

/** Skips to the latest message on this device, or to a later `time`. It writes no receipts. */
export const skipToLatest =
  (room, time = 0) =>
  async (dispatch, getState) => {
    const [latest] = latestMessagesQuery.select(getState(), room).rows;
    const readAt = Math.max(time, latest?.sentAt ?? 0);
    if (readAt > selectMarker(getState(), room)) await dispatch(changeState(room, { readAt }));
  };

/** Skips all that is unread in a chat and its threads, also what the device has not fetched. */
export const markAsRead =
  ({ id, lastMessageAt }) =>
  (dispatch, getState) => {
    const skip = (time, threadId) =>
      dispatch(skipToLatest(selectRoom(getState(), id, threadId), time));
    const threads = groupBy(selectUnreadReplies(getState(), id), ({ threadId }) => threadId);
    return Promise.all([
      skip(lastMessageAt),
      ...[...threads].map(([threadId, [{ sentAt }]]) => skip(sentAt, threadId)),
      dispatch(setMarkedUnread(id, false)),
    ]);
  };

/** What is put away counts as read, or its badge would bring it back. */
export const setArchived = (conversation, isArchived) => (dispatch) => {
  const archivedAt = isArchived ? conversation.lastMessageAt : null;
  return Promise.all([
    isArchived && dispatch(markAsRead(conversation)),
    dispatch(changeState({ conversationId: conversation.id }, { archivedAt })),
  ]);
};

// A thread is the replies to one message, on which the server keeps
// `thread: { count, lastReplyAt, faceIds, memberIds }`. So a chat shows its threads without reading them.
import { EVERYONE, mentionsOf } from './mentions.js';

const MOST_FACES = 3;

const unique = (ids) => [...new Set(ids)];

/** Its sender, and whoever it names. */
const peopleIn = (message) =>
  [message.senderId, ...mentionsOf(message).map(({ id }) => id)].filter((id) => id !== EVERYONE.id);

const takingPartIn = (root) => root.thread?.memberIds ?? peopleIn(root);

/** `latest` are some of the `count` replies that stand, newest first. `reply` is the one that changed. */
export const summariseThread = (root, { reply, latest, count }) => ({
  count,
  lastReplyAt: latest[0]?.sentAt ?? null,
  faceIds: unique(latest.map(({ senderId }) => senderId)).slice(0, MOST_FACES),
  memberIds: unique([...takingPartIn(root), ...[reply, ...latest].flatMap(peopleIn)]),
});

/** Whoever wrote in a thread or was named in it follows it, until their own state says otherwise. */
export const followsThread = (root, memberId, threadState) =>
  threadState?.follows ?? takingPartIn(root).includes(memberId);

/** The thread that must be open to see a message, or undefined if the chat shows it. */
export const homeThreadOf = ({ inChat, threadId }) => (inChat ? undefined : threadId);

/** The address in the app of the chat or thread that shows a message. */
export const pathToRoomOf = ({ conversationId, inChat, threadId }) =>
  `/chat/${conversationId}${inChat ? '' : `?threadId=${threadId}`}`;

export const pathToMessage = ({ conversationId, id }) => `/chat/${conversationId}?messageId=${id}`;

// The app without its screens, in a worker thread. Each command does what a screen would.
import { parentPort, workerData } from 'node:worker_threads';
// The clock comes first, since libraries keep the timers that they find when they load.
import { setSkew } from './clock.js';
import { setLogLevel } from 'firebase/firestore/lite';
import { signOut } from '../../../src/redux/changeSession';
import { chatStatesQuery, latestMessagesQuery } from '../../../src/redux/chat/queries';
import { selectIsConnected } from '../../../src/redux/connection';
import { handOverDrafts, saveDraft, selectDraft } from '../../../src/redux/drafts';
import { followSession } from '../../../src/redux/followSession';
import { discard, resend, selectOutbox, send } from '../../../src/redux/outbox';
import { rowsWithPending, selectPendingItems } from '../../../src/redux/pendingRows';
import { selectScope } from '../../../src/redux/session';
import { createStore } from '../../../src/redux/store';
import { tasksQuery } from '../../../src/redux/tasks/queries';
import { signInWithToken } from '../../../src/services/auth/account';
import { chatStateChange } from '../../../src/services/chat/conversations';
import { messageEdit, outgoingMessage } from '../../../src/services/chat/outgoing';
import { createMedia } from '../../../src/services/media/local';
import { savedTask } from '../../../src/services/tasks/tasks';
import { answer } from '../support/messages.js';
import { bringToFront, setOnline } from './device.js';
import { rowsHeardIn } from './firestore.js';

const DRAFT = 'composer';
const BUILDERS = { chatStateChange, messageEdit, outgoingMessage, savedTask };

const { dispatch, getState, subscribe } = createStore();
const scoped = (params) => ({ ...selectScope(getState()), ...params });
const failedItems = () => selectOutbox(getState()).filter(({ status }) => status === 'failed');
const sendMessage = (conversationId, content) =>
  dispatch(send(outgoingMessage, { conversationId, content }));

let lists = [];

function openLists(conversationId) {
  lists.forEach(({ subscription }) => subscription.unsubscribe());
  lists = [
    ['messages', latestMessagesQuery, scoped({ conversationId })],
    ['tasks', tasksQuery, scoped({ side: 'created', isFinished: false })],
    ['chatStates', chatStatesQuery, scoped()],
  ].map(([name, query, params]) => {
    const subscription = dispatch(query.endpoint.initiate(params));
    return { name, query, params, subscription };
  });
}

function showList({ name, query, params }) {
  const { rows, ...list } = query.select(getState(), params);
  const pending = selectPendingItems(getState(), query, params);
  const heard = rowsHeardIn(query.pendingIn(params));
  return [name, { ...list, heard, rows: rowsWithPending(query, params, rows, pending) }];
}

answer(workerData.commandPort, {
  bringToFront,
  setOnline,
  setSkew,
  openLists,
  loadMore: () => lists.forEach(({ query, params }) => query.loadMore(params)),
  lists: () => Object.fromEntries(lists.map(showList)),
  outbox: () => selectOutbox(getState()).map(({ id, status, tries }) => ({ id, status, tries })),
  isSignedIn: () => Boolean(scoped().memberId),
  isConnected: () => selectIsConnected(getState()),
  signIn: signInWithToken,
  signOut: () => dispatch(signOut()),
  send: (builder, input) => dispatch(send(BUILDERS[builder], input)),
  resendFailed: () => Promise.all(failedItems().map(({ id }) => dispatch(resend(id)))),
  discard: (id) => dispatch(discard(id)),
  type: (text) => dispatch(saveDraft(DRAFT, text)),
  draft: () => selectDraft(getState(), DRAFT),
  async sendDraft(conversationId) {
    const body = selectDraft(getState(), DRAFT);
    await dispatch(handOverDrafts([DRAFT], () => sendMessage(conversationId, { body })));
  },
  async sendFile(conversationId, body, bytes) {
    const file = { kind: 'file', name: 'notes.txt', mimeType: 'text/plain', bytes };
    return sendMessage(conversationId, { body, mediaUrl: await createMedia(scoped(), file) });
  },
});

const reported = new WeakSet();
subscribe(() => {
  for (const item of failedItems().filter((failed) => !reported.has(failed))) {
    reported.add(item);
    parentPort.postMessage({ id: item.id, reason: item.reason });
  }
});
// Else it logs the whole of each request that fails.
setLogLevel('error');
dispatch(followSession());

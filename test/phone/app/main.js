// The app without its screens. Each function does what a screen would.
import 'expo/src/winter/runtime';
import { recordPunch } from '@muster/domain/attendance/today';
import * as calendar from '@muster/domain/calendar';
import * as money from '@muster/domain/money';
import { t } from '@muster/domain/words';
import { File, Paths } from 'expo-file-system';
import { latestMessagesQuery } from '../../../src/redux/chat/queries';
import { selectIsConnected } from '../../../src/redux/connection';
import { FIRST_LISTS } from '../../../src/redux/firstLists';
import { followSession } from '../../../src/redux/followSession';
import { send } from '../../../src/redux/outbox';
import { rowsWithPending, selectPendingItems } from '../../../src/redux/pendingRows';
import { selectScope } from '../../../src/redux/session';
import { createStore } from '../../../src/redux/store';
import { newPunch } from '../../../src/services/attendance/attendance';
import '../../../src/services/attendance/backgroundTask';
import { fetchFix } from '../../../src/services/attendance/location';
import { trackWrite } from '../../../src/services/attendance/routes';
import * as tracker from '../../../src/services/attendance/tracker';
import { requestCode } from '../../../src/services/auth/account';
import { signInWithCode } from '../../../src/services/auth/devices';
import { outgoingMessage } from '../../../src/services/chat/outgoing';
import { fetchEmojis } from '../../../src/services/chat/emoji';
import { loadLanguage } from '../../../src/services/device/language';
import { loadMedia } from '../../../src/services/media/load';
import { createMedia } from '../../../src/services/media/local';
import { prepareFile } from '../../../src/services/media/prepare';
import { keepRegistered } from '../../../src/services/notifications/registration';
import { readBytes } from '../../../src/services/storage/files';
import * as dates from '../../../src/utils/dates';
import { disk } from '../../native/support/fileSystem';
import { moveTo } from './nativeModules';

const { hardware } = globalThis;
for (const [uri, content] of hardware.files) disk.set(uri, structuredClone(content));
hardware.files = disk;

const { dispatch, getState } = createStore();
const scoped = (params) => ({ ...selectScope(getState()), ...params });

/** `messages()` gives them as they are shown, oldest first. */
function openChat(conversationId) {
  const [query, params] = [latestMessagesQuery, scoped({ conversationId })];
  dispatch(query.endpoint.initiate(params));
  const list = () => query.select(getState(), params);
  const pending = () => selectPendingItems(getState(), query, params);
  return {
    status: () => list().status,
    messages: () => [...rowsWithPending(query, params, list().rows, pending())].reverse(),
  };
}

function pickFile({ bytes, ...facts }) {
  const file = new File(Paths.cache, 'picked');
  file.write(new Uint8Array(bytes));
  return prepareFile(scoped(), { ...facts, uri: file.uri, size: bytes.length });
}

async function punch(kind, whose) {
  const made = { ...(await fetchFix()), kind, at: Date.now(), note: '' };
  const facts = { ...whose, punches: [], corrections: [], absences: [], now: made.at };
  await dispatch(send(newPunch, { punch: made, expected: recordPunch(made, facts) }));
}

globalThis.app = {
  ...{ calendar, dates, money, tracker },
  ...{ keepRegistered, moveTo, openChat, pickFile, punch, requestCode, signInWithCode },
  ...{ fetchEmojis, loadLanguage, t },
  memberId: () => scoped().memberId,
  isConnected: () => selectIsConnected(getState()),
  say: (conversationId, content) => dispatch(send(outgoingMessage, { conversationId, content })),
  capture: ({ bytes, thumbnail, ...facts }) =>
    createMedia(scoped(), {
      ...facts,
      bytes: new Uint8Array(bytes),
      thumbnail: thumbnail && new Uint8Array(thumbnail),
    }),
  open: (url, options) => loadMedia(scoped({ url, ...options })).then(readBytes),
  sendTrack: () => tracker.handOverWaiting(Infinity, (write) => dispatch(send(trackWrite, write))),
};
dispatch(followSession(FIRST_LISTS));

import { backoff, MINUTE, SECOND } from '@muster/domain/time';
import { isRunningInExpoGo } from 'expo';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import pLimit from 'p-limit';
import { logWarning } from '../../utils/log';
import { call } from '../backend/requests';
import { deviceShelf } from '../storage/shelf';
import { blockChannels, openChannels } from './channels';

// What the server may hold for this phone. It outlives a sign-out, which can happen offline.
const SHELF_KEY = 'pushDevice';

// Offline, the system's push service may never answer.
const PATIENCE = { milliseconds: 15 * SECOND };

const inTurn = pLimit(1);
let wanted = { memberId: null, isAllowed: false };
let failures = 0;
let retryTimer;

async function unregister({ token }) {
  await call('notifications.unregisterDevice', { token });
  await deviceShelf.remove(SHELF_KEY);
}

/** On iOS this stops pushes at once. Android needs a connection to give its token up. */
async function clearPhone() {
  Notifications.clearLastNotificationResponse();
  await Promise.all([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.setBadgeCountAsync(0),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

async function stopPushes(saved) {
  const clearing = pTimeout(clearPhone(), PATIENCE).catch(logWarning);
  try {
    await unregister(saved);
  } catch (error) {
    await blockChannels();
    throw error;
  } finally {
    await clearing;
  }
}

// A build from the App Store has no provisioning profile to name its environment.
async function apnsEnvironmentOf(platform) {
  if (platform !== 'ios') return null;
  const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return isSandbox ? 'sandbox' : 'production';
}

async function tellServer() {
  const { memberId, isAllowed } = wanted;
  const saved = await deviceShelf.read(SHELF_KEY);
  if (saved && saved.memberId !== memberId) await stopPushes(saved);
  if (!isAllowed) return;

  const { type: platform, data: token } = await pTimeout(
    Notifications.getDevicePushTokenAsync(),
    PATIENCE,
  );
  if (saved?.memberId === memberId && saved.token !== token) await unregister(saved);
  await deviceShelf.write(SHELF_KEY, { memberId, token });
  const apnsEnvironment = await apnsEnvironmentOf(platform);
  const channelSet = await openChannels();
  await call('notifications.registerDevice', { platform, token, apnsEnvironment, channelSet });
}

/** In turns, so that one person's late goodbye cannot undo the next one's registration. */
function settle() {
  inTurn(async () => {
    clearTimeout(retryTimer);
    try {
      await tellServer();
      failures = 0;
    } catch (error) {
      logWarning(error);
      failures += 1;
      retryTimer = setTimeout(settle, backoff(failures, { first: 2 * SECOND, longest: MINUTE }));
    }
  });
}

/** Says whose phone this is, or null for nobody's. Anyone else's pushes stop. */
export function setPushOwner(memberId) {
  wanted = { memberId, isAllowed: wanted.isAllowed && memberId === wanted.memberId };
  settle();
}

/** Registers the phone for its owner, and again if its token changes. Returns what stops watching. */
export function keepRegistered() {
  // Expo Go takes no pushes for other apps, and on Android it throws when asked to.
  if (isRunningInExpoGo()) return undefined;
  wanted = { ...wanted, isAllowed: wanted.memberId !== null };
  settle();

  // Asking for the token also reports it, so only a different one counts.
  let lastToken;
  const subscription = Notifications.addPushTokenListener(({ data: token }) => {
    if (lastToken && token !== lastToken) settle();
    lastToken = token;
  });
  return () => subscription.remove();
}

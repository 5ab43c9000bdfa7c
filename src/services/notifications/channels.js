// Android shows a push without asking the app, so offline only a blocked channel can stop one.
// An app can block its channel but never unblock it, not even by deleting it and making it again.
// So whoever signs in next gets a new set, under other ids.
import { androidChannelId } from '@muster/domain/notifications/kinds';
import { msg, say } from '@muster/domain/words';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceShelf } from '../storage/shelf';

const SHELF_KEY = 'channels';

const { DEFAULT, HIGH, MAX, NONE } = Notifications.AndroidImportance;

const CHANNELS = {
  messages: { name: msg('Messages'), importance: HIGH },
  alerts: { name: msg('Urgent alerts'), importance: MAX },
  work: { name: msg('Work and mail'), importance: DEFAULT },
};

const readState = async () =>
  (await deviceShelf.read(SHELF_KEY)) ?? { channelSet: 0, isBlocked: false };

async function forEachChannel(change) {
  const { channelSet } = await readState();
  for (const [channel, look] of Object.entries(CHANNELS))
    await change(androidChannelId(channel, channelSet), { ...look, name: say(look.name) });
}

export async function createChannels() {
  if (Platform.OS === 'android') await forEachChannel(Notifications.setNotificationChannelAsync);
}

export async function blockChannels() {
  if (Platform.OS !== 'android') return;
  await deviceShelf.write(SHELF_KEY, { ...(await readState()), isBlocked: true });
  await forEachChannel((id, { name }) =>
    Notifications.setNotificationChannelAsync(id, { name, importance: NONE }),
  );
}

/** Replaces a blocked set, and resolves to the number of the one that pushes are to name. */
export async function openChannels() {
  const { channelSet, isBlocked } = await readState();
  if (!isBlocked) return channelSet;
  await forEachChannel((id) => Notifications.deleteNotificationChannelAsync(id));
  await deviceShelf.write(SHELF_KEY, { channelSet: channelSet + 1, isBlocked: false });
  await createChannels();
  return channelSet + 1;
}

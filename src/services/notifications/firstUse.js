import { deviceShelf } from '../storage/shelf';

const SHELF_KEY = 'askedForNotifications';

/** Runs `ask` once in this device's life. After that, only the person brings the matter up. */
export async function askOnce(ask) {
  if (await deviceShelf.read(SHELF_KEY)) return;
  await deviceShelf.write(SHELF_KEY, true);
  await ask();
}

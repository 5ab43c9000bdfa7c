// A browser takes no pushes. An open page shows notifications by itself.
import { showUnreadCount } from './tray';

export function setPushOwner(memberId) {
  if (!memberId) showUnreadCount(0);
}

export const keepRegistered = () => {};

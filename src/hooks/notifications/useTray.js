import { wordingFor } from '@muster/domain/notifications/settings';
import { showInTray } from '../../services/notifications/tray';
import { useNotificationSettings } from './useNotificationSettings';

/** Returns `show(notification)`, for a browser. It follows the settings that the server pushes by. */
export function useTray() {
  const { settings, isLoaded } = useNotificationSettings();
  return async (notification) => {
    const wording = isLoaded && wordingFor(notification, settings, Date.now());
    if (wording) showInTray({ ...notification, ...wording });
  };
}

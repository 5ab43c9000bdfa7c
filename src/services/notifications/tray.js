import * as Notifications from 'expo-notifications';
import { createChannels } from './channels';

// Android asks for the permission only once the app has a channel.
export const notificationPermission = {
  check: () => createChannels().then(() => Notifications.getPermissionsAsync()),
  request: () => createChannels().then(() => Notifications.requestPermissionsAsync()),
  needsGesture: false,
};

export const showUnreadCount = (count) => Notifications.setBadgeCountAsync(count);

const pathOf = (notification) => notification.request.content.data?.path ?? '/';

/**
 * Opens what a tapped notification names, also the one that started the app, and keeps quiet about
 * what is already on screen. Returns the function that stops it.
 */
export function attendTray({ isShowing, openPath }) {
  function onResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    openPath(pathOf(response.notification));
  }

  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isNews = !isShowing(pathOf(notification));
      return {
        shouldShowBanner: isNews,
        shouldShowList: isNews,
        shouldPlaySound: isNews,
        shouldSetBadge: false,
      };
    },
  });
  const subscription = Notifications.addNotificationResponseReceivedListener(onResponse);
  onResponse(Notifications.getLastNotificationResponse());

  return () => {
    subscription.remove();
    Notifications.setNotificationHandler(null);
  };
}

/** On a phone, pushes fill the tray. */
export const showInTray = null;

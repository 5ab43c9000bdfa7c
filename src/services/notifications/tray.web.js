const APP_TITLE = document.title;

// Safari on a phone has no notifications, and nor has a page that is not served securely.
const { Notification } = window;

const shown = new Set();
let attendant = null;

const toAnswer = (state = 'default') => ({ status: state === 'default' ? 'undetermined' : state });

export const notificationPermission = {
  check: async () => toAnswer(Notification?.permission),
  request: async () => toAnswer(Notification ? await Notification.requestPermission() : 'denied'),
  needsGesture: true,
};

export async function showUnreadCount(count) {
  document.title = count > 0 ? `(${count}) ${APP_TITLE}` : APP_TITLE;
}

export function attendTray(router) {
  attendant = router;
  return () => {
    attendant = null;
    shown.forEach((notification) => notification.close());
  };
}

/** Tabs that show the same `id` make one notification between them. */
export function showInTray({ id, title, body, path }) {
  if (!attendant || Notification?.permission !== 'granted') return;
  if (document.hasFocus() && attendant.isShowing(path)) return;

  const notification = new Notification(title, { body, tag: id });
  shown.add(notification);
  notification.addEventListener('close', () => shown.delete(notification));
  notification.addEventListener('click', () => {
    window.focus();
    attendant?.openPath(path);
    notification.close();
  });
}

import * as Notifications from 'expo-notifications';

jest.mock('expo-notifications', () => {
  const listen = () => jest.fn(() => ({ remove: jest.fn() }));
  const succeed = () => jest.fn(async () => {});
  return {
    AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 },
    addNotificationResponseReceivedListener: listen(),
    addPushTokenListener: listen(),
    clearLastNotificationResponse: jest.fn(),
    deleteNotificationChannelAsync: succeed(),
    dismissAllNotificationsAsync: succeed(),
    getDevicePushTokenAsync: async () => ({
      type: require('react-native').Platform.OS,
      data: 'token',
    }),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setBadgeCountAsync: succeed(),
    setNotificationChannelAsync: succeed(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: succeed(),
  };
});

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => null,
}));

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Notifications.requestPermissionsAsync.mockClear().mockResolvedValue({ status: 'denied' });
});

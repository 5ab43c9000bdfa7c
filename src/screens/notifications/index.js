export { default as NoticesScreen } from './NoticesScreen';
export { default as NotificationSettingsScreen } from './NotificationSettingsScreen';

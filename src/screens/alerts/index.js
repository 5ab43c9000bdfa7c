export { default as AlertsScreen } from './AlertsScreen';
export { default as AlertUsageScreen } from './AlertUsageScreen';
export { default as SentAlertScreen } from './SentAlertScreen';
export { default as UrgentSendScreen } from './UrgentSendScreen';

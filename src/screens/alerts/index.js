export { default as AlertsScreen } from './AlertsScreen';
export { default as AlertUsageScreen } from './AlertUsageScreen';
export { default as NewRollCallScreen } from './NewRollCallScreen';
export { default as RollCallScreen } from './RollCallScreen';
export { default as RollCallsScreen } from './RollCallsScreen';
export { default as SentAlertScreen } from './SentAlertScreen';
export { default as UrgentSendScreen } from './UrgentSendScreen';

export { default as ApprovalsScreen } from './ApprovalsScreen';
export { default as ExportRequestsScreen } from './ExportRequestsScreen';
export { default as RequestFormScreen } from './RequestFormScreen';
export { default as RequestScreen } from './RequestScreen';
export { default as RequestsScreen } from './RequestsScreen';

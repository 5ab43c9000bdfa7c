import { companyPath } from '../backend/paths';
import { watchDocument } from '../backend/watch';
import { editItem } from '../outbox/records';

export const notificationSettingsPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'settings', 'notifications');

export const watchNotificationSettings = (params, listener) =>
  watchDocument(notificationSettingsPath(params), listener);

export const notificationSettingsChange = ({ edit, timeZone, ...scope }) =>
  editItem(edit, { path: notificationSettingsPath(scope), fields: { timeZone } });

import { companyPath } from '../backend/paths';
import { watchDocument } from '../backend/watch';
import { outboxItem } from '../outbox/items';

export const memberSettingsPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'settings');

const pathOf = (scope) => `${memberSettingsPath(scope)}/notifications`;

export const watchNotificationSettings = (params, listener) =>
  watchDocument(pathOf(params), listener);

export function notificationSettingsChange({ settings, ...scope }) {
  const path = pathOf(scope);
  return outboxItem({ path, slot: path, fields: settings, quiet: true });
}

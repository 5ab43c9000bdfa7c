import { companyPath } from '../backend/paths';
import { watchDocument } from '../backend/watch';
import { outboxItem } from '../outbox/items';
import { editItem } from '../outbox/records';
import { asPushChange } from './pushChange';

export const notificationSettingsPath = ({ companyId, memberId }) =>
  companyPath(companyId, 'members', memberId, 'settings', 'notifications');

export const watchNotificationSettings = (params, listener) =>
  watchDocument(notificationSettingsPath(params), listener);

export const notificationSettingsChange = ({ edit, timeZone, ...scope }) =>
  asPushChange(editItem(edit, { path: notificationSettingsPath(scope), fields: { timeZone } }));

export const localeChange = ({ locale, ...scope }) =>
  asPushChange(
    outboxItem({
      path: notificationSettingsPath(scope),
      fields: { locale },
      merge: true,
      quiet: true,
    }),
  );

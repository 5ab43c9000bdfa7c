import { editOf } from '@muster/domain/edits';
import { withDefaults } from '@muster/domain/notifications/settings';
import { currentLocale } from '@muster/domain/words';
import { useEffect, useEffectEvent } from 'react';
import { notificationSettingsQuery } from '../../redux/notifications/queries';
import { deviceRegion } from '../../services/device/region';
import { localeChange, notificationSettingsChange } from '../../services/notifications/settings';
import { tellFailure } from '../../utils/feedback';
import { logWarning } from '../../utils/log';
import { useLive } from '../useLive';
import { useSend } from '../useSend';

/** A `useLive` result with `settings` and `change(fields)`, which also takes this device's time zone. */
export function useNotificationSettings() {
  const live = useLive(notificationSettingsQuery);
  const send = useSend();
  const settings = withDefaults(live.row);

  function change(fields) {
    const { timeZone } = deviceRegion();
    send(notificationSettingsChange, { edit: editOf(settings, fields), timeZone }).catch(
      tellFailure,
    );
  }
  return { ...live, settings, change };
}

/** Pushes, mail and SMS take the language of the member's device that connected last. */
export function useLocaleSync() {
  const { status, row } = useLive(notificationSettingsQuery);
  const send = useSend();

  const tellServer = useEffectEvent(() => {
    const locale = currentLocale();
    if (withDefaults(row).locale !== locale) send(localeChange, { locale }).catch(logWarning);
  });
  useEffect(() => {
    if (status === 'live') tellServer();
  }, [status]);
}

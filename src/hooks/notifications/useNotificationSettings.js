import { editOf } from '@muster/domain/edits';
import { withDefaults } from '@muster/domain/notifications/settings';
import { notificationSettingsQuery } from '../../redux/notifications/queries';
import { deviceRegion } from '../../services/device/region';
import { notificationSettingsChange } from '../../services/notifications/settings';
import { tellFailure } from '../../utils/feedback';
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

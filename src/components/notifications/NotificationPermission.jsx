import { mdiBellOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { useHeldFor } from '../../hooks/useHeldFor';
import { usePermission } from '../../hooks/usePermission';
import { notificationPermission } from '../../services/notifications/tray';
import Banner from '../common/Banner';
import PermissionBanner from '../common/PermissionBanner';

const CHECK_TIME = 300;

/** Says so while this device shows no notifications, with the way to turn them on. */
export default function NotificationPermission() {
  const permission = usePermission(notificationPermission);
  const [turnOn] = useAction(permission.ask);
  const isUnasked = useHeldFor(!permission.isGranted && !permission.isDenied, CHECK_TIME);

  if (!isUnasked) {
    return (
      <PermissionBanner
        permission={permission}
        message={t('Notifications are blocked on this device. You see what is new only in Muster.')}
      />
    );
  }
  return (
    <Banner
      tone="blue"
      icon={mdiBellOutline}
      message={t('Get notifications on this device.')}
      action={{ label: t('Turn on'), onPress: turnOn }}
    />
  );
}

import { mdiShieldAlertOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { openSystemSettings } from '../../services/device/systemSettings';
import { tellFailure } from '../../utils/feedback';
import Banner from './Banner';

/** Shows once a `usePermission` result is denied. `message` says what is off, and what that stops. */
export default function PermissionBanner({ permission, ...props }) {
  if (!permission.isDenied) return null;
  const action = {
    label: t('Open settings'),
    onPress: () => openSystemSettings().catch(tellFailure),
  };
  return <Banner tone="amber" icon={mdiShieldAlertOutline} action={action} {...props} />;
}

import { mdiCloudOffOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import { useHeldFor } from '../../hooks/useHeldFor';
import { selectIsOnline, selectIsReconnecting } from '../../redux/connection';
import Banner from './Banner';

const BLIP = 1500;

export default function ConnectionBar() {
  const isOnline = useSelector(selectIsOnline);
  const isReconnecting = useHeldFor(useSelector(selectIsReconnecting), BLIP);
  if (isOnline && !isReconnecting) return null;

  const message = isOnline ? t('Reconnecting…') : t('You are offline. Reconnecting…');
  return <Banner fullWidth tone="amber" icon={mdiCloudOffOutline} message={message} />;
}

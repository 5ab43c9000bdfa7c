import { mdiPhoneOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { dialNumber } from '../../services/device/dial';
import Button from '../common/Button';

export default function CallButton({ phone }) {
  const [call] = useAction(() => dialNumber(phone));
  return phone ? (
    <Button variant="outlined" icon={mdiPhoneOutline} label={t('Call')} onPress={call} />
  ) : null;
}

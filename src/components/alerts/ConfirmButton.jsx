import { t } from '@muster/domain/words';
import { useSend } from '../../hooks/useSend';
import { alertConfirmation } from '../../services/alerts/alerts';
import { tellFailure } from '../../utils/feedback';
import Button from '../common/Button';

export default function ConfirmButton({ alert, answer, ...props }) {
  const send = useSend();
  const confirm = () => send(alertConfirmation, { alertId: alert.id, answer }).catch(tellFailure);
  return <Button tone="red" label={t('Confirm')} onPress={confirm} {...props} />;
}

import { useSend } from '../../hooks/useSend';
import { alertConfirmation } from '../../services/alerts/alerts';
import { showError } from '../../utils/toast';
import Button from '../common/Button';

export default function ConfirmButton({ alert, answer, ...props }) {
  const send = useSend();
  const confirm = () => send(alertConfirmation, { alertId: alert.id, answer }).catch(showError);
  return <Button tone="red" label="Confirm" onPress={confirm} {...props} />;
}

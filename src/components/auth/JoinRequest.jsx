import { mdiAccountCancelOutline, mdiTimerSand } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { withdrawJoinRequest } from '../../services/auth/membership';
import BlankSlate from '../common/BlankSlate';

export default function JoinRequest({ request: { companyName, isRefused } }) {
  const [withdraw, isBusy] = useAction(withdrawJoinRequest);
  const action = { variant: 'outlined', isBusy, onPress: withdraw };

  return isRefused ? (
    <BlankSlate
      icon={mdiAccountCancelOutline}
      tone="slate"
      title={t('Not approved')}
      message={t(
        '{companyName} did not let you join. If you work there, ask an admin to add you.',
        { companyName },
      )}
      action={{ ...action, label: t('Start again') }}
    />
  ) : (
    <BlankSlate
      icon={mdiTimerSand}
      tone="amber"
      title={t('Waiting for approval')}
      message={t(
        'The admins of {companyName} have been told. Muster opens by itself once they approve.',
        { companyName },
      )}
      action={{ ...action, label: t('Withdraw request') }}
    />
  );
}

import { mdiScaleBalance } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import BlankSlate from '../common/BlankSlate';

export default function NoBalances() {
  const router = useRouter();
  const action = hasRole(useMe(), 'admin') && {
    label: t('Set an allowance'),
    onPress: () => router.open('LeaveType', { leaveType: 'annual' }),
  };
  return (
    <BlankSlate
      icon={mdiScaleBalance}
      tone="violet"
      title={t('No balances are kept')}
      message={t('They start with the year in which an admin gives a type of leave an allowance.')}
      action={action}
    />
  );
}

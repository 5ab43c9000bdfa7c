import { hasRole } from '@muster/domain/roles';
import { exampleShiftTypes } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { saveShiftTypes } from '../../services/rota/rota';
import BlankSlate from '../common/BlankSlate';
import { APP_LOOKS } from './shiftLook';

export default function NoRota() {
  const isAdmin = hasRole(useMe(), 'admin');
  const [onPress, isBusy] = useAction(() => saveShiftTypes({ shiftTypes: exampleShiftTypes() }));
  return (
    <BlankSlate
      {...APP_LOOKS.rota}
      title={t('No rota yet')}
      message={
        isAdmin
          ? t(
              'Start with Early, Late and Night, which you can change. Everyone keeps their usual hours until you publish a week for them.',
            )
          : t('Everyone works their workplace’s usual hours. An admin can set up a rota.')
      }
      action={isAdmin && { label: t('Set up the rota'), isBusy, onPress }}
    />
  );
}

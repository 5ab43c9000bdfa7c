import { usesRota } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import Screen from '../../components/common/Screen';
import NoRota from '../../components/rota/NoRota';
import RotaPlanner from '../../components/rota/RotaPlanner';
import { useCompany } from '../../hooks/directory/usePeople';

export default function RotaScreen({ date, workplaceId }) {
  if (usesRota(useCompany())) return <RotaPlanner date={date} workplaceId={workplaceId} />;
  return (
    <Screen title={t('Rota')}>
      <NoRota />
    </Screen>
  );
}

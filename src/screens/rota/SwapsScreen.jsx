import { usesRota } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import NoRota from '../../components/rota/NoRota';
import { APP_LOOKS } from '../../components/rota/shiftLook';
import SwapRow from '../../components/rota/SwapRow';
import { useCompany } from '../../hooks/directory/usePeople';
import { useOpenSwaps } from '../../hooks/rota/useSwaps';

const renderSwap = (swap) => <SwapRow swap={swap} />;

export default function SwapsScreen({ workplaceId }) {
  const live = useOpenSwaps(workplaceId);
  const empty = <BlankSlate {...APP_LOOKS.swap} title={t('No swaps are waiting')} />;
  return (
    <Screen title={t('Swaps')}>
      {usesRota(useCompany()) ? (
        <LiveList inCard live={live} renderRow={renderSwap} empty={empty} />
      ) : (
        <NoRota />
      )}
    </Screen>
  );
}

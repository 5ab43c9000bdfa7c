import { nameOf } from '@muster/domain/directory/names';
import { formatShift } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import StatusPill from '../common/StatusPill';
import { APP_LOOKS, swapStatus } from './shiftLook';

export function useSwapTitle(swap) {
  const names = {
    asker: nameOf(useMember(swap?.askerId)),
    taker: nameOf(useMember(swap?.takerId)),
  };
  if (!swap?.takerId) return t('{asker} offers a shift', names);
  return swap.take
    ? t('{asker} swaps with {taker}', names)
    : t('{asker} gives {taker} a shift', names);
}

export default function SwapRow({ swap }) {
  const router = useRouter();
  return (
    <ListRow
      {...APP_LOOKS.swap}
      title={useSwapTitle(swap)}
      subtitle={formatShift(swap.give.date, swap.give.slot)}
      subtitleLines={2}
      trailing={<StatusPill {...swapStatus(swap)} />}
      onPress={() => router.open('Swap', { swapId: swap.id })}
    />
  );
}

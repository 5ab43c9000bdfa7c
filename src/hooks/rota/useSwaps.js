import { nameOf } from '@muster/domain/directory/names';
import { hasRotaDuty } from '@muster/domain/duties';
import { indexById } from '@muster/domain/lists';
import { usesRota } from '@muster/domain/rota/slots';
import { SWAP_STATUSES } from '@muster/domain/rota/trades';
import { t } from '@muster/domain/words';
import { swapsQuery } from '../../redux/rota/queries';
import { needFor } from '../../utils/needs';
import { useCompany, useMe, useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

/** A `useLive` result with the user's open swaps, and any others that they could approve at a workplace. */
export function useOpenSwaps(workplaceId) {
  const [me, now] = [useMe(), useNow()];
  const own = useLive(swapsQuery, usesRota(useCompany()) ? {} : null);
  const others = useLive(
    swapsQuery,
    workplaceId && hasRotaDuty(me, workplaceId) ? { workplaceId, status: 'accepted' } : null,
  );
  const rows = [...indexById([...others.rows, ...own.rows]).values()].filter(
    ({ status, startAt }) => SWAP_STATUSES[status].isOpen && startAt > now,
  );
  return { ...own, rows };
}

export function useSwapNeeds() {
  const { id: myId } = useMe();
  const membersById = useMembersById();
  const { rows } = useOpenSwaps();
  const needOf = (status, field, titleOf) =>
    needFor(
      { rows: rows.filter((swap) => swap.status === status && swap[field] === myId), unlisted: 0 },
      {
        app: 'shifts',
        isOwed: true,
        titleOf,
        describe: ({ askerId }) => nameOf(membersById.get(askerId)),
        one: ['Swap', 'swapId'],
        many: ['Swaps'],
      },
    );
  return {
    needs: [
      needOf('asked', 'takerId', (count) =>
        t('{count, plural, one {# shift swap} other {# shift swaps}} to answer', { count }),
      ),
      needOf('accepted', 'approverId', (count) =>
        t('{count, plural, one {# swap} other {# swaps}} to approve', { count }),
      ),
    ],
  };
}

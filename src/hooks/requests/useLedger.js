import { keepsBalances } from '@muster/domain/requests/leaveTypes';
import { balanceIn } from '@muster/domain/requests/ledger';
import { ledgersQuery } from '../../redux/requests/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';

/** A member's leave ledger. A company that keeps no balances reads none. */
export function useLedger(member) {
  const company = useCompany();
  const live = useLive(
    ledgersQuery,
    member && keepsBalances(company) ? { memberIds: [member.id] } : null,
  );
  const { entries = [], lapsing = [] } = live.row ?? {};
  const leftIn = (year, type) => balanceIn(year, type, entries, { member, company });
  return { live, entries, lapsing, leftIn };
}

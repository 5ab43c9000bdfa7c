import { isStepDue, partyNameOf } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { salesQueries } from '../../redux/sales/queries';
import { needFor } from '../../utils/needs';
import { useLive } from '../useLive';
import { useToday } from '../useNow';
import { useIsAppHidden } from '../useTiles';
import { useVisit } from './useVisit';

export function useSalesNeeds() {
  const today = useToday();
  const isHidden = useIsAppHidden();
  const { visit } = useVisit();
  const unlessHidden = (collection) => (isHidden(collection) ? null : { collection });
  const leads = useLive(salesQueries.leads.own, unlessHidden('leads'));
  // So that they are on the device before the signal is lost.
  useLive(salesQueries.customers.own, unlessHidden('customers'));

  const rows = leads.rows.filter((lead) => isStepDue(lead, today));
  const due = needFor(
    { rows, unlisted: 0 },
    {
      app: 'leads',
      titleOf: (count) =>
        t('{count, plural, one {# lead} other {# leads}} to follow up', { count }),
      describe: partyNameOf,
      one: ['Lead', 'id'],
      many: ['Leads'],
      isOverdue: rows.some(({ nextDate }) => nextDate < today),
    },
  );
  const underWay = visit && {
    app: 'customers',
    count: 1,
    title: t('Your visit is still open'),
    subtitle: visit.name,
    route: ['Visit'],
  };
  return { needs: [underWay, due], status: isHidden('leads') ? 'live' : leads.status };
}

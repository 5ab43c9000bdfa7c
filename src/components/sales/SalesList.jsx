import { mdiMagnify } from '@mdi/js';
import { SALES_KINDS, soonestStepFirst } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import BlankSlate from '../common/BlankSlate';
import LiveList from '../common/LiveList';
import Stack from '../common/Stack';
import { APP_LOOKS } from './appLooks';
import { SALES_LOOKS } from './salesLook';
import SalesRow from './SalesRow';
import SalesTable from './SalesTable';

const NOTHING_FOUND = {
  icon: mdiMagnify,
  tone: 'slate',
  title: t('Nothing found'),
  message: t('Try other words, or another filter.'),
};

/** The records of a SalesListScreen under its `tools`, as rows or, with an `orderState`, as a table. */
export default function SalesList({
  collection,
  ownerIds,
  search,
  filter,
  orderState,
  tools,
  onCreate,
}) {
  const { whenEmpty, hint } = SALES_LOOKS[collection];
  const having = filter ? { [SALES_KINDS[collection].filterField]: filter } : undefined;
  const live = useSalesRecords({ collection, ownerIds, having, search });
  const noneYet = {
    ...APP_LOOKS[collection],
    title: whenEmpty,
    message: hint,
    action: { label: t('Add the first'), onPress: onCreate },
  };
  const empty = <BlankSlate {...(search || filter ? NOTHING_FOUND : noneYet)} />;

  return orderState ? (
    <SalesTable
      collection={collection}
      live={live}
      overview={tools.overview}
      orderState={orderState}
      empty={empty}
    >
      {tools.views}
      {tools.owners}
      {tools.search}
      {tools.filters}
    </SalesTable>
  ) : (
    <LiveList
      inCard
      live={live}
      rows={collection === 'leads' && !live.hasMore ? soonestStepFirst(live.rows) : live.rows}
      header={
        <Stack>
          {tools.owners}
          {tools.overview}
          {tools.search}
          {tools.filters}
        </Stack>
      }
      empty={empty}
      renderRow={(record) => <SalesRow collection={collection} record={record} />}
    />
  );
}

import { mdiDownloadOutline, mdiMagnify, mdiPlus } from '@mdi/js';
import { SALES_KINDS } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import { use, useState } from 'react';
import { useOwners } from '../../hooks/sales/useOwners';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import { useAction } from '../../hooks/useAction';
import { useIsRoomy } from '../../hooks/useIsWide';
import { OpenRouteContext, useRouter } from '../../hooks/useRouter';
import { download } from '../../services/backend/download';
import { optionsOf } from '../../utils/options';
import Chips from '../common/Chips';
import BlankSlate from '../common/BlankSlate';
import LiveList from '../common/LiveList';
import Screen from '../common/Screen';
import SearchField from '../common/SearchField';
import Segmented from '../common/Segmented';
import Stack from '../common/Stack';
import { APP_LOOKS } from './appLooks';
import { SALES_LOOKS } from './salesLook';
import SalesRow from './SalesRow';
import SalesTable from './SalesTable';

const NO_FILTER = { value: null, label: t('All') };

/** Leads, customers or orders, with search, filters and export. `Overview` stands above the list. */
export default function SalesListScreen({ title, collection, Overview }) {
  const { newLabel, whenEmpty, route, hint, placeholder, filters } = SALES_LOOKS[collection];
  const router = useRouter();
  const openRoute = use(OpenRouteContext);
  const isTable = useIsRoomy() && openRoute === null;
  const { ownerIds, picker } = useOwners();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(null);
  const orderState = useState({});
  const having = filter ? { [SALES_KINDS[collection].filterField]: filter } : undefined;
  const live = useSalesRecords({ collection, ownerIds, having, search });
  const [exportList, isExporting] = useAction(() =>
    download('sales.exportList', { collection, whose: picker.value, filter, search }),
  );
  const create = {
    icon: mdiPlus,
    label: newLabel,
    onPress: () => router.open(`${route}Form`),
  };

  const owners = picker.options.length > 1 && <Segmented {...picker} />;
  // Beside a record, the rows matter more.
  const overview = Boolean(Overview) && openRoute === null && <Overview ownerIds={ownerIds} />;
  const searchField = (
    <SearchField placeholder={placeholder} value={search} onChangeText={setSearch} />
  );
  const chips = Boolean(filters) && (
    <Chips
      label={t('Show')}
      options={[NO_FILTER, ...optionsOf(filters)]}
      value={filter}
      onChange={setFilter}
    />
  );
  const empty =
    search || filter
      ? {
          icon: mdiMagnify,
          tone: 'slate',
          title: t('Nothing found'),
          message: t('Try other words, or another filter.'),
        }
      : {
          ...APP_LOOKS[collection],
          title: whenEmpty,
          message: hint,
          action: { ...create, label: t('Add the first') },
        };

  return (
    <Screen
      title={title}
      mainAction={create}
      actions={[
        {
          icon: mdiDownloadOutline,
          label: t('Export as CSV'),
          disabled: isExporting,
          onPress: exportList,
        },
      ]}
    >
      {isTable ? (
        <SalesTable
          collection={collection}
          live={live}
          overview={overview}
          orderState={orderState}
          empty={<BlankSlate {...empty} />}
        >
          {owners}
          {searchField}
          {chips}
        </SalesTable>
      ) : (
        <LiveList
          inCard
          live={live}
          header={
            <Stack>
              {owners}
              {overview}
              {searchField}
              {chips}
            </Stack>
          }
          empty={<BlankSlate {...empty} />}
          renderRow={(record) => <SalesRow collection={collection} record={record} />}
        />
      )}
    </Screen>
  );
}

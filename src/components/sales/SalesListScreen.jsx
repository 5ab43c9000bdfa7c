import { mdiDownloadOutline, mdiMagnify, mdiPlus } from '@mdi/js';
import { SALES_KINDS } from '@muster/domain/sales/kinds';
import { useState } from 'react';
import { useOwners } from '../../hooks/sales/useOwners';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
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

const NO_FILTER = { value: null, label: 'All' };

/** Leads, customers or orders, with search, filters and export. `Overview` stands above the list. */
export default function SalesListScreen({ title, collection, Overview }) {
  const { noun, route, hint, placeholder, filters } = SALES_LOOKS[collection];
  const router = useRouter();
  const { ownerIds, picker } = useOwners();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(null);
  const having = filter ? { [SALES_KINDS[collection].filterField]: filter } : undefined;
  const live = useSalesRecords({ collection, ownerIds, having, search });
  const [exportList, isExporting] = useAction(() =>
    download('sales.exportList', { collection, whose: picker.value, filter, search }),
  );
  const create = {
    icon: mdiPlus,
    label: `New ${noun}`,
    onPress: () => router.open(`${route}Form`),
  };

  const header = (
    <Stack>
      {picker.options.length > 1 && <Segmented {...picker} />}
      {Boolean(Overview) && <Overview ownerIds={ownerIds} />}
      <SearchField placeholder={placeholder} value={search} onChangeText={setSearch} />
      {Boolean(filters) && (
        <Chips
          label="Show"
          options={[NO_FILTER, ...optionsOf(filters)]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </Stack>
  );
  const empty =
    search || filter
      ? {
          icon: mdiMagnify,
          tone: 'slate',
          title: 'Nothing found',
          message: 'Try other words, or another filter.',
        }
      : {
          ...APP_LOOKS[collection],
          title: `No ${collection} yet`,
          message: hint,
          action: { ...create, label: 'Add the first' },
        };

  return (
    <Screen
      title={title}
      mainAction={create}
      actions={[
        {
          icon: mdiDownloadOutline,
          label: 'Export as CSV',
          disabled: isExporting,
          onPress: exportList,
        },
      ]}
    >
      <LiveList
        inCard
        live={live}
        header={header}
        empty={<BlankSlate {...empty} />}
        renderRow={(record) => <SalesRow collection={collection} record={record} />}
      />
    </Screen>
  );
}

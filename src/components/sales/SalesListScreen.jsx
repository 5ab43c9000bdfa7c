import { mdiDotsVertical, mdiDownloadOutline, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { t } from '@muster/domain/words';
import { use, useState } from 'react';
import { useOwners } from '../../hooks/sales/useOwners';
import { useAction } from '../../hooks/useAction';
import { useIsRoomy } from '../../hooks/useIsWide';
import { OpenRouteContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import { download } from '../../services/backend/download';
import { optionsOf } from '../../utils/options';
import Button from '../common/Button';
import Chips from '../common/Chips';
import Screen from '../common/Screen';
import Segmented from '../common/Segmented';
import TableSearchField from '../common/table/TableSearchField';
import ToolRow from '../common/table/ToolRow';
import LeadBoard from './LeadBoard';
import ListMenu from './ListMenu';
import SalesList from './SalesList';
import { SALES_LOOKS } from './salesLook';

const NO_FILTER = { value: null, label: t('All') };

const VIEWS = [
  { value: 'board', label: t('Board') },
  { value: 'table', label: t('Table') },
];

/** Leads, customers or orders, with search, filters and export. `Overview` stands above the list. */
export default function SalesListScreen({ title, collection, Overview }) {
  const { newLabel, route, importRoute, placeholder, filters } = SALES_LOOKS[collection];
  const router = useRouter();
  const openRoute = use(OpenRouteContext);
  const hasRoom = useIsRoomy() && openRoute === null;
  const { ownerIds, picker } = useOwners();
  const [view, setView] = useState(collection === 'leads' ? 'board' : null);
  const [search, setSearch] = useState('');
  const [chosenFilter, setFilter] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const orderState = useState({});
  const isBoard = hasRoom && view === 'board';
  const filter = isBoard ? null : chosenFilter;
  const [exportList, isExporting] = useAction(() =>
    download('sales.exportList', { collection, whose: picker.value, filter, search }),
  );
  const create = { icon: mdiPlus, label: newLabel, onPress: () => router.open(`${route}Form`) };

  const tools = {
    views: view !== null && <Segmented options={VIEWS} value={view} onChange={setView} />,
    owners: picker.options.length > 1 && <Segmented {...picker} />,
    // Beside a record, the rows matter more.
    overview: Boolean(Overview) && openRoute === null && <Overview ownerIds={ownerIds} />,
    search: <TableSearchField placeholder={placeholder} value={search} onChangeText={setSearch} />,
    filters: Boolean(filters) && (
      <Chips
        label={t('Show')}
        options={[NO_FILTER, ...optionsOf(filters)]}
        value={filter}
        onChange={setFilter}
      />
    ),
  };

  return (
    <Screen
      title={title}
      mainAction={!hasRoom && create}
      actions={[
        {
          icon: mdiDownloadOutline,
          label: t('Export as CSV'),
          disabled: isExporting,
          onPress: exportList,
        },
        {
          icon: mdiDotsVertical,
          label: t('More for this list'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      tools={
        hasRoom && (
          <>
            {Boolean(importRoute) && (
              <Button
                variant="outlined"
                icon={mdiTrayArrowUp}
                label={t('Import')}
                onPress={() => router.open(importRoute)}
              />
            )}
            <Button {...create} />
          </>
        )
      }
    >
      {isBoard ? (
        <LeadBoard ownerIds={ownerIds} search={search}>
          <ToolRow last={tools.search}>
            {tools.views}
            {tools.owners}
          </ToolRow>
        </LeadBoard>
      ) : (
        <SalesList
          {...{ collection, ownerIds, search, filter, tools }}
          orderState={hasRoom && orderState}
          onCreate={create.onPress}
        />
      )}
      <ListMenu
        title={title}
        collection={collection}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

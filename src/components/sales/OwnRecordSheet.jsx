import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import BlankSlate from '../common/BlankSlate';
import LiveList from '../common/LiveList';
import SearchBar from '../common/SearchBar';
import Sheet from '../common/Sheet';
import { APP_LOOKS } from './appLooks';
import { SALES_LOOKS } from './salesLook';
import SalesRow from './SalesRow';

/** Picks one of the leads or customers that the user owns. `arrange` may filter and order them. */
export default function OwnRecordSheet({
  title,
  collection,
  arrange = (rows) => rows,
  empty,
  onPick,
  onClose,
  children,
}) {
  const { id } = useMe();
  const [search, setSearch] = useState('');
  const live = useSalesRecords({ collection, ownerIds: [id], search });

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBar
        placeholder={SALES_LOOKS[collection].placeholder}
        value={search}
        onChangeText={setSearch}
      />
      <LiveList
        live={live}
        rows={arrange(live.rows.filter(({ ownerId }) => ownerId === id))}
        empty={<BlankSlate {...APP_LOOKS[collection]} title={t('Nothing found')} {...empty} />}
        renderRow={(record) => (
          <SalesRow collection={collection} record={record} onPress={() => onPick(record)} />
        )}
      />
      {children}
    </Sheet>
  );
}

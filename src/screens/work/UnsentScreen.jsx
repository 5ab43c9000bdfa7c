import { mdiCloudCheckOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { shallowEqual, useSelector } from 'react-redux';
import BlankSlate from '../../components/common/BlankSlate';
import List from '../../components/common/List';
import Screen from '../../components/common/Screen';
import UnsentItem from '../../components/common/UnsentItem';
import { useDeclaredMap } from '../../hooks/useDeclared';
import { selectUnsent } from '../../redux/outbox';

export default function UnsentScreen() {
  const describers = useDeclaredMap('unsent');
  const items = useSelector(selectUnsent, shallowEqual);

  function renderItem(item) {
    const [collection, id] = item.path.split('/').slice(-2);
    const { Row = UnsentItem, ...look } = describers[collection]?.(item, id) ?? {};
    return <Row item={item} {...look} />;
  }

  return (
    <Screen title={t('Not sent')} subtitle={items.length > 0 && t('Only this device has these')}>
      <List
        inCard
        rows={items}
        rowHeight={140}
        renderRow={renderItem}
        empty={
          <BlankSlate
            icon={mdiCloudCheckOutline}
            title={t('Everything has been sent')}
            message={t('What waits for a connection, or was refused, shows here.')}
          />
        }
      />
    </Screen>
  );
}

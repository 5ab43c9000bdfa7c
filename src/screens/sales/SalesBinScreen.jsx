import { mdiDeleteRestore } from '@mdi/js';
import { BIN_DAYS } from '@muster/domain/sales/kinds';
import { t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import SalesRow from '../../components/sales/SalesRow';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { binQuery } from '../../redux/sales/queries';
import { restoreRecord } from '../../services/sales/sales';

function BinRow({ binned: { collection, recordId, record } }) {
  const [restore, isBusy] = useAction(() => restoreRecord({ collection, id: recordId }), {
    success: t('record|Restored'),
  });
  return (
    <SalesRow
      collection={collection}
      record={record}
      trailing={null}
      onPress={undefined}
      buttons={<Button variant="text" label={t('Restore')} isBusy={isBusy} onPress={restore} />}
    />
  );
}

export default function SalesBinScreen({ collection }) {
  return (
    <Screen title={t('Recently deleted')}>
      <LiveList
        inCard
        live={useLive(binQuery, { collection })}
        renderRow={(binned) => <BinRow binned={binned} />}
        empty={
          <BlankSlate
            icon={mdiDeleteRestore}
            tone="slate"
            title={t('Nothing to restore')}
            message={t('What you delete or merge away stays here for {count} days.', {
              count: BIN_DAYS,
            })}
          />
        }
      />
    </Screen>
  );
}

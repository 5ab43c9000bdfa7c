import { likelyDuplicatesFirst } from '@muster/domain/sales/duplicates';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { isStored } from '../../services/outbox/pendingRows';
import { mergeRecords } from '../../services/sales/sales';
import ConfirmSheet from '../common/ConfirmSheet';
import OwnRecordSheet from './OwnRecordSheet';

export default function MergeSheet({ collection, record, onClose }) {
  const [other, setOther] = useState(null);
  const mayMerge = (row) => row.id !== record.id && row.stage !== 'converted' && isStored(row);

  return (
    <OwnRecordSheet
      title={t('Choose the duplicate')}
      collection={collection}
      arrange={(rows) => likelyDuplicatesFirst(record, rows.filter(mayMerge))}
      onPick={setOther}
      onClose={onClose}
    >
      {other !== null && (
        <ConfirmSheet
          tone="brand"
          title={t('Merge {other} into {name}?', { other: other.name, name: record.name })}
          message={t(
            'One record remains, with the details, history, orders and sharing of both. Their history cannot be parted again.',
          )}
          confirmLabel={t('Merge')}
          onConfirm={() =>
            mergeRecords({ collection, id: other.id, intoId: record.id }).then(onClose)
          }
          onClose={() => setOther(null)}
        />
      )}
    </OwnRecordSheet>
  );
}

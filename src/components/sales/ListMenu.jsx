import { mdiDeleteRestore, mdiTrayArrowUp, mdiUndo } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useRouter } from '../../hooks/useRouter';
import { undoLastImport } from '../../services/sales/sales';
import { tellDone } from '../../utils/feedback';
import ActionSheet from '../common/ActionSheet';
import ConfirmSheet from '../common/ConfirmSheet';
import { SALES_LOOKS } from './salesLook';

export default function ListMenu({ title, collection, isOpen, onClose }) {
  const router = useRouter();
  const [isUndoing, setIsUndoing] = useState(false);
  const { importRoute } = SALES_LOOKS[collection];

  async function undo() {
    const { count } = await undoLastImport(collection);
    tellDone(
      t(
        '{count, plural, =0 {Nothing was left to delete} one {# record deleted} other {# records deleted}}',
        { count },
      ),
    );
  }

  return (
    <>
      {isOpen && (
        <ActionSheet
          title={title}
          actions={[
            importRoute && {
              icon: mdiTrayArrowUp,
              label: t('Import a sheet'),
              onPress: () => router.open(importRoute),
            },
            importRoute && {
              icon: mdiUndo,
              label: t('Undo your last import'),
              onPress: () => setIsUndoing(true),
            },
            {
              icon: mdiDeleteRestore,
              label: t('Recently deleted'),
              onPress: () => router.open('SalesBin', { collection }),
            },
          ]}
          onClose={onClose}
        />
      )}
      {isUndoing && (
        <ConfirmSheet
          title={t('Undo your last import')}
          message={t(
            'The records that it added are deleted for good, except those that someone has worked on since. What it changed in others stays.',
          )}
          confirmLabel={t('Delete')}
          onConfirm={undo}
          onClose={() => setIsUndoing(false)}
        />
      )}
    </>
  );
}

import {
  mdiAccountArrowRightOutline,
  mdiAccountMultipleOutline,
  mdiCallMerge,
  mdiTrashCanOutline,
} from '@mdi/js';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { removeRecord, restoreRecord } from '../../services/sales/sales';
import { offerUndo } from '../../utils/feedback';
import ActionSheet from '../common/ActionSheet';
import MergeSheet from './MergeSheet';
import PassOnSheet from './PassOnSheet';
import { SALES_LOOKS } from './salesLook';
import ShareSheet from './ShareSheet';

const SHEETS = { share: ShareSheet, pass: PassOnSheet, merge: MergeSheet };

/** `step` is null, 'menu', or the sheet that was chosen there. */
export default function RecordMenu({ collection, record, mayEdit, mayPass, step, setStep }) {
  const router = useRouter();
  const place = { collection, id: record.id };
  const close = () => setStep(null);
  const [remove] = useAction(async () => {
    await removeRecord(place);
    router.back();
    offerUndo(t('record|Deleted'), () => restoreRecord(place));
  });

  const Chosen = SHEETS[step];
  if (Chosen) return <Chosen collection={collection} record={record} onClose={close} />;
  if (!step) return null;
  return (
    <ActionSheet
      title={SALES_LOOKS[collection].describe(record).title}
      actions={[
        mayEdit &&
          collection === 'customers' && {
            icon: mdiAccountMultipleOutline,
            label: t('Share with colleagues'),
            onPress: () => setStep('share'),
          },
        mayPass && {
          icon: mdiAccountArrowRightOutline,
          label: t('Pass to a colleague'),
          onPress: () => setStep('pass'),
        },
        mayEdit &&
          mayPass && {
            icon: mdiCallMerge,
            label: t('Merge a duplicate into this'),
            onPress: () => setStep('merge'),
          },
        mayEdit && { icon: mdiTrashCanOutline, tone: 'red', label: t('Delete'), onPress: remove },
      ]}
      onClose={close}
    />
  );
}

import { mdiTrayArrowUp } from '@mdi/js';
import { t } from '@muster/domain/words';
import RouteRow from '../common/RouteRow';

export default function ImportStaffRow() {
  return (
    <RouteRow
      route="ImportStaff"
      icon={mdiTrayArrowUp}
      tone="green"
      title={t('Import staff')}
      subtitle={t('From an Excel or CSV file')}
    />
  );
}

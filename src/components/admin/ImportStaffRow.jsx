import { mdiTrayArrowUp } from '@mdi/js';
import RouteRow from '../common/RouteRow';

export default function ImportStaffRow() {
  return (
    <RouteRow
      route="ImportStaff"
      icon={mdiTrayArrowUp}
      tone="green"
      title="Import staff"
      subtitle="From an Excel or CSV file"
    />
  );
}

import { mdiFileDelimitedOutline, mdiFileExcelOutline, mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { exportStaff } from '../../services/admin/staff';
import ActionSheet from '../common/ActionSheet';
import ListRow from '../common/ListRow';

export default function ExportStaffRow() {
  const [isOpen, setIsOpen] = useState(false);
  const [save, isExporting] = useAction(exportStaff);
  const formats = [
    {
      icon: mdiFileExcelOutline,
      tone: 'green',
      label: 'Excel workbook',
      onPress: () => save('xlsx'),
    },
    { icon: mdiFileDelimitedOutline, tone: 'slate', label: 'CSV file', onPress: () => save('csv') },
  ];

  return (
    <>
      <ListRow
        icon={mdiTrayArrowDown}
        title="Export staff"
        subtitle={isExporting ? 'Preparing the file…' : 'To edit and import again'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title="Export staff" actions={formats} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

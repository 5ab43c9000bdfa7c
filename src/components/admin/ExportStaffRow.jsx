import { mdiFileDelimitedOutline, mdiFileExcelOutline, mdiTrayArrowDown } from '@mdi/js';
import { t } from '@muster/domain/words';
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
      label: t('Excel workbook'),
      onPress: () => save('xlsx'),
    },
    {
      icon: mdiFileDelimitedOutline,
      tone: 'slate',
      label: t('CSV file'),
      onPress: () => save('csv'),
    },
  ];

  return (
    <>
      <ListRow
        icon={mdiTrayArrowDown}
        title={t('Export staff')}
        subtitle={isExporting ? t('Preparing the file…') : t('To edit and import again')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={t('Export staff')} actions={formats} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

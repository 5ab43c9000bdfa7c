import { startOfMonth } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import ExportButtons from './ExportButtons';
import MonthStepper from './MonthStepper';
import Sheet from './Sheet';

/** For an export `action` that takes a month, at first that of `date`. */
export default function MonthExportSheet({ action, input, date, onClose }) {
  const [month, setMonth] = useState(startOfMonth(date));
  return (
    <Sheet padded title={t('Export a month')} onClose={onClose}>
      <MonthStepper month={month} onChange={setMonth} />
      <ExportButtons action={action} input={{ ...input, month }} />
    </Sheet>
  );
}

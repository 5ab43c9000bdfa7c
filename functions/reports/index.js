import { toRow } from '@muster/domain/storedTimes';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { onDocumentWritten } from '../platform/triggers.js';
import { announceReport, cheer, markRead } from './delivery.js';
import { draft } from './draft.js';
import { exportMonth } from './exportMonth.js';
import { returnUnreadReports } from './handover.js';
import { listMissing, remindMissing } from './missing.js';
import { remindOfReport, saveTemplate } from './templates.js';

const document = 'companies/{companyId}/reports/{reportId}';

export const reports = areaCallable({
  draft,
  markRead,
  cheer,
  listMissing,
  remindMissing,
  saveTemplate,
  exportMonth,
});

export const onReportWritten = onDocumentWritten({ document }, async ({ params, data }) => {
  const isNewRevision =
    data.after.exists && data.after.get('revision') !== data.before.get('revision');
  if (isNewRevision)
    await announceReport(params.companyId, toRow(data.after), data.before.get('readerIds'));
});

declareArea({ jobs: { remindOfReport }, handover: { pass: returnUnreadReports } });

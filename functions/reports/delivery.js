import { Refusal } from '@muster/domain/refusal';
import { formatPeriod } from '@muster/domain/reports/periods';
import { markReportReadSchema } from '@muster/domain/reports/schemas';
import { fetchMember } from '../directory/members.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { withdrawNotices } from '../notifications/settle.js';
import { action, denied } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';

export async function announceReport(companyId, report, earlierRecipientId) {
  const path = `/reports/${report.id}`;
  if (earlierRecipientId && earlierRecipientId !== report.recipientId)
    await withdrawNotices(companyRef(companyId), path, [earlierRecipientId]);

  const author = await fetchMember(companyRef(companyId), report.authorId);
  await notifyNow({
    companyId,
    key: `report-${report.id}-${report.revision}`,
    memberIds: [report.recipientId],
    kind: 'reports',
    title: `${author.name} ${report.revision > 1 ? 'updated' : 'sent'} a ${report.type} report`,
    body: formatPeriod(report),
    path,
  });
}

export const markRead = action({ schema: markReportReadSchema }, ({ input, caller, company }) =>
  inTransaction(async (transaction) => {
    const ref = company.collection('reports').doc(input.reportId);
    const report = await fetchRow(ref, transaction);
    if (report?.recipientId !== caller.id) throw denied('This report was not sent to you.');
    if (report.revision !== input.revision)
      throw new Refusal('This report has been updated since.');
    if (report.readAt === null) transaction.update(ref, { readAt: serverTime() });
  }),
);

import { Refusal } from '@muster/domain/refusal';
import { periodWords } from '@muster/domain/reports/periods';
import { markReportReadSchema } from '@muster/domain/reports/schemas';
import { msg, t } from '@muster/domain/words';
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
  const values = { name: author.name, type: report.type };
  await notifyNow({
    companyId,
    key: `report-${report.id}-${report.revision}`,
    memberIds: [report.recipientId],
    kind: 'reports',
    title:
      report.revision > 1
        ? msg(
            '{type, select, daily {{name} updated a daily report} weekly {{name} updated a weekly report} other {{name} updated a monthly report}}',
            values,
          )
        : msg(
            '{type, select, daily {{name} sent a daily report} weekly {{name} sent a weekly report} other {{name} sent a monthly report}}',
            values,
          ),
    body: periodWords(report),
    path,
  });
}

export const markRead = action({ schema: markReportReadSchema }, ({ input, caller, company }) =>
  inTransaction(async (transaction) => {
    const ref = company.collection('reports').doc(input.reportId);
    const report = await fetchRow(ref, transaction);
    if (report?.recipientId !== caller.id) throw denied(t('This report was not sent to you.'));
    if (report.revision !== input.revision)
      throw new Refusal(t('This report has been updated since.'));
    if (report.readAt === null) transaction.update(ref, { readAt: serverTime() });
  }),
);

import { Refusal } from '@muster/domain/refusal';
import { periodWords } from '@muster/domain/reports/periods';
import { cheerReportSchema, markReportReadSchema } from '@muster/domain/reports/schemas';
import { msg, t } from '@muster/domain/words';
import { FieldValue } from 'firebase-admin/firestore';
import { fetchMember } from '../directory/members.js';
import { notifyNow } from '../notifications/notifyNow.js';
import { withdrawNotices } from '../notifications/settle.js';
import { action, denied } from '../platform/callable.js';
import { companyRef, fetchRow, inTransaction, serverTime } from '../platform/database.js';

export async function announceReport(companyId, report, earlierIds = []) {
  const path = `/reports/${report.id}`;
  const formerIds = earlierIds.filter((id) => !report.readerIds.includes(id));
  await withdrawNotices(companyRef(companyId), path, formerIds);

  const author = await fetchMember(companyRef(companyId), report.authorId);
  const values = { name: author.name, type: report.type };
  await notifyNow({
    companyId,
    key: `report-${report.id}-${report.revision}`,
    memberIds: report.readerIds.filter((id) => id !== report.authorId),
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

/** Gives or takes back a reader's thumbs-up. The author is told once. */
export const cheer = action(
  { schema: cheerReportSchema },
  async ({ input: { reportId, isOn }, caller, company }) => {
    const ref = company.collection('reports').doc(reportId);
    const report = await fetchRow(ref);
    if (!report?.readerIds.includes(caller.id)) throw denied(t('This report was not sent to you.'));
    await ref.update({ cheeredIds: FieldValue[isOn ? 'arrayUnion' : 'arrayRemove'](caller.id) });
    if (!isOn) return;
    await notifyNow({
      companyId: company.id,
      key: `report-cheer-${reportId}-${caller.id}`,
      memberIds: [report.authorId],
      kind: 'reports',
      title: msg('{name} gave your report a thumbs-up', { name: caller.name }),
      body: periodWords(report),
      path: `/reports/${reportId}`,
    });
  },
);

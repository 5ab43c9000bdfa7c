import { groupBy } from '@muster/domain/groupBy';
import { periodWords } from '@muster/domain/reports/periods';
import { msg } from '@muster/domain/words';
import { notifyNow } from '../notifications/notifyNow.js';
import { fetchRows } from '../platform/database.js';

/** Only its author says who reads a report. So each is told of their latest that the leaver never read. */
export async function returnUnreadReports(company, member) {
  const unread = company
    .collection('reports')
    .where('recipientId', '==', member.id)
    .where('readAt', '==', null)
    .orderBy('createdAt', 'desc')
    .select('authorId', 'type', 'periodStart');

  for (const [authorId, [latest]] of groupBy(
    await fetchRows(unread),
    (report) => report.authorId,
  )) {
    await notifyNow({
      companyId: company.id,
      key: `report-returned-${member.id}-${authorId}`,
      memberIds: [authorId],
      kind: 'reports',
      title: msg('Your report needs another recipient'),
      body: msg('{period}. {name} can no longer read it.', {
        period: periodWords(latest),
        name: member.name,
      }),
      path: `/reports/${latest.id}`,
    });
  }
}

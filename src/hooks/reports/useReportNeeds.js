import { nameOf } from '@muster/domain/directory/names';
import { callsForReport, reportIdOf } from '@muster/domain/reports/periods';
import { t } from '@muster/domain/words';
import { reportsQuery } from '../../redux/reports/queries';
import { needFor } from '../../utils/needs';
import { useMyDay } from '../attendance/useMyDay';
import { useMe, useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useRecord } from '../useRecord';

function useOwedReport() {
  const me = useMe();
  const { account, isLoaded } = useMyDay();
  const period = { type: 'daily', periodStart: account.date };
  const report = useRecord(
    'reports',
    isLoaded && me.managerId && callsForReport('daily', account) && reportIdOf(me.id, period),
  );
  return (
    report.isLoaded &&
    !report.row && {
      app: 'reports',
      count: 1,
      isOwed: true,
      title: t('Today’s report'),
      subtitle: t('It starts as a draft from your day'),
      route: ['WriteReport', period],
    }
  );
}

export function useReportNeeds() {
  const membersById = useMembersById();
  const live = useLive(reportsQuery, { side: 'recipientId', isUnread: true });
  const unread = needFor(
    { ...live, rows: live.rows.filter(({ readAt }) => !readAt) },
    {
      app: 'reports',
      titleOf: (count) =>
        t('{count, plural, one {# unread report} other {# unread reports}}', { count }),
      describe: ({ authorId }) => nameOf(membersById.get(authorId)),
      one: ['Report', 'reportId'],
      many: ['Reports', { show: 'received' }],
    },
  );
  return { needs: [unread, useOwedReport()], status: live.status };
}

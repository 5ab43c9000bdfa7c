import { formatTime } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { fallsOn } from '@muster/domain/repeat';
import { callsForReport, periodStartOf, reportIdOf } from '@muster/domain/reports/periods';
import { t } from '@muster/domain/words';
import { reportsQuery } from '../../redux/reports/queries';
import { needFor } from '../../utils/needs';
import { useMyDay } from '../attendance/useMyDay';
import { useMe, useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useRecord } from '../useRecord';
import { useTemplates } from './useTemplates';

/** A daily report is owed once work has begun. Any other is owed only on its template's deadline. */
function useOwedReport(type) {
  const me = useMe();
  const { account, isLoaded } = useMyDay();
  const template = useTemplates().mineFor(type);
  const period = { type, periodStart: periodStartOf(type, account.date) };
  const isDueToday = template?.dueTime && fallsOn(account.date, template.repeat, account.workplace);
  const isAsked =
    (isDueToday || (type === 'daily' && me.managerId)) && callsForReport(type, account);
  const report = useRecord('reports', isLoaded && isAsked && reportIdOf(me.id, period));
  return (
    report.isLoaded &&
    !report.row && {
      app: 'reports',
      count: 1,
      isOwed: true,
      title: template?.name ?? t('Today’s report'),
      subtitle: isDueToday
        ? t('Due today by {time}', { time: formatTime(template.dueTime) })
        : t('It starts as a draft from your day'),
      route: ['WriteReport', period],
    }
  );
}

export function useReportNeeds() {
  const membersById = useMembersById();
  const live = useLive(reportsQuery, { side: 'unread' });
  const unread = needFor(
    { ...live, rows: live.rows.filter(({ readAt }) => !readAt) },
    {
      app: 'reports',
      titleOf: (count) =>
        t('{count, plural, one {# unread report} other {# unread reports}}', { count }),
      describe: ({ authorId }) => nameOf(membersById.get(authorId)),
      one: ['Report', 'reportId'],
      many: ['ReportFeed'],
      listRoute: ['Reports', { show: 'received' }],
    },
  );
  return {
    needs: [unread, useOwedReport('daily'), useOwedReport('weekly'), useOwedReport('monthly')],
    status: live.status,
  };
}

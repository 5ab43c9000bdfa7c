import { t } from '@muster/domain/words';
import { APP_LOOK } from '../../components/reports/appLooks';
import ReportRow from '../../components/reports/ReportRow';
import { useReportNeeds } from '../../hooks/reports/useReportNeeds';
import { reportsQuery } from '../../redux/reports/queries';
import MissingReportsScreen from './MissingReportsScreen';
import ReportScreen from './ReportScreen';
import ReportsScreen from './ReportsScreen';
import WriteReportScreen from './WriteReportScreen';

export default {
  order: 30,
  screens: {
    MissingReports: MissingReportsScreen,
    Report: ReportScreen,
    Reports: ReportsScreen,
    WriteReport: WriteReportScreen,
  },
  tiles: { id: 'reports', name: t('Reports'), ...APP_LOOK, route: ['Reports'], order: 10 },
  useNeeds: useReportNeeds,
  todayList: {
    title: t('Reports to read'),
    collection: 'reports',
    query: reportsQuery,
    params: { side: 'recipientId', isUnread: true },
  },
  records: {
    reports: {
      label: t('Reports'),
      render: (report) => <ReportRow report={report} />,
      useSources: () => ({
        asked: [{ side: 'authorId' }, { side: 'recipientId' }],
        kept: [
          { query: reportsQuery, side: 'recipientId', isUnread: true, isAlwaysLive: true },
          { query: reportsQuery, side: 'recipientId' },
          { query: reportsQuery, side: 'authorId' },
        ],
      }),
    },
  },
  unsent: {
    reports({ merge, fields }, id) {
      const [type, periodStart] = id.split('_').slice(-2);
      return {
        ...APP_LOOK,
        title: merge ? t('Changed report') : t('New report'),
        texts: [fields.text],
        form: ['WriteReport', { type, periodStart }],
      };
    },
  },
  noticeKinds: { reports: { ...APP_LOOK, title: t('Reports') } },
};

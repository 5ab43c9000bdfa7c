import { t } from '@muster/domain/words';
import { APP_LOOK } from '../../components/reports/appLooks';
import ReportRow from '../../components/reports/ReportRow';
import { useReportNeeds } from '../../hooks/reports/useReportNeeds';
import { reportsQuery } from '../../redux/reports/queries';
import MissingReportsScreen from './MissingReportsScreen';
import ReportFeedScreen from './ReportFeedScreen';
import ReportScreen from './ReportScreen';
import ReportsScreen from './ReportsScreen';
import ReportTemplateScreen from './ReportTemplateScreen';
import ReportTemplatesScreen from './ReportTemplatesScreen';
import ReportTotalsScreen from './ReportTotalsScreen';
import WriteReportScreen from './WriteReportScreen';

export default {
  order: 30,
  screens: {
    MissingReports: MissingReportsScreen,
    Report: ReportScreen,
    Reports: ReportsScreen,
    ReportFeed: ReportFeedScreen,
    ReportTemplate: ReportTemplateScreen,
    ReportTemplates: ReportTemplatesScreen,
    ReportTotals: ReportTotalsScreen,
    WriteReport: WriteReportScreen,
  },
  tiles: { id: 'reports', name: t('Reports'), ...APP_LOOK, route: ['Reports'], order: 10 },
  useNeeds: useReportNeeds,
  shiftEndOffers: {
    app: 'reports',
    ...APP_LOOK,
    title: t('Today’s report'),
    subtitle: t('It starts as a draft from your day'),
    route: ['WriteReport'],
  },
  todayList: {
    title: t('Reports to read'),
    collection: 'reports',
    query: reportsQuery,
    params: { side: 'unread' },
  },
  records: {
    reports: {
      label: t('Reports'),
      render: (report) => <ReportRow report={report} />,
      useSources: () => ({
        asked: [{ side: 'authorId' }, { side: 'recipientId' }, { sideMap: 'readers' }],
        kept: [
          { query: reportsQuery, side: 'unread', isAlwaysLive: true },
          { query: reportsQuery, side: 'received' },
          { query: reportsQuery, side: 'mine' },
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

import { mdiAccountClockOutline, mdiPlus, mdiSigma, mdiViewDayOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Card from '../../components/common/Card';
import BlankSlate from '../../components/common/BlankSlate';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import ReportRow from '../../components/reports/ReportRow';
import { APP_LOOK } from '../../components/reports/appLooks';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { reportsQuery } from '../../redux/reports/queries';
import { optionsOf } from '../../utils/options';

const SIDES = {
  mine: { label: t('Mine'), hint: t('Tell your manager how the day, week or month went.') },
  received: { label: t('Received'), hint: t('Reports that are sent to you show here.') },
};

const renderReport = (report) => <ReportRow report={report} />;

export default function ReportsScreen({ show }) {
  const router = useRouter();
  const hasTeam = useSubordinates().length > 0;
  const { hasReportTemplates } = useCompany();
  const [side, setSide] = useState(show === 'received' ? show : 'mine');
  const live = useLive(reportsQuery, { side });
  const write = {
    icon: mdiPlus,
    label: t('Write a report'),
    onPress: () => router.open('WriteReport'),
  };

  const hasAny = live.rows.length > 0;
  const links = [
    hasAny && {
      route: 'ReportFeed',
      icon: mdiViewDayOutline,
      tone: 'blue',
      title: t('Read all on one page'),
    },
    hasTeam && {
      route: 'MissingReports',
      icon: mdiAccountClockOutline,
      tone: 'amber',
      title: t('Who has not reported'),
    },
    hasAny &&
      hasReportTemplates && {
        route: 'ReportTotals',
        icon: mdiSigma,
        tone: 'green',
        title: t('Totals'),
      },
  ].filter(Boolean);
  const header = (
    <Stack>
      <Segmented options={optionsOf(SIDES)} value={side} onChange={setSide} />
      {side === 'received' && links.length > 0 && (
        <Card>
          {links.map(({ route, ...row }) => (
            <ListRow key={route} {...row} onPress={() => router.open(route)} />
          ))}
        </Card>
      )}
    </Stack>
  );
  return (
    <Screen title={t('Reports')} mainAction={write}>
      <LiveList
        inCard
        live={live}
        header={header}
        renderRow={renderReport}
        empty={
          <BlankSlate
            {...APP_LOOK}
            title={t('No reports yet')}
            message={SIDES[side].hint}
            action={side === 'mine' && { ...write, label: t('Write your first') }}
          />
        }
      />
    </Screen>
  );
}

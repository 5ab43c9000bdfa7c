import { mdiAccountClockOutline, mdiPlus } from '@mdi/js';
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
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { reportsQuery } from '../../redux/reports/queries';
import { optionsOf } from '../../utils/options';

const SIDES = {
  authorId: { label: t('Mine'), hint: t('Tell your manager how the day, week or month went.') },
  recipientId: { label: t('Received'), hint: t('Reports that are sent to you show here.') },
};

const renderReport = (report) => <ReportRow report={report} />;

export default function ReportsScreen({ show }) {
  const router = useRouter();
  const hasTeam = useSubordinates().length > 0;
  const [side, setSide] = useState(show === 'received' ? 'recipientId' : 'authorId');
  const live = useLive(reportsQuery, { side });
  const write = {
    icon: mdiPlus,
    label: t('Write a report'),
    onPress: () => router.open('WriteReport'),
  };

  const header = (
    <Stack>
      <Segmented options={optionsOf(SIDES)} value={side} onChange={setSide} />
      {hasTeam && side === 'recipientId' && (
        <Card>
          <ListRow
            icon={mdiAccountClockOutline}
            tone="amber"
            title={t('Who has not reported')}
            onPress={() => router.open('MissingReports')}
          />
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
            action={side === 'authorId' && { ...write, label: t('Write your first') }}
          />
        }
      />
    </Screen>
  );
}

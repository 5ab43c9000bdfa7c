import { mdiCheckAll } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import PersonRow from '../../components/common/PersonRow';
import RemindButton from '../../components/common/RemindButton';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import PeriodPicker from '../../components/reports/PeriodPicker';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { missingReportsQuery } from '../../redux/reports/queries';
import { remindMissing } from '../../services/reports/reports';

const renderPerson = ({ id }) => <PersonRow memberId={id} />;

export default function MissingReportsScreen() {
  const today = useToday();
  const [period, setPeriod] = useState({ type: 'daily', periodStart: today });
  const live = useLive(missingReportsQuery, period);

  const header = (
    <Stack>
      <PeriodPicker period={period} onChange={setPeriod} />
      <RemindButton count={live.rows.length} onRemind={() => remindMissing(period)} />
    </Stack>
  );
  return (
    <Screen title={t('Who has not reported')} subtitle={t('Among your direct reports')}>
      <LiveList
        inCard
        live={live}
        header={header}
        renderRow={renderPerson}
        empty={
          <BlankSlate
            icon={mdiCheckAll}
            title={t('No report is missing')}
            message={t('Everyone who has worked in this period has reported.')}
          />
        }
      />
    </Screen>
  );
}

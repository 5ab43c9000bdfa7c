import { periodStartOf, reportIdOf } from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SkeletonRows from '../../components/common/SkeletonRows';
import PeriodPicker from '../../components/reports/PeriodPicker';
import ReadReportNotice from '../../components/reports/ReadReportNotice';
import ReportForm from '../../components/reports/ReportForm';
import { useMe } from '../../hooks/directory/usePeople';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecord';

function startingPeriod(params, today) {
  const { type, periodStart } = periodSchema.validate(params).error
    ? { type: 'daily', periodStart: today }
    : params;
  return { type, periodStart: periodStartOf(type, periodStart) };
}

export default function WriteReportScreen(params) {
  const today = useToday();
  const [period, setPeriod] = useState(() => startingPeriod(params, today));
  const reportId = reportIdOf(useMe().id, period);
  const live = useRecord('reports', reportId);

  function renderEditor() {
    if (!live.row && live.status === 'loading') return <SkeletonRows />;
    if (live.row?.readAt) return <ReadReportNotice reportId={reportId} />;
    return <ReportForm key={reportId} reportId={reportId} period={period} live={live} />;
  }

  return (
    <Screen title={t('Write a report')}>
      <Page>
        <PeriodPicker period={period} onChange={setPeriod} />
        {renderEditor()}
      </Page>
    </Screen>
  );
}

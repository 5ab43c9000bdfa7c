import { periodStartOf, reportIdOf } from '@muster/domain/reports/periods';
import { periodSchema } from '@muster/domain/reports/schemas';
import { formOf } from '@muster/domain/reports/templates';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SkeletonRows from '../../components/common/SkeletonRows';
import PeriodPicker from '../../components/reports/PeriodPicker';
import ReadReportNotice from '../../components/reports/ReadReportNotice';
import ReportForm from '../../components/reports/ReportForm';
import { useMe } from '../../hooks/directory/usePeople';
import { useTemplates } from '../../hooks/reports/useTemplates';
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
  const { mineFor, awaited } = useTemplates();
  const template = mineFor(period.type);
  const definition = live.row ? live.row.form : ((template && formOf(template)) ?? null);

  function renderEditor() {
    if (!live.row && [live.status, awaited?.status].includes('loading')) return <SkeletonRows />;
    if (live.row?.readAt) return <ReadReportNotice reportId={reportId} />;
    return (
      <ReportForm
        key={`${reportId} ${definition?.id} ${definition?.version}`}
        definition={definition}
        reportId={reportId}
        period={period}
        live={live}
      />
    );
  }

  return (
    <Screen title={t('Write a report')} subtitle={definition?.name}>
      <Page>
        <PeriodPicker period={period} onChange={setPeriod} />
        {renderEditor()}
      </Page>
    </Screen>
  );
}

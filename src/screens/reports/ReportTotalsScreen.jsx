import { mdiDownloadOutline, mdiSigma } from '@mdi/js';
import { answerText } from '@muster/domain/forms/kinds';
import { groupBy } from '@muster/domain/groupBy';
import { indexById, sumOf } from '@muster/domain/lists';
import { soundAnswersOf } from '@muster/domain/reports/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import FigureGrid from '../../components/common/FigureGrid';
import MonthExportSheet from '../../components/common/MonthExportSheet';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import PersonRow from '../../components/common/PersonRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import PeriodPicker from '../../components/reports/PeriodPicker';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { periodReportsQuery } from '../../redux/reports/queries';

const figuresOf = ({ form }) =>
  form?.questions.filter(({ kind }) => ['number', 'amount'].includes(kind)) ?? [];

/** One template's totals. The chosen one lists what it is made of. */
function Totals({ reports }) {
  const router = useRouter();
  const [{ form }] = reports;
  const questions = indexById(reports.flatMap(figuresOf));
  const [wantedId, setWantedId] = useState(null);
  const chosen = questions.get(wantedId) ?? questions.values().next().value;
  const textOf = (question, value) => answerText(question, { [question.id]: value }, form);
  const figures = [...questions.values()].map((question) => ({
    key: question.id,
    label: question.label,
    value: textOf(
      question,
      Number(sumOf(reports, ({ answers }) => answers[question.id] ?? 0).toFixed(6)),
    ),
  }));

  return (
    <Section title={form.name}>
      <Card>
        <FigureGrid
          figures={figures}
          columns={Math.min(figures.length, 2)}
          chosenKey={chosen.id}
          onPress={setWantedId}
        />
        {[...reports]
          .sort((a, b) => b.answers[chosen.id] - a.answers[chosen.id])
          .map(({ id, authorId, answers }) => (
            <PersonRow
              key={id}
              memberId={authorId}
              trailing={<Text variant="label">{textOf(chosen, answers[chosen.id])}</Text>}
              onPress={() => router.open('Report', { reportId: id })}
            />
          ))}
      </Card>
    </Section>
  );
}

export default function ReportTotalsScreen() {
  const today = useToday();
  const [period, setPeriod] = useState({ type: 'daily', periodStart: today });
  const [isExporting, setIsExporting] = useState(false);
  const live = useLive(periodReportsQuery, { periodStart: period.periodStart });
  const reports = live.rows
    .filter((report) => report.type === period.type && figuresOf(report).length > 0)
    .map((report) => ({ ...report, answers: soundAnswersOf(report) }));
  const groups = [...groupBy(reports, ({ form }) => `${form.id} ${form.currency}`)];
  const empty = live.isLoaded ? (
    <BlankSlate
      icon={mdiSigma}
      tone="blue"
      title={t('No numbers for this period')}
      message={t('The numbers that a template asks for are added up here.')}
    />
  ) : (
    <NotLoaded live={live} />
  );

  return (
    <Screen
      title={t('Totals')}
      actions={[
        {
          icon: mdiDownloadOutline,
          label: t('Export a month'),
          onPress: () => setIsExporting(true),
        },
      ]}
    >
      <Page>
        <PeriodPicker period={period} onChange={setPeriod} />
        {groups.length > 0 ? groups.map(([key, own]) => <Totals key={key} reports={own} />) : empty}
      </Page>
      {isExporting && (
        <MonthExportSheet
          action="reports.exportMonth"
          date={period.periodStart}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

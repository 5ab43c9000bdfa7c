import { mdiDownloadOutline, mdiPencilOutline } from '@mdi/js';
import { addDays, startOfWeek } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Button from '../../components/common/Button';
import DatesStepper from '../../components/common/DatesStepper';
import MonthExportSheet from '../../components/common/MonthExportSheet';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Attachments from '../../components/media/Attachments';
import SeriesWeek from '../../components/tasks/SeriesWeek';
import { describeSeries, seriesStatus } from '../../components/tasks/taskLook';
import { useAudience } from '../../hooks/directory/useAudience';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { savedSeries } from '../../services/tasks/series';

function SeriesCard({ live }) {
  const series = live.row;
  const save = useSaveRecord(live);
  const audience = useAudience(series.audience);
  const [toggle] = useAction(() =>
    save(savedSeries, { seriesId: series.id, content: { isOn: !series.isOn } }),
  );
  return (
    <RecordCard
      record={series}
      title={series.title}
      subtitle={describeSeries(series)}
      status={seriesStatus(series)}
      facts={{
        [t('Description')]: series.description,
        [t('Assignees')]: audience.name,
        [t('Checklist')]: series.checklist.map(({ label }) => label).join(' · '),
      }}
    >
      <Attachments urls={series.mediaUrls} />
      <Button
        variant="outlined"
        tone={series.isOn ? 'red' : 'brand'}
        label={series.isOn ? t('Stop repeating') : t('Resume')}
        onPress={toggle}
      />
    </RecordCard>
  );
}

export default function TaskSeriesScreen({ seriesId }) {
  const router = useRouter();
  const today = useToday();
  const live = useRecord('taskSeries', seriesId);
  const [date, setDate] = useState(today);
  const [isExporting, setIsExporting] = useState(false);
  const startDate = startOfWeek(date);
  const endDate = addDays(startDate, 6);
  const [stored] = live.storedRows;

  const actions = () => [
    stored && {
      icon: mdiDownloadOutline,
      label: t('Export a month'),
      onPress: () => setIsExporting(true),
    },
    {
      icon: mdiPencilOutline,
      label: t('Edit'),
      onPress: () => router.open('EditTaskSeries', { seriesId }),
    },
  ];
  return (
    <RecordScreen title={t('Repeating task')} live={live} actions={actions}>
      {() => (
        <>
          <SeriesCard live={live} />
          <DatesStepper
            startDate={startDate}
            endDate={endDate}
            isLatest={endDate >= today}
            onChange={setDate}
          />
          {Boolean(stored) && <SeriesWeek series={stored} startDate={startDate} />}
          {isExporting && (
            <MonthExportSheet
              action="tasks.exportMonth"
              input={{ seriesId }}
              date={date}
              onClose={() => setIsExporting(false)}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}

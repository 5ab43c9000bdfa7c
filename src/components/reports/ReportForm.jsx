import { pick } from '@muster/domain/edits';
import { LIMITS } from '@muster/domain/limits';
import { reportFormSchema } from '@muster/domain/reports/schemas';
import { t } from '@muster/domain/words';
import { useEffect } from 'react';
import { useColleagues, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { fetchReportDraft, reportSubmission } from '../../services/reports/reports';
import { logWarning } from '../../utils/log';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import TextField from '../common/form/TextField';
import PhotosField from '../media/PhotosField';
import VoiceClipsField from '../media/VoiceClipsField';

export const reportDraftKey = (reportId) => `report/${reportId}`;

/** `live` is the period's report, which may not exist yet. */
export default function ReportForm({ reportId, period, live }) {
  const report = live.row;
  const router = useRouter();
  const me = useMe();
  const colleagues = useColleagues();
  const save = useSaveRecord(live);

  const defaults = { recipientId: me.managerId, text: '', imageUrls: [], voiceUrls: [] };
  const form = useSchemaForm({
    schema: reportFormSchema,
    defaults,
    stored: report && pick(report, Object.keys(defaults)),
    draftKey: reportDraftKey(reportId),
    async onSubmit(content) {
      await save(reportSubmission, { content, period });
      router.back();
    },
  });

  const { getValues, reset, clearErrors } = form;
  const isNew = !report;
  useEffect(() => {
    // Whatever the author has typed meanwhile stays. A reset saves no draft, so the next look is fresh.
    function offer({ text }) {
      if (text === '' || getValues('text') !== '') return;
      reset({ ...getValues(), text }, { keepErrors: true, keepIsSubmitted: true });
      clearErrors('text');
    }
    if (isNew) fetchReportDraft(period).then(offer, logWarning);
  }, [isNew, period, getValues, reset, clearErrors]);

  return (
    <Form form={form} submitLabel={isNew ? t('Submit report') : t('Update report')}>
      <TextField
        form={form}
        name="text"
        label={t('Report')}
        placeholder={t('What got done, and what is in the way')}
        multiline
      />
      <PhotosField form={form} name="imageUrls" label={t('Photos')} most={LIMITS.recordPhotos} />
      <VoiceClipsField
        form={form}
        name="voiceUrls"
        label={t('Voice clips')}
        most={LIMITS.reportClips}
      />
      <PeopleField form={form} name="recipientId" label={t('Send to')} people={colleagues} />
    </Form>
  );
}

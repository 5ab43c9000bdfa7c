import { LIMITS } from '@muster/domain/limits';
import { reportFormSchema } from '@muster/domain/reports/schemas';
import { useEffect } from 'react';
import { useColleagues, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendOver } from '../../hooks/useSendOver';
import { revisionOf } from '../../services/outbox/revisions';
import { fetchReportDraft, reportSubmission } from '../../services/reports/reports';
import { logWarning } from '../../utils/log';
import PeopleField from '../common/form/PeopleField';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import PhotosField from '../media/PhotosField';
import VoiceClipsField from '../media/VoiceClipsField';

/** `live` is the period's report, which may not exist yet. */
export default function ReportForm({ reportId, period, live }) {
  const report = live.row;
  const router = useRouter();
  const me = useMe();
  const colleagues = useColleagues();
  const send = useSendOver(report);
  const revision = revisionOf(live);

  const form = useSchemaForm({
    schema: reportFormSchema,
    defaults: {
      recipientId: report?.recipientId ?? me.managerId,
      text: report?.text ?? '',
      imageUrls: report?.imageUrls ?? [],
      voiceUrls: report?.voiceUrls ?? [],
    },
    draftKey: `report/${reportId}`,
    async onSubmit(values) {
      await send(reportSubmission, { content: values, period, revision });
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
    <>
      <TextField
        form={form}
        name="text"
        label="Report"
        placeholder="What got done, and what is in the way"
        multiline
      />
      <PhotosField form={form} name="imageUrls" label="Photos" most={LIMITS.recordPhotos} />
      <VoiceClipsField form={form} name="voiceUrls" label="Voice clips" most={LIMITS.reportClips} />
      <PeopleField form={form} name="recipientId" label="Send to" people={colleagues} />
      <SubmitButton form={form} label={revision ? 'Update report' : 'Submit report'} />
    </>
  );
}

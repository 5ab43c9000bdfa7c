import { pick } from '@muster/domain/edits';
import { mediaIn } from '@muster/domain/forms/kinds';
import { LIMITS } from '@muster/domain/limits';
import { reportSchemaOf } from '@muster/domain/reports/schemas';
import { readBy } from '@muster/domain/reports/templates';
import { formatList } from '@muster/domain/text';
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
import AnswerFields, { typedAnswers } from '../forms/AnswerFields';
import PhotosField from '../media/PhotosField';
import VoiceClipsField from '../media/VoiceClipsField';

export const reportDraftKey = (reportId) => `report/${reportId}`;

function valuesOf(report, definition) {
  const { recipientId, readerIds, answers } = report;
  const isChosen = (id) => id !== recipientId && !definition?.readerIds.includes(id);
  return {
    ...pick(report, ['recipientId', 'text', 'imageUrls', 'voiceUrls']),
    copiedIds: readerIds.filter(isChosen),
    ...(definition && {
      currency: definition.currency,
      answers: typedAnswers(definition.questions, answers),
    }),
  };
}

function contentOf({ copiedIds, currency, answers = {}, ...values }, form) {
  const mediaUrls = mediaIn(form?.questions ?? [], answers);
  return { ...values, form, answers, mediaUrls, ...readBy({ ...values, copiedIds, form }) };
}

/** `live` is the period's report, which may not exist yet. `definition` is its template's form, or null. */
export default function ReportForm({ reportId, period, definition, live }) {
  const report = live.row;
  const router = useRouter();
  const me = useMe();
  const colleagues = useColleagues();
  const save = useSaveRecord(live);
  const always = colleagues.filter(({ id }) => definition?.readerIds.includes(id));

  const blank = {
    recipientId: me.managerId,
    readerIds: [],
    text: '',
    imageUrls: [],
    voiceUrls: [],
  };
  const form = useSchemaForm({
    schema: reportSchemaOf(definition),
    defaults: valuesOf(blank, definition),
    stored: report && valuesOf(report, definition),
    draftKey: reportDraftKey(reportId),
    async onSubmit(values) {
      await save(reportSubmission, { content: contentOf(values, definition), period });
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
      {Boolean(definition) && (
        <AnswerFields
          form={form}
          name="answers"
          fields={definition.questions}
          currency={definition.currency}
        />
      )}
      <TextField
        form={form}
        name="text"
        label={definition ? t('Anything else') : t('Report')}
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
      <PeopleField
        form={form}
        name="copiedIds"
        label={t('Copies')}
        noneLabel={t('Nobody')}
        hint={
          always.length > 0 &&
          t('It also goes to {names}.', { names: formatList(always.map(({ name }) => name)) })
        }
        people={colleagues}
      />
    </Form>
  );
}

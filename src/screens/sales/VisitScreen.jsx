import { mdiTrashCanOutline } from '@mdi/js';
import { formatDistance } from '@muster/domain/attendance/geo';
import { LIMITS } from '@muster/domain/limits';
import { visitSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import ConfirmRow from '../../components/common/ConfirmRow';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import SignatureField from '../../components/forms/SignatureField';
import PhotosField from '../../components/media/PhotosField';
import { ACTIVITY_LOOKS } from '../../components/sales/activityLook';
import { useVisit } from '../../hooks/sales/useVisit';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const { icon, tone } = ACTIVITY_LOOKS.visit;

function describePosition(arrival) {
  if (arrival)
    return t('Found you to within {distance}', { distance: formatDistance(arrival.accuracyM) });
  return arrival === null ? t('No position was recorded') : t('Your position is not known yet');
}

function OpenVisit({ visit, leave, forget }) {
  const router = useRouter();
  const { formatMoment } = useDates();
  async function end() {
    router.back();
    await forget();
  }
  const form = useSchemaForm({
    schema: visitSchema,
    defaults: { text: '', mediaUrls: [], signature: '' },
    draftKey: `visit/${visit.at}`,
    onSubmit: (content) => leave(content).then(end),
  });
  function discard() {
    form.discardDraft();
    return end();
  }

  return (
    <Page>
      <Card>
        <ListRow
          icon={icon}
          tone={tone}
          title={t('Arrived: {moment}', { moment: formatMoment(visit.at) })}
          subtitle={describePosition(visit.arrival)}
          subtitleLines={2}
        />
      </Card>
      <Form form={{ ...form, isRestored: false }} submitLabel={t('Leave and save')}>
        <TextField
          form={form}
          name="text"
          label={t('Note')}
          hint={t(
            'Those who see {name} will see this visit, with where you arrived and left. Your route stays your own.',
            { name: visit.name },
          )}
          multiline
        />
        <PhotosField form={form} name="mediaUrls" label={t('Photos')} most={LIMITS.recordPhotos} />
        <SignatureField form={form} name="signature" label={t('Signature')} />
      </Form>
      <Card>
        <ConfirmRow
          icon={mdiTrashCanOutline}
          title={t('Discard the visit')}
          question={t('Discard this visit?')}
          message={t('Nothing of it is saved.')}
          onConfirm={discard}
        />
      </Card>
    </Page>
  );
}

export default function VisitScreen() {
  const underWay = useVisit();
  return (
    <Screen title={t('Visit')} subtitle={underWay.visit?.name}>
      {underWay.visit ? (
        <OpenVisit {...underWay} />
      ) : (
        <BlankSlate
          icon={icon}
          tone={tone}
          title={t('No visit is open')}
          message={t('Open a customer or a lead, and press Arrive.')}
        />
      )}
    </Screen>
  );
}

import { EMPTY_NOTE } from '@muster/domain/briefing/notes';
import { noteSchema } from '@muster/domain/briefing/schemas';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import LastPunch from '../../components/briefing/LastPunch';
import Notes from '../../components/briefing/Notes';
import ShiftWork from '../../components/briefing/ShiftWork';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import { LayoutContext } from '../../components/common/layout';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import PhotosField from '../../components/media/PhotosField';
import VoiceClipsField from '../../components/media/VoiceClipsField';
import { useMyDay } from '../../hooks/attendance/useMyDay';
import { useBriefing, useNotes } from '../../hooks/briefing/useBriefing';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useDeclared } from '../../hooks/useDeclared';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSend } from '../../hooks/useSend';
import { useIsAppHidden } from '../../hooks/useTiles';
import { newNote } from '../../services/briefing/notes';
import { tellDone } from '../../utils/feedback';

function NoteForm() {
  const send = useSend();
  const { id: workplaceId, officeName } = useWorkplace();
  const form = useSchemaForm({
    schema: noteSchema,
    defaults: EMPTY_NOTE,
    draftKey: 'handover-note',
    async onSubmit(content) {
      await send(newNote, { workplaceId, content });
      form.discardDraft();
      tellDone(t('Your note is left for the next shift.'));
    },
  });

  return (
    <LayoutContext value="narrow">
      <Form form={form} submitLabel={t('Leave the note')}>
        <TextField
          form={form}
          name="text"
          label={t('For the next shift')}
          hint={t('Everyone at {officeName} can read it.', { officeName })}
          multiline
        />
        <VoiceClipsField
          form={form}
          name="voiceUrls"
          label={t('Voice clips')}
          most={LIMITS.reportClips}
        />
        <PhotosField form={form} name="imageUrls" label={t('Photos')} most={LIMITS.recordPhotos} />
      </Form>
    </LayoutContext>
  );
}

export default function ShiftEndScreen() {
  const router = useRouter();
  const day = useMyDay();
  const { work } = useBriefing(day);
  const notes = useNotes({ isShown: true });
  const isHidden = useIsAppHidden();
  const offers = useDeclared('shiftEndOffers').filter(({ app }) => !isHidden(app));

  return (
    <Screen title={t('Handover notes')}>
      <Page>
        <Columns
          second={
            <Notes title={t('Recent notes')} notes={notes.rows}>
              {notes.hasMore && (
                <Button variant="text" label={t('Show more')} onPress={notes.loadMore} />
              )}
            </Notes>
          }
        >
          <LastPunch facts={day.facts} />
          <ShiftWork title={t('Unfinished')} parts={work} />
          {offers.map(({ app, route, ...row }) => (
            <Card key={app}>
              <ListRow {...row} onPress={() => router.open(...route)} />
            </Card>
          ))}
          <NoteForm />
        </Columns>
      </Page>
    </Screen>
  );
}

import { mdiCheckAll, mdiNoteEditOutline } from '@mdi/js';
import { isPlanned } from '@muster/domain/attendance/schedule';
import { slotWords } from '@muster/domain/rota/slots';
import { say, t } from '@muster/domain/words';
import LastPunch from '../../components/briefing/LastPunch';
import Notes from '../../components/briefing/Notes';
import ShiftWork from '../../components/briefing/ShiftWork';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useMyDay } from '../../hooks/attendance/useMyDay';
import { useBriefing } from '../../hooks/briefing/useBriefing';
import { useRouter } from '../../hooks/useRouter';

export default function BriefingScreen() {
  const router = useRouter();
  const day = useMyDay();
  const { duty } = day.account;
  const { notes, work } = useBriefing(day);

  const toDo = (
    <>
      {work.map((part) => (
        <ShiftWork key={part.collection} title={part.title} parts={[part]} />
      ))}
      {notes.length + work.length === 0 && (
        <Card>
          <ListRow icon={mdiCheckAll} title={t('Nothing new for this shift')} />
        </Card>
      )}
      <Button
        variant="outlined"
        icon={mdiNoteEditOutline}
        label={t('Handover notes')}
        onPress={() => router.open('ShiftEnd')}
      />
    </>
  );
  return (
    <Screen title={t('Your shift')} subtitle={duty && isPlanned(duty) && say(slotWords(duty))}>
      <Page>
        {notes.length + day.account.punches.length === 0 ? (
          toDo
        ) : (
          <Columns second={toDo}>
            <LastPunch facts={day.facts} />
            <Notes title={t('From the last shift')} notes={notes} />
          </Columns>
        )}
      </Page>
    </Screen>
  );
}

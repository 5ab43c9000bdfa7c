import {
  mdiAccountSearchOutline,
  mdiContentCopy,
  mdiDeleteOutline,
  mdiDotsVertical,
  mdiRepeat,
  mdiTuneVariant,
  mdiUndo,
} from '@mdi/js';
import { sumOf } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { hasRole } from '@muster/domain/roles';
import { editOfCells, editOfCopy, editOfDiscard } from '@muster/domain/rota/drafts';
import { changesSettled } from '@muster/domain/rota/rows';
import { t } from '@muster/domain/words';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/directory/usePeople';
import { useRotaEdits } from '../../hooks/rota/useRotaEdits';
import { useRotaView } from '../../hooks/rota/useRotaView';
import { useIsRoomy } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';
import { space } from '../../theme';
import { tellDone, tellFailure } from '../../utils/feedback';
import ActionSheet from '../common/ActionSheet';
import BlankSlate from '../common/BlankSlate';
import Button from '../common/Button';
import FooterBar from '../common/FooterBar';
import NotLoaded from '../common/NotLoaded';
import Screen from '../common/Screen';
import SendFailure from '../common/SendFailure';
import Stack from '../common/Stack';
import PublishSheet from './PublishSheet';
import RepeatSheet from './RepeatSheet';
import RotaDay from './RotaDay';
import RotaGrid from './RotaGrid';
import RotaTools from './RotaTools';

/** Copying, repeating and publishing cover the rows that the search leaves. */
export default function RotaPlanner(firstView) {
  const router = useRouter();
  const isRoomy = useIsRoomy();
  const isAdmin = hasRole(useMe(), 'admin');
  const { lines, shown, awaited, unsent, ...viewing } = useRotaView(firstView);
  const { place, week } = viewing;
  const { edit, undo, remember, mayUndo } = useRotaEdits();
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);

  function fill(chosen, dates, change) {
    if (edit(chosen, (row) => editOfCells(dates, change, week, row))) return;
    if (chosen.some(({ row }) => changesSettled(dates[0], [], row)))
      tellFailure(new Refusal(t('A shift or a day that is over stays as it was.')));
  }

  function copyWeek() {
    if (!edit(lines, (row) => editOfCopy(week, 7, row)))
      tellDone(t('There was nothing to fill in'));
  }

  const count = sumOf(lines, ({ changeCount }) => changeCount);
  const copy = { icon: mdiContentCopy, label: t('Copy last week'), onPress: copyWeek };
  const publish = (
    <Button
      variant={count > 0 ? 'filled' : 'outlined'}
      label={
        count > 0
          ? t('Publish {count, plural, one {# change} other {# changes}}', { count })
          : t('Publish')
      }
      disabled={Boolean(awaited)}
      onPress={() => setSheet('publish')}
    />
  );
  const menu = [
    !isRoomy && copy,
    { icon: mdiRepeat, label: t('Repeat a rotation'), onPress: () => setSheet('repeat') },
    isAdmin && {
      icon: mdiTuneVariant,
      label: t('Named shifts'),
      onPress: () => router.open('ShiftTypes'),
    },
    {
      icon: mdiDeleteOutline,
      tone: 'red',
      label: t('Discard this week’s draft'),
      onPress: () => edit(lines, (row) => editOfDiscard(week, row)),
    },
  ];
  const header = place.mayEdit && {
    actions: [
      mayUndo && { icon: mdiUndo, label: t('Undo'), repeatable: true, onPress: undo },
      { icon: mdiDotsVertical, label: t('More'), onPress: () => setSheet('menu') },
    ],
    tools: isRoomy && (
      <>
        <Button variant="outlined" disabled={Boolean(awaited)} {...copy} />
        {publish}
      </>
    ),
  };

  const tools = (
    <>
      <RotaTools {...viewing} warningCount={sumOf(lines, ({ warningCount }) => warningCount)} />
      <SendFailure outbox={unsent.find(({ status }) => status === 'failed')} />
    </>
  );
  const body = {
    place,
    week,
    lines: shown,
    empty: awaited ? (
      <NotLoaded live={awaited} />
    ) : (
      <BlankSlate icon={mdiAccountSearchOutline} title={t('Nobody here')} />
    ),
    onChange: fill,
    onOpenPerson: useCallback(({ id }) => router.open('WeeklyPattern', { memberId: id }), [router]),
  };

  return (
    <Screen title={t('Rota')} {...header}>
      {isRoomy ? (
        <Stack grow style={styles.page}>
          {tools}
          <RotaGrid {...body} onUndo={undo} />
        </Stack>
      ) : (
        <RotaDay {...body} tools={tools} />
      )}
      {!isRoomy && place.mayEdit && <FooterBar>{publish}</FooterBar>}
      {sheet === 'menu' && <ActionSheet title={t('Rota')} actions={menu} onClose={onClose} />}
      {sheet === 'repeat' && <RepeatSheet {...{ week, lines, onClose }} onRepeated={remember} />}
      {sheet === 'publish' && <PublishSheet {...{ week, lines, unsent, onClose }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg },
});

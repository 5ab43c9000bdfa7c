import { mdiFormatListChecks, mdiPlus, mdiRepeat } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Card from '../../components/common/Card';
import Chips from '../../components/common/Chips';
import BlankSlate from '../../components/common/BlankSlate';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import RecordPill from '../../components/common/RecordPill';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import { describeSeries, seriesStatus } from '../../components/tasks/taskLook';
import TaskRow from '../../components/tasks/TaskRow';
import { APP_LOOK } from '../../components/tasks/appLooks';
import { useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useMyTasks } from '../../hooks/tasks/useMyTasks';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { seriesQuery, tasksQuery } from '../../redux/tasks/queries';
import { optionsOf } from '../../utils/options';

const SIDES = {
  assigned: { label: t('Assigned to me'), hint: t('Tasks from your managers show here.') },
  created: { label: t('Created by me'), hint: t('Tasks that you give your team show here.') },
};

const STAGES = [
  { value: false, label: t('To do') },
  { value: true, label: t('Finished') },
];

export default function TasksScreen() {
  const router = useRouter();
  const now = useNow();
  const me = useMe();
  const mayAssign = useSubordinates().length > 0 || hasRole(me, 'manager');
  const [side, setSide] = useState('assigned');
  const [isFinished, setIsFinished] = useState(false);
  const live = useLive(tasksQuery, { side, isFinished });
  const mine = useMyTasks();
  const series = useLive(seriesQuery, side === 'created' ? {} : null).rows.filter(
    ({ isOn }) => isOn !== isFinished,
  );
  const others = live.rows.filter(({ id }) => !mine.doneByMe.some((task) => task.id === id));
  const assigned = isFinished ? [...mine.doneByMe, ...others] : mine.rows;
  const create = mayAssign && {
    icon: mdiPlus,
    label: t('New task'),
    onPress: () => router.open('NewTask'),
  };

  const header = (
    <Stack gap="xs">
      <Segmented options={optionsOf(SIDES)} value={side} onChange={setSide} />
      <Chips label={t('Show')} options={STAGES} value={isFinished} onChange={setIsFinished} />
      {series.length > 0 && (
        <Card>
          {series.map((one) => (
            <ListRow
              key={one.id}
              icon={mdiRepeat}
              tone="indigo"
              title={one.title}
              subtitle={describeSeries(one)}
              subtitleLines={2}
              trailing={<RecordPill record={one} status={seriesStatus(one)} />}
              onPress={() => router.open('TaskSeries', { seriesId: one.id })}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
  const empty = (
    <BlankSlate
      {...APP_LOOK}
      title={isFinished ? t('Nothing finished yet') : t('Nothing to do')}
      message={SIDES[side].hint}
      action={side === 'created' && create && { ...create, label: t('Assign a task') }}
    />
  );
  return (
    <Screen
      title={t('Tasks')}
      mainAction={create}
      actions={[
        { icon: mdiFormatListChecks, label: t('My to-dos'), onPress: () => router.open('Todos') },
      ]}
    >
      <LiveList
        inCard
        live={live}
        rows={side === 'assigned' ? assigned : live.rows}
        header={header}
        empty={empty}
        renderRow={(task) => <TaskRow task={task} now={now} />}
      />
    </Screen>
  );
}

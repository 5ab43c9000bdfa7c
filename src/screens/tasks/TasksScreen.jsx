import { mdiPlus } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Chips from '../../components/common/Chips';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import TaskRow from '../../components/tasks/TaskRow';
import { APP_LOOK } from '../../components/tasks/appLooks';
import { useMe } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { tasksQuery } from '../../redux/tasks/queries';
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
  const create = mayAssign && {
    icon: mdiPlus,
    label: t('New task'),
    onPress: () => router.open('NewTask'),
  };

  const header = (
    <Stack gap="xs">
      <Segmented options={optionsOf(SIDES)} value={side} onChange={setSide} />
      <Chips label={t('Show')} options={STAGES} value={isFinished} onChange={setIsFinished} />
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
    <Screen title={t('Tasks')} mainAction={create}>
      <LiveList
        inCard
        live={live}
        header={header}
        empty={empty}
        renderRow={(task) => <TaskRow task={task} now={now} />}
      />
    </Screen>
  );
}

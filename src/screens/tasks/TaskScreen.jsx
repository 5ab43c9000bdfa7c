import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { PRIORITIES } from '@muster/domain/tasks/task';
import { formatList } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import Comments from '../../components/comments/Comments';
import Columns from '../../components/common/Columns';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Timeline from '../../components/common/Timeline';
import { taskStatus } from '../../components/tasks/taskLook';
import TaskMoves from '../../components/tasks/TaskMoves';
import { useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';

const PHRASES = {
  created: (name) => t('Assigned by {name}', { name }),
  edited: (name) => t('Edited by {name}', { name }),
  passed: (name) => t('Passed to {name}', { name }),
  open: (name) => t('Reopened by {name}', { name }),
  in_progress: (name) => t('Started by {name}', { name }),
  done: (name) => t('Finished by {name}', { name }),
  cancelled: (name) => t('Cancelled by {name}', { name }),
};

export default function TaskScreen({ taskId }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const now = useNow();
  const me = useMe();
  const membersById = useMembersById();
  const live = useRecord('tasks', taskId);
  const nameFor = (id) => nameOf(membersById.get(id));

  const actions = ({ creatorId }) => [
    creatorId === me.id && {
      icon: mdiPencilOutline,
      label: t('Edit'),
      onPress: () => router.open('EditTask', { taskId }),
    },
  ];
  const factsOf = (task) => ({
    [t('Description')]: task.description,
    [t('Due')]: formatMoment(task.dueAt),
    [t('Priority')]: say(PRIORITIES[task.priority].label),
    [t('Assignees')]: formatList(task.assigneeIds.map(nameFor)),
  });
  return (
    <RecordScreen title={t('Task')} live={live} sharedFrom="tasks" actions={actions}>
      {(task) => (
        <Columns
          second={
            <>
              <Comments parentType="task" live={live} />
              <Timeline history={task.history} phrases={PHRASES} />
            </>
          }
        >
          <RecordCard
            record={task}
            title={task.title}
            subtitle={t('From {name}', { name: nameFor(task.creatorId) })}
            status={taskStatus(task, now)}
            facts={factsOf(task)}
          />
          <TaskMoves task={task} />
        </Columns>
      )}
    </RecordScreen>
  );
}

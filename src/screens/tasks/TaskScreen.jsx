import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { PRIORITIES } from '@muster/domain/tasks/task';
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
  created: 'Assigned by',
  edited: 'Edited by',
  passed: 'Passed to',
  open: 'Reopened by',
  in_progress: 'Started by',
  done: 'Finished by',
  cancelled: 'Cancelled by',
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
      label: 'Edit',
      onPress: () => router.open('EditTask', { taskId }),
    },
  ];
  const factsOf = (task) => ({
    Description: task.description,
    Due: formatMoment(task.dueAt),
    Priority: PRIORITIES[task.priority].label,
    Assignees: task.assigneeIds.map(nameFor).join(', '),
  });
  return (
    <RecordScreen title="Task" live={live} actions={actions}>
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
            subtitle={`From ${nameFor(task.creatorId)}`}
            status={taskStatus(task, now)}
            facts={factsOf(task)}
          />
          <TaskMoves task={task} />
        </Columns>
      )}
    </RecordScreen>
  );
}

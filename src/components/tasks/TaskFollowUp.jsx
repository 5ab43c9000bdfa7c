import { useRouter } from '../../hooks/useRouter';
import ProgressRow from '../common/ProgressRow';
import { APP_LOOK } from './appLooks';
import { describeProgress } from './taskLook';

export default function TaskFollowUp({ task }) {
  const router = useRouter();
  return (
    <ProgressRow
      {...APP_LOOK}
      title={task.title}
      words={describeProgress(task)}
      share={task.counts.done / task.assigneeIds.length}
      onPress={() => router.open('Task', { taskId: task.id })}
    />
  );
}

import { mdiFlagOutline } from '@mdi/js';
import { isForEach } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOK } from './appLooks';
import { describeProgress, taskStatus } from './taskLook';

const HIGH_PRIORITY = { icon: mdiFlagOutline, tone: 'red' };

export default function TaskRow({ task, now }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const isHigh = task.priority === 'high';
  const moment = formatMoment(task.dueAt);
  const due = isHigh
    ? t('Due: {moment}. High priority', { moment })
    : t('Due: {moment}', { moment });
  return (
    <ListRow
      {...(isHigh ? HIGH_PRIORITY : APP_LOOK)}
      title={task.title}
      subtitle={[due, isForEach(task) && describeProgress(task)].filter(Boolean).join('\n')}
      subtitleLines={3}
      trailing={<RecordPill record={task} status={taskStatus(task, now)} />}
      onPress={() => router.open('Task', { taskId: task.id })}
    />
  );
}

import { mdiFlagOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useDates } from '../../hooks/useDates';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOK } from './appLooks';
import { taskStatus } from './taskLook';

const HIGH_PRIORITY = { icon: mdiFlagOutline, tone: 'red' };

export default function TaskRow({ task, now }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const isHigh = task.priority === 'high';
  return (
    <ListRow
      {...(isHigh ? HIGH_PRIORITY : APP_LOOK)}
      title={task.title}
      subtitle={
        isHigh
          ? t('Due: {moment}. High priority', { moment: formatMoment(task.dueAt) })
          : t('Due: {moment}', { moment: formatMoment(task.dueAt) })
      }
      subtitleLines={2}
      trailing={<RecordPill record={task} status={taskStatus(task, now)} />}
      onPress={() => router.open('Task', { taskId: task.id })}
    />
  );
}

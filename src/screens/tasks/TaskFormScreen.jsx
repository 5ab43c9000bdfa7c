import { t } from '@muster/domain/words';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import RecordScreen from '../../components/common/RecordScreen';
import TaskForm from '../../components/tasks/TaskForm';
import { useMessage } from '../../hooks/chat/useMessage';

export default function TaskFormScreen({ taskId, seriesId, conversationId, messageId }) {
  const id = taskId ?? seriesId;
  const title = id ? t('Edit task') : t('New task');
  const source = useMessage(conversationId, messageId);
  if (messageId && !source.row) return <RecordScreen title={title} live={source} />;

  return (
    <RecordFormScreen
      title={title}
      collection={seriesId ? 'taskSeries' : 'tasks'}
      id={id}
      Form={TaskForm}
      message={source.row}
    />
  );
}

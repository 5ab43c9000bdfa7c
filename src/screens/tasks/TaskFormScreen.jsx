import RecordFormScreen from '../../components/common/RecordFormScreen';
import TaskForm from '../../components/tasks/TaskForm';

export default function TaskFormScreen({ taskId }) {
  return (
    <RecordFormScreen
      title={taskId ? 'Edit task' : 'New task'}
      collection="tasks"
      id={taskId}
      Form={TaskForm}
    />
  );
}

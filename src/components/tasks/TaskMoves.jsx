import { mdiCheck, mdiPlayOutline, mdiRestore } from '@mdi/js';
import { nextStatuses } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useSend } from '../../hooks/useSend';
import { taskStatusChange } from '../../services/tasks/tasks';
import Button from '../common/Button';
import Stack from '../common/Stack';

const BUTTONS = {
  in_progress: { label: t('Start'), icon: mdiPlayOutline, variant: 'outlined' },
  done: { label: t('Mark as done'), icon: mdiCheck },
  open: { label: t('Reopen'), icon: mdiRestore, variant: 'outlined' },
  cancelled: { label: t('Cancel task'), variant: 'text', tone: 'red' },
};

export default function TaskMoves({ task }) {
  const send = useSend();
  const me = useMe();
  const [moveTo] = useAction((status) => send(taskStatusChange, { taskId: task.id, status }));
  if (task.outbox?.status === 'failed') return null;

  return (
    <Stack gap="sm">
      {nextStatuses(task, me.id).map((status) => (
        <Button key={status} {...BUTTONS[status]} onPress={() => moveTo(status)} />
      ))}
    </Stack>
  );
}

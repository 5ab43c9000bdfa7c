import { mdiCheck, mdiPlayOutline, mdiRestore } from '@mdi/js';
import { refuseUnanswered } from '@muster/domain/tasks/checklist';
import { movesPart, nextStatuses } from '@muster/domain/tasks/task';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useSend } from '../../hooks/useSend';
import { partStatusChange, taskStatusChange } from '../../services/tasks/tasks';
import Button from '../common/Button';
import Stack from '../common/Stack';

const BUTTONS = {
  in_progress: { label: t('Start'), icon: mdiPlayOutline, variant: 'outlined' },
  done: { label: t('Mark as done'), icon: mdiCheck },
  open: { label: t('Reopen'), icon: mdiRestore, variant: 'outlined' },
  cancelled: { label: t('Cancel task'), variant: 'text', tone: 'red' },
};

/** `part` is the user's own, if they have one. */
export default function TaskMoves({ task, part }) {
  const send = useSend();
  const me = useMe();
  const [moveTo] = useAction(async (status) => {
    if (status === 'done') refuseUnanswered(task, part, me.id);
    await send(movesPart(status, task) ? partStatusChange : taskStatusChange, {
      taskId: task.id,
      status,
    });
  });
  if (task.outbox?.status === 'failed') return null;

  // Filling in a checklist is start enough.
  const statuses = nextStatuses(task, me.id, part).filter(
    (status) => status !== 'in_progress' || task.checklist.length === 0,
  );
  return (
    <Stack gap="sm">
      {statuses.map((status) => (
        <Button
          key={status}
          {...BUTTONS[status]}
          {...(status === 'done' && movesPart(status, task) && { label: t('Finish my part') })}
          onPress={() => moveTo(status)}
        />
      ))}
    </Stack>
  );
}

import { addDays, clockAt, dateAt, instantOf } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { taskFormSchema } from '@muster/domain/tasks/schemas';
import { PRIORITIES } from '@muster/domain/tasks/task';
import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLeaveWarning } from '../../hooks/tasks/useLeaveWarning';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { deviceRegion } from '../../services/device/region';
import { savedTask } from '../../services/tasks/tasks';
import { optionsOf } from '../../utils/options';
import Banner from '../common/Banner';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import TextField from '../common/form/TextField';

// A due time is typed and shown by the device's clock.
function valuesOf({ title = '', description = '', assigneeIds = [], priority = 'normal', dueAt }) {
  const { timeZone } = deviceRegion();
  return {
    title,
    description,
    assigneeIds,
    priority,
    dueDate: dateAt(dueAt, timeZone),
    dueTime: clockAt(dueAt, timeZone),
  };
}

function dueTimeOf({ dueDate, dueTime }, task) {
  const shown = task && valuesOf(task);
  if (shown?.dueDate === dueDate && shown.dueTime === dueTime) return task.dueAt;

  const dueAt = instantOf(dueDate, dueTime, deviceRegion().timeZone);
  if (dueAt > Date.now()) return dueAt;
  throw new Refusal(t('That time has already passed.'), { field: 'dueDate' });
}

const wordsFrom = ({ body }) => ({ title: excerpt(body, LIMITS.nameLength), description: body });

/** A new task can start from a chat's `message`. */
export default function TaskForm({ id: taskId, live, message }) {
  const task = live.row;
  const router = useRouter();
  const save = useSaveRecord(live);
  const subordinates = useSubordinates();
  const { workEnd, timeZone } = useCompany();
  const tomorrow = addDays(useToday(), 1);

  const form = useSchemaForm({
    schema: taskFormSchema,
    defaults: valuesOf({
      ...(message && wordsFrom(message)),
      dueAt: instantOf(tomorrow, workEnd, timeZone),
    }),
    stored: task && valuesOf(task),
    draftKey: task ? `task/${taskId}` : `new-task${message ? `/${message.id}` : ''}`,
    async onSubmit({ dueDate, dueTime, ...rest }) {
      const content = { ...rest, dueAt: dueTimeOf({ dueDate, dueTime }, task) };
      await save(savedTask, { taskId, content });
      if (task) router.back();
      else router.replace('Task', { taskId });
    },
  });
  const leaveWarning = useLeaveWarning(form);
  const [usual, warned] = task
    ? [t('Save task'), t('Save anyway')]
    : [t('Assign task'), t('Assign anyway')];

  return (
    <Form form={form} submitLabel={leaveWarning ? warned : usual}>
      <TextField form={form} name="title" label={t('Title')} autoFocus={!task} />
      <TextField form={form} name="description" label={t('Description')} multiline />
      <PeopleField
        form={form}
        name="assigneeIds"
        label={t('Assignees')}
        hint={t('Anyone who reports to you, directly or through others.')}
        people={subordinates}
        emptyMessage={t('Nobody reports to you yet. An admin sets managers.')}
      />
      <FieldPair>
        <DateField form={form} name="dueDate" label={t('Due date')} />
        <DateField form={form} name="dueTime" label={t('Due time')} mode="time" />
      </FieldPair>
      <ChoiceField
        form={form}
        name="priority"
        label={t('Priority')}
        options={optionsOf(PRIORITIES)}
      />
      <Banner tone="amber" message={leaveWarning} />
    </Form>
  );
}

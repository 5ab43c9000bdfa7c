import { addDays, clockAt, dateAt, instantOf } from '@muster/domain/calendar';
import { Refusal } from '@muster/domain/refusal';
import { taskFormSchema } from '@muster/domain/tasks/schemas';
import { PRIORITIES } from '@muster/domain/tasks/task';
import { useCompany } from '../../hooks/directory/usePeople';
import { useSubordinates } from '../../hooks/directory/useSubordinates';
import { useLeaveWarning } from '../../hooks/tasks/useLeaveWarning';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSendOver } from '../../hooks/useSendOver';
import { deviceRegion } from '../../services/device/region';
import { savedTask } from '../../services/tasks/tasks';
import { optionsOf } from '../../utils/options';
import Banner from '../common/Banner';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import PeopleField from '../common/form/PeopleField';
import SubmitButton from '../common/form/SubmitButton';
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
  const dueAt = instantOf(dueDate, dueTime, deviceRegion().timeZone);
  if (dueAt > Date.now() || dueAt === task?.dueAt) return dueAt;
  throw new Refusal('That time has already passed.', { field: 'dueDate' });
}

export default function TaskForm({ id: taskId, record: task, revision }) {
  const router = useRouter();
  const send = useSendOver(task);
  const subordinates = useSubordinates();
  const { workEnd, timeZone } = useCompany();
  const tomorrow = addDays(useToday(), 1);

  const form = useSchemaForm({
    schema: taskFormSchema,
    defaults: valuesOf(task ?? { dueAt: instantOf(tomorrow, workEnd, timeZone) }),
    draftKey: task ? `task/${taskId}` : 'new-task',
    async onSubmit({ dueDate, dueTime, ...rest }) {
      const details = {
        ...rest,
        revision: revision + 1,
        dueAt: dueTimeOf({ dueDate, dueTime }, task),
      };
      await send(savedTask, { taskId, details, status: task?.status });
      if (task) router.back();
      else router.replace('Task', { taskId });
    },
  });
  const leaveWarning = useLeaveWarning(form);
  const verb = task ? 'Save' : 'Assign';

  return (
    <>
      <TextField form={form} name="title" label="Title" autoFocus={!task} />
      <TextField form={form} name="description" label="Description" multiline />
      <PeopleField
        form={form}
        name="assigneeIds"
        label="Assignees"
        hint="Anyone who reports to you, directly or through others."
        people={subordinates}
        emptyMessage="Nobody reports to you yet. An admin sets managers."
      />
      <FieldPair>
        <DateField form={form} name="dueDate" label="Due date" />
        <DateField form={form} name="dueTime" label="Due time" mode="time" />
      </FieldPair>
      <ChoiceField form={form} name="priority" label="Priority" options={optionsOf(PRIORITIES)} />
      <Banner tone="amber" message={leaveWarning} />
      <SubmitButton form={form} label={`${verb} ${leaveWarning ? 'anyway' : 'task'}`} />
    </>
  );
}

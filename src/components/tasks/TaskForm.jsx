import { addDays, clockAt, dateAt, instantOf } from '@muster/domain/calendar';
import { pick } from '@muster/domain/edits';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { REPEATS } from '@muster/domain/repeat';
import { POINT_KINDS } from '@muster/domain/tasks/checklist';
import { taskFormSchema } from '@muster/domain/tasks/schemas';
import { PRIORITIES } from '@muster/domain/tasks/task';
import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../hooks/directory/usePeople';
import { useLeaveWarning } from '../../hooks/tasks/useLeaveWarning';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { deviceRegion } from '../../services/device/region';
import { savedSeries } from '../../services/tasks/series';
import { savedTask } from '../../services/tasks/tasks';
import { optionsOf } from '../../utils/options';
import Banner from '../common/Banner';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import Form from '../common/form/Form';
import RepeatDayField from '../common/form/RepeatDayField';
import TextField from '../common/form/TextField';
import TickField from '../common/form/TickField';
import FormEditor from '../forms/FormEditor';
import PhotosField from '../media/PhotosField';
import AssigneeFields from './AssigneeFields';

const BLANK = {
  title: '',
  description: '',
  priority: 'normal',
  mode: 'each',
  checklist: [],
  mediaUrls: [],
  assigneeIds: [],
  audience: [],
};
const USUAL_REPEAT = { every: 'day', weekdays: [1], day: 1 };

// One task's due time is typed and shown by the device's clock, and a series' by each workplace's.
function valuesOf(record) {
  const { timeZone } = deviceRegion();
  const { dueAt, startDate, dueTime, repeat } = record;
  return {
    ...BLANK,
    ...pick(record, Object.keys(BLANK)),
    repeats: Boolean(startDate),
    repeat: { ...USUAL_REPEAT, ...repeat },
    dueDate: startDate ?? dateAt(dueAt, timeZone),
    dueTime: startDate ? dueTime : clockAt(dueAt, timeZone),
    repeatTime: dueTime ?? '',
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

/** For a task or a series, which a new one becomes if it repeats. It can start from a chat's `message`. */
export default function TaskForm({ id, live, message }) {
  const task = live.row;
  const router = useRouter();
  const save = useSaveRecord(live);
  const { workEnd, timeZone } = useCompany();
  const today = useToday();

  function saveAs({ repeats, dueDate, dueTime, repeatTime, ...rest }) {
    const content = repeats
      ? { ...rest, startDate: task?.startDate ?? today, dueTime: repeatTime }
      : { ...rest, dueAt: dueTimeOf({ dueDate, dueTime }, task) };
    const [describe, ...route] = repeats
      ? [savedSeries, 'TaskSeries', { seriesId: id }]
      : [savedTask, 'Task', { taskId: id }];
    return save(describe, { ...route[1], content }).then(() =>
      task ? router.back() : router.replace(...route),
    );
  }

  const form = useSchemaForm({
    schema: taskFormSchema,
    defaults: valuesOf({
      ...(message && wordsFrom(message)),
      dueAt: instantOf(addDays(today, 1), workEnd, timeZone),
      dueTime: workEnd,
    }),
    stored: task && valuesOf(task),
    draftKey: task ? `task/${id}` : `new-task${message ? `/${message.id}` : ''}`,
    onSubmit: saveAs,
  });
  const repeats = useWatch({ control: form.control, name: 'repeats' });
  const leaveWarning = useLeaveWarning(form);
  const warning = !repeats && leaveWarning;
  const [usual, warned] = task
    ? [t('Save task'), t('Save anyway')]
    : [t('Assign task'), t('Assign anyway')];

  return (
    <Form form={form} submitLabel={warning ? warned : usual}>
      <TextField form={form} name="title" label={t('Title')} autoFocus={!task} />
      <TextField form={form} name="description" label={t('Description')} multiline />
      {!task && <TickField form={form} name="repeats" label={t('It repeats')} />}
      <AssigneeFields form={form} repeats={repeats} />
      {repeats ? (
        <>
          <ChoiceField
            form={form}
            name="repeat.every"
            label={t('How often')}
            hint={t('Only those who are at work that day get it.')}
            options={optionsOf(REPEATS)}
          />
          <RepeatDayField form={form} />
          <DateField form={form} name="repeatTime" label={t('Due time')} mode="time" />
        </>
      ) : (
        <FieldPair>
          <DateField form={form} name="dueDate" label={t('Due date')} />
          <DateField form={form} name="dueTime" label={t('Due time')} mode="time" />
        </FieldPair>
      )}
      <ChoiceField
        form={form}
        name="priority"
        label={t('Priority')}
        options={optionsOf(PRIORITIES)}
      />
      <FormEditor isChecklist form={form} name="checklist" kinds={POINT_KINDS} />
      <PhotosField
        withFiles
        form={form}
        name="mediaUrls"
        label={t('Attachments')}
        most={LIMITS.recordPhotos}
      />
      <Banner tone="amber" message={warning} />
    </Form>
  );
}

import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { formatRepeat } from '@muster/domain/repeat';
import { isAnswered } from '@muster/domain/tasks/checklist';
import { isForEach, PRIORITIES, statusFor, UNFINISHED } from '@muster/domain/tasks/task';
import { formatList } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import Comments from '../../components/comments/Comments';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Section from '../../components/common/Section';
import SendFailure from '../../components/common/SendFailure';
import Text from '../../components/common/Text';
import Timeline from '../../components/common/Timeline';
import Attachments from '../../components/media/Attachments';
import Checklist from '../../components/tasks/Checklist';
import Progress from '../../components/tasks/Progress';
import { taskStatus } from '../../components/tasks/taskLook';
import TaskMoves from '../../components/tasks/TaskMoves';
import { useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useParts } from '../../hooks/tasks/useParts';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';
import { useSend } from '../../hooks/useSend';
import { pointAnswer } from '../../services/tasks/tasks';

const PHRASES = {
  created: (name) => t('Assigned by {name}', { name }),
  edited: (name) => t('Edited by {name}', { name }),
  passed: (name) => t('Passed to {name}', { name }),
  open: (name) => t('Reopened by {name}', { name }),
  in_progress: (name) => t('Started by {name}', { name }),
  done: (name) => t('Finished by {name}', { name }),
  cancelled: (name) => t('Cancelled by {name}', { name }),
};

function MyChecklist({ task, part }) {
  const send = useSend();
  const { answers = {} } = part ?? {};
  const isOpen = UNFINISHED.includes(statusFor(task, part));
  const count = t('{part} of {whole}', {
    part: task.checklist.filter(({ id }) => isAnswered(answers[id])).length,
    whole: task.checklist.length,
  });
  return (
    <Section
      title={t('Your checklist')}
      trailing={
        <Text variant="label" color="brand">
          {count}
        </Text>
      }
    >
      <Checklist
        task={task}
        part={part}
        onAnswer={
          isOpen
            ? (point, answer) => send(pointAnswer, { taskId: task.id, point, answer, answers })
            : null
        }
      />
    </Section>
  );
}

function TaskBody({ live }) {
  const { formatMoment } = useDates();
  const router = useRouter();
  const now = useNow();
  const me = useMe();
  const membersById = useMembersById();
  const task = live.row;
  const { parts, part } = useParts(live);
  const [isCreator, isAssignee] = [task.creatorId === me.id, task.assigneeIds.includes(me.id)];
  const nameFor = (id) => nameOf(membersById.get(id));

  const facts = {
    [t('Description')]: task.description,
    [t('Due')]: [formatMoment(task.dueAt), task.repeat && formatRepeat(task.repeat)]
      .filter(Boolean)
      .join(' · '),
    [t('Priority')]: task.priority !== 'normal' && say(PRIORITIES[task.priority].label),
    [t('Assignees')]: !isForEach(task) && formatList(task.assigneeIds.map(nameFor)),
  };
  return (
    <Columns
      second={
        <>
          <Comments parentType="task" live={live} />
          <Timeline history={task.history} phrases={PHRASES} />
        </>
      }
    >
      <RecordCard
        record={task.outbox ? task : part}
        title={task.title}
        subtitle={t('From {name}', { name: nameFor(task.creatorId) })}
        status={taskStatus(isAssignee ? { ...task, status: statusFor(task, part) } : task, now)}
        facts={facts}
      >
        <Attachments urls={task.mediaUrls} />
      </RecordCard>
      <SendFailure outbox={part?.outbox} />
      {isAssignee && task.checklist.length > 0 && <MyChecklist task={task} part={part} />}
      {isAssignee && <TaskMoves task={task} part={part} />}
      <Progress
        task={task}
        parts={isCreator && (parts.isLoaded || Boolean(task.outbox)) && parts.rows}
      />
      {isCreator && Boolean(task.seriesId) && (
        <Button
          variant="outlined"
          label={t('See all its days')}
          onPress={() => router.open('TaskSeries', { seriesId: task.seriesId })}
        />
      )}
      {!isAssignee && <TaskMoves task={task} />}
    </Columns>
  );
}

export default function TaskScreen({ taskId }) {
  const router = useRouter();
  const me = useMe();
  const live = useRecord('tasks', taskId);
  const actions = ({ creatorId }) => [
    creatorId === me.id && {
      icon: mdiPencilOutline,
      label: t('Edit'),
      onPress: () => router.open('EditTask', { taskId }),
    },
  ];
  return (
    <RecordScreen title={t('Task')} live={live} sharedFrom="tasks" actions={actions}>
      {() => <TaskBody live={live} />}
    </RecordScreen>
  );
}

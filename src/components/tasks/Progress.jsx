import { nameOf } from '@muster/domain/directory/names';
import { hasProblem } from '@muster/domain/tasks/checklist';
import { isCalledOff, isForEach, statusFor, UNFINISHED } from '@muster/domain/tasks/task';
import { textOrder } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useNow } from '../../hooks/useNow';
import { useSend } from '../../hooks/useSend';
import { partStatusChange, remindOfTask } from '../../services/tasks/tasks';
import Button from '../common/Button';
import Card from '../common/Card';
import { Meter } from '../common/Meter';
import PersonRow from '../common/PersonRow';
import RemindButton from '../common/RemindButton';
import ScrollSheet from '../common/ScrollSheet';
import Section from '../common/Section';
import Stack from '../common/Stack';
import StatusPill from '../common/StatusPill';
import Text from '../common/Text';
import Checklist from './Checklist';
import { describeProgress, OUTCOMES, taskStatus } from './taskLook';

function PartSheet({ task, part, name, onClose }) {
  const send = useSend();
  const [sendBack] = useAction(() =>
    send(partStatusChange, { taskId: task.id, assigneeId: part.memberId, status: 'open' }).then(
      onClose,
    ),
  );
  return (
    <ScrollSheet title={name} onClose={onClose}>
      {task.checklist.length > 0 && <Checklist task={task} part={part} />}
      {part.status === 'done' && isForEach(task) && !isCalledOff(task) && (
        <Button variant="outlined" label={t('Send it back')} onPress={sendBack} />
      )}
    </ScrollSheet>
  );
}

/** Problems come first, and then those who are missing. */
function People({ task, parts }) {
  const { formatMoment } = useDates();
  const now = useNow();
  const membersById = useMembersById();
  const [openId, setOpenId] = useState(null);
  const compare = textOrder();
  const rank = ({ part }) => (hasProblem(part) ? 0 : 1 + (part?.status === 'done'));
  const people = task.assigneeIds
    .map((id) => ({
      id,
      name: nameOf(membersById.get(id)),
      part: parts.find(({ memberId }) => memberId === id),
    }))
    .filter(({ part }) => part || isForEach(task))
    .sort((a, b) => rank(a) - rank(b) || compare(a.name, b.name));
  const open = people.find(({ id }) => id === openId);
  if (people.length === 0) return <Checklist task={task} />;

  function renderPerson({ id, part }) {
    const { label, tone } = hasProblem(part)
      ? OUTCOMES.problem
      : taskStatus({ ...task, status: statusFor(task, part) }, now);
    const opens = part && (task.checklist.length > 0 || part.status === 'done');
    return (
      <PersonRow
        key={id}
        memberId={id}
        subtitle={part?.doneAt && formatMoment(part.doneAt)}
        trailing={<StatusPill label={label} tone={tone} />}
        onPress={opens ? () => setOpenId(id) : undefined}
      />
    );
  }
  return (
    <>
      <Card>{people.map(renderPerson)}</Card>
      {Boolean(open?.part) && <PartSheet task={task} {...open} onClose={() => setOpenId(null)} />}
    </>
  );
}

/** How many are done and, for the creator, who has the `parts`, who they are and what they answered. */
export default function Progress({ task, parts }) {
  const { counts, assigneeIds, status } = task;
  const isEach = isForEach(task);
  if (!isEach && !(parts && task.checklist.length > 0)) return null;
  const missing =
    isEach && parts && UNFINISHED.includes(status) && !task.outbox
      ? assigneeIds.length - counts.done
      : 0;

  return (
    <Section title={isEach ? t('Everyone') : t('Checklist')}>
      {isEach && (
        <Card padded>
          <Stack row>
            <Stack grow>
              <Meter label={t('Everyone')} share={counts.done / assigneeIds.length} />
            </Stack>
            <Text variant="small" color="muted">
              {describeProgress(task)}
            </Text>
          </Stack>
        </Card>
      )}
      <RemindButton count={missing} onRemind={() => remindOfTask(task.id)} />
      {Boolean(parts) && <People task={task} parts={parts} />}
    </Section>
  );
}

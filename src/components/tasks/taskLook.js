import { mdiAlertOutline, mdiCheck, mdiClockOutline, mdiClose, mdiDotsHorizontal } from '@mdi/js';
import { formatTime } from '@muster/domain/calendar';
import { formatRepeat } from '@muster/domain/repeat';
import { isOverdue, TASK_STATUSES } from '@muster/domain/tasks/task';
import { say, t } from '@muster/domain/words';

const TONES = { open: 'slate', in_progress: 'blue', done: 'green', cancelled: 'slate' };

/** How a person's day went, in a series' history. */
export const OUTCOMES = {
  done: { label: t('status|Done'), icon: mdiCheck, tone: 'green' },
  late: { label: t('Done late'), icon: mdiClockOutline, tone: 'amber' },
  problem: { label: t('Problem'), icon: mdiAlertOutline, tone: 'red' },
  missed: { label: t('Not done'), icon: mdiClose, tone: 'rose' },
  open: { label: t('To do'), icon: mdiDotsHorizontal, tone: 'slate' },
};

export function taskStatus(task, now) {
  if (task.hasLapsed && task.status === 'cancelled')
    return { label: t('task|Closed'), tone: 'slate' };
  if (isOverdue(task, now)) return { label: t('Overdue'), tone: 'red' };
  return { label: say(TASK_STATUSES[task.status]?.label), tone: TONES[task.status] };
}

export const describeProgress = ({ counts, assigneeIds }) =>
  t('{part} of {whole} done', { part: counts.done, whole: assigneeIds.length });

export const describeSeries = ({ repeat, dueTime }) =>
  t('{repeat}, by {time}', { repeat: formatRepeat(repeat), time: formatTime(dueTime) });

export const seriesStatus = ({ isOn }) => (isOn ? null : { label: t('Stopped'), tone: 'slate' });

import { mdiAlertCircleOutline } from '@mdi/js';
import ListRow from '../common/ListRow';
import StatusPill from '../common/StatusPill';

const KINDS = {
  department: { label: 'New department', tone: 'indigo' },
  added: { label: 'New', tone: 'green' },
  updated: { label: 'Changed', tone: 'blue' },
  reissued: {
    label: 'Reinvited',
    tone: 'amber',
    note: 'What was sent so far does not pass to the new contact. ',
  },
};

const ANSWERS = {
  null: { label: 'Choose', tone: 'red' },
  new: { label: 'New', tone: 'green' },
  skip: { label: 'Skipped', tone: 'slate' },
};
const SAME_PERSON = { label: 'Same person', tone: 'blue' };

export const titleOfRow = ({ row, name }) => [row && `Row ${row}`, name].filter(Boolean).join(': ');

export function ChangeRow({ name, kind, details }) {
  const { note = '', ...pill } = KINDS[kind];
  return (
    <ListRow
      title={name}
      subtitle={note + details}
      subtitleLines={0}
      trailing={<StatusPill {...pill} />}
    />
  );
}

export const ProblemRow = ({ message, ...place }) => (
  <ListRow
    icon={mdiAlertCircleOutline}
    tone="red"
    title={titleOfRow(place)}
    subtitle={message}
    subtitleLines={0}
  />
);

export const SkippedRow = ({ message, ...place }) => (
  <ListRow title={titleOfRow(place)} subtitle={message} subtitleLines={0} />
);

export const QuestionRow = ({ question, ...props }) => (
  <ListRow
    title={titleOfRow(question)}
    subtitle={question.message}
    subtitleLines={0}
    trailing={<StatusPill {...(ANSWERS[question.answer] ?? SAME_PERSON)} />}
    {...props}
  />
);

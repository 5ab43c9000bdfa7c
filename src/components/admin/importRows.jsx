import { mdiAlertCircleOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import ListRow from '../common/ListRow';
import StatusPill from '../common/StatusPill';

const KINDS = {
  department: { label: t('New department'), tone: 'indigo' },
  added: { label: t('New'), tone: 'green' },
  updated: { label: t('Changed'), tone: 'blue' },
  reissued: {
    label: t('Reinvited'),
    tone: 'amber',
    note: t('What was sent so far does not pass to the new contact.'),
  },
};

const ANSWERS = {
  null: { label: t('Choose'), tone: 'red' },
  new: { label: t('New'), tone: 'green' },
  skip: { label: t('Skipped'), tone: 'slate' },
};
const SAME_PERSON = { label: t('Same person'), tone: 'blue' };

export const titleOfRow = ({ row, name }) =>
  [row && t('Row {row}', { row }), name].filter(Boolean).join(': ');

export function ChangeRow({ name, kind, details }) {
  const { note = '', ...pill } = KINDS[kind];
  return (
    <ListRow
      title={name}
      subtitle={`${note} ${details}`.trim()}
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

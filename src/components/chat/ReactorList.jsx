import { useReactions } from '../../hooks/chat/useAnswers';
import List from '../common/List';
import PersonRow from '../common/PersonRow';
import Text from '../common/Text';

const renderReactor = ({ id, emoji }) => (
  <PersonRow memberId={id} trailing={<Text variant="title">{emoji}</Text>} />
);

export default function ReactorList({ message }) {
  const { groups } = useReactions(message);
  const rows = groups.flatMap(({ emoji, memberIds }) => memberIds.map((id) => ({ id, emoji })));
  return <List rows={rows} renderRow={renderReactor} />;
}

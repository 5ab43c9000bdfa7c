import List from '../common/List';
import PersonRow from '../common/PersonRow';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

const renderReactor = ({ id, emoji }) => (
  <PersonRow memberId={id} trailing={<Text variant="title">{emoji}</Text>} />
);

export default function ReactorsSheet({ groups, onClose }) {
  const rows = groups.flatMap(({ emoji, memberIds }) => memberIds.map((id) => ({ id, emoji })));
  return (
    <Sheet tall title="Who reacted" onClose={onClose}>
      <List rows={rows} renderRow={renderReactor} />
    </Sheet>
  );
}

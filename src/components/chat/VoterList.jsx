import { useVotes } from '../../hooks/chat/useAnswers';
import List from '../common/List';
import PersonRow from '../common/PersonRow';

const renderVoter = ({ memberId, text }) => <PersonRow memberId={memberId} subtitle={text} />;

export default function VoterList({ message }) {
  const rows = useVotes(message).options.flatMap(({ text, memberIds }, place) =>
    memberIds.map((memberId) => ({ id: `${place}/${memberId}`, memberId, text })),
  );
  return <List rows={rows} renderRow={renderVoter} />;
}

import { directConversationId } from '@muster/domain/chat/conversation';
import { plural } from '@muster/domain/text';
import PeopleList from '../../components/common/PeopleList';
import Screen from '../../components/common/Screen';
import { useActiveMembers, useCompany, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';

export default function DirectoryScreen() {
  const router = useRouter();
  const me = useMe();
  const company = useCompany();
  const members = useActiveMembers();

  function open(id) {
    if (id === me.id) router.openTab('Me');
    else router.open('Chat', { conversationId: directConversationId(me.id, id) });
  }

  return (
    <Screen
      title="Directory"
      subtitle={`${company.name}, ${plural(members.length, 'person', 'people')}`}
      background="card"
    >
      <PeopleList people={members} onPick={open} />
    </Screen>
  );
}

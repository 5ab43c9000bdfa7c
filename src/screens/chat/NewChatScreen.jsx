import {
  mdiAccountGroupOutline,
  mdiAccountMultiplePlusOutline,
  mdiKeyOutline,
  mdiNoteEditOutline,
} from '@mdi/js';
import { directConversationId } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import ListRow from '../../components/common/ListRow';
import PeopleList from '../../components/common/PeopleList';
import Screen from '../../components/common/Screen';
import { useColleagues, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';

const STARTS = [
  { route: 'NewGroup', icon: mdiAccountMultiplePlusOutline, title: t('New group') },
  { route: 'NewTeam', icon: mdiAccountGroupOutline, tone: 'indigo', title: t('New team') },
  { route: 'JoinTeam', icon: mdiKeyOutline, tone: 'amber', title: t('Join a team') },
];

export default function NewChatScreen() {
  const router = useRouter();
  const me = useMe();
  const colleagues = useColleagues();
  const chatWith = (id) =>
    router.switchTo('Chat', { conversationId: directConversationId(me.id, id) });

  return (
    <Screen title={t('New chat')} background="card">
      <PeopleList
        people={colleagues}
        header={
          <>
            {STARTS.map(({ route, ...row }) => (
              <ListRow key={route} onPress={() => router.open(route)} {...row} />
            ))}
            <ListRow
              icon={mdiNoteEditOutline}
              tone="violet"
              title={t('Notes to self')}
              onPress={() => chatWith(me.id)}
            />
          </>
        }
        emptyMessage={t('Colleagues show here once they have joined.')}
        onPick={chatWith}
      />
    </Screen>
  );
}

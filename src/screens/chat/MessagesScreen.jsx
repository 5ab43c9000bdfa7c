import { mdiBookmarkOutline, mdiMagnify, mdiPlus } from '@mdi/js';
import { isSettingUpFor } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import ConversationList from '../../components/chat/ConversationList';
import ConversationMenu from '../../components/chat/ConversationMenu';
import InboxFilters, { FILTERS } from '../../components/chat/InboxFilters';
import Screen from '../../components/common/Screen';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useIsWide } from '../../hooks/useIsWide';
import { useRouter } from '../../hooks/useRouter';

export default function MessagesScreen() {
  const router = useRouter();
  const isWide = useIsWide();
  const [filter, show] = useState('all');
  const [menuFor, setMenuFor] = useState(null);
  const search = () => router.open('Search');

  const company = useCompany();
  const firstStep = isSettingUpFor(useMe(), company)
    ? { label: t('Set up {name}', { name: company.name }), onPress: () => router.openTab('Work') }
    : { label: t('Open the Directory'), onPress: () => router.openTab('Directory') };
  const { whenEmpty } = FILTERS.find(({ value }) => value === filter);
  const emptiness = whenEmpty
    ? { title: whenEmpty, action: { label: t('Show all chats'), onPress: () => show('all') } }
    : {
        title: t('Say hello'),
        message: t('No conversations yet — start one from the Directory.'),
        action: firstStep,
      };

  return (
    <Screen
      title={t('Messages')}
      background="card"
      actions={[
        !isWide && { icon: mdiMagnify, label: t('Search'), onPress: search },
        {
          icon: mdiBookmarkOutline,
          label: t('Saved and scheduled'),
          onPress: () => router.open('Saved'),
        },
      ]}
      mainAction={{ icon: mdiPlus, label: t('New chat'), onPress: () => router.open('NewChat') }}
    >
      <InboxFilters filter={filter} onChange={show} onSearch={isWide && search} />
      <ConversationList filter={filter} emptiness={emptiness} onMenu={setMenuFor} />
      {menuFor !== null && (
        <ConversationMenu conversation={menuFor} onClose={() => setMenuFor(null)} />
      )}
    </Screen>
  );
}

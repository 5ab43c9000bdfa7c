import { mdiMagnify } from '@mdi/js';
import { postingBar } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChatSearch } from '../../hooks/chat/useChatSearch';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { conversationsQuery } from '../../redux/chat/queries';
import { space } from '../../theme';
import { explain } from '../../utils/feedback';
import Banner from '../common/Banner';
import Button from '../common/Button';
import BlankSlate from '../common/BlankSlate';
import { checkRow } from '../common/checkRow';
import List from '../common/List';
import SearchBar from '../common/SearchBar';
import Stack from '../common/Stack';
import ChatRow from './ChatRow';

/** For a tall Sheet. Asks which chats to send to, and awaits `sendTo(conversationId)` for each. */
export default function ChatPicker({ success, sendTo, onDone }) {
  const [text, setText] = useState('');
  const [chosenIds, setChosenIds] = useState([]);
  const [failure, setFailure] = useState(null);
  const me = useMe();
  const chats = useChatSearch(text).filter(
    (chat) => chat.type === 'direct' || !postingBar(chat, me),
  );
  // A name may belong to a chat beyond the list's pages.
  const listed = useLive(conversationsQuery);
  const isSearching = text.trim() !== '';
  useEffect(() => {
    if (isSearching) listed.loadMore();
  }, [isSearching, listed]);

  const untick = (id) => setChosenIds((ids) => ids.filter((other) => other !== id));

  const [sendToAll, isBusy] = useAction(
    async () => {
      for (const id of chosenIds) {
        await sendTo(id);
        // So that another try after a failure sends nothing twice.
        untick(id);
      }
      onDone();
    },
    { success, onError: (error) => setFailure(explain(error)) },
  );

  function renderChat(chat) {
    const isChosen = chosenIds.includes(chat.id);
    return (
      <ChatRow
        conversation={chat}
        {...checkRow(isChosen)}
        onPress={() => (isChosen ? untick(chat.id) : setChosenIds([...chosenIds, chat.id]))}
      />
    );
  }

  return (
    <>
      <SearchBar
        label={t('Search chats')}
        placeholder={t('Chat or colleague')}
        value={text}
        onChangeText={setText}
      />
      <List
        rows={chats}
        renderRow={renderChat}
        empty={
          <BlankSlate
            icon={mdiMagnify}
            title={t('No chat found')}
            message={t('Try another name.')}
          />
        }
      />
      <Stack gap="sm" style={styles.gutter}>
        <Banner message={failure} />
        <Button
          label={t('Send ({count})', { count: chosenIds.length })}
          disabled={chosenIds.length === 0}
          isBusy={isBusy}
          onPress={sendToAll}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

import { mdiCheckAll, mdiEyeOffOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAvailability } from '../../hooks/attendance/useAvailability';
import { useMessage } from '../../hooks/chat/useMessage';
import { useMessageOffers } from '../../hooks/chat/useMessageOffers';
import { useReaders } from '../../hooks/chat/useReadState';
import { useMembersById } from '../../hooks/directory/usePeople';
import { space } from '../../theme';
import Button from '../common/Button';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import NotLoaded from '../common/NotLoaded';
import Segmented from '../common/Segmented';
import Sheet from '../common/Sheet';
import SidePanel from '../common/SidePanel';
import Stack from '../common/Stack';
import ReaderRow from './ReaderRow';
import RemindUnreadButton from './RemindUnreadButton';

const EMPTY = {
  unread: { icon: mdiCheckAll, title: t('Everyone has read it') },
  read: { icon: mdiEyeOffOutline, tone: 'slate', title: t('Nobody has read it yet') },
};

const renderReader = (reader) => <ReaderRow {...reader} />;

/** Who has read the message `found`. It is `inSheet` where a thread already stands beside the chat. */
export default function ReadersPanel({ found, conversation, inSheet = false, onClose }) {
  const message = useMessage(conversation.id, found.id, found.threadId).row ?? found;
  const readers = useReaders(message, conversation);
  const { read, unreadIds } = readers;
  const membersById = useMembersById();
  const availabilityOf = useAvailability();
  const unread = unreadIds.map((id) => ({ id, availability: availabilityOf(membersById.get(id)) }));
  const atWork = unread.filter(({ availability }) => availability?.kind === 'working');
  const chases = useMessageOffers(message).filter(({ chasesReaders }) => chasesReaders);
  const [tab, setTab] = useState(null);
  if (tab === null && readers.isLoaded) setTab(unreadIds.length > 0 ? 'unread' : 'read');

  useEffect(() => {
    if (message.recalled) onClose();
  }, [message.recalled, onClose]);

  const Frame = inSheet ? Sheet : SidePanel;
  const options = [
    { value: 'unread', label: t('Unread {count, number}', { count: unreadIds.length }) },
    { value: 'read', label: t('Read {count, number}', { count: read.length }) },
  ];
  return (
    <Frame tall title={t('Who has read this')} onClose={onClose}>
      {tab === null ? (
        <NotLoaded live={readers} />
      ) : (
        <>
          <Segmented options={options} value={tab} onChange={setTab} style={styles.tabs} />
          <List
            key={tab}
            rows={tab === 'read' ? read : unread}
            renderRow={renderReader}
            empty={<BlankSlate {...EMPTY[tab]} />}
          />
        </>
      )}
      <Stack gap="sm" style={styles.foot}>
        {readers.isLoaded && <RemindUnreadButton message={message} atWorkCount={atWork.length} />}
        {chases.map(({ icon, title, tone, open }) => (
          <Button
            key={title}
            variant="outlined"
            tone={tone}
            icon={icon}
            label={title}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </Stack>
    </Frame>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: space.lg, marginBottom: space.sm },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

import { mdiCheckAll, mdiEyeOffOutline, mdiPhoneAlertOutline } from '@mdi/js';
import { formatCount } from '@muster/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReaders } from '../../hooks/chat/useReadState';
import { useSendAsUrgent } from '../../hooks/chat/useSendAsUrgent';
import { space } from '../../theme';
import { formatMoment } from '../../utils/dates';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import NotLoaded from '../common/NotLoaded';
import PersonRow from '../common/PersonRow';
import Segmented from '../common/Segmented';
import SidePanel from '../common/SidePanel';
import Stack from '../common/Stack';
import Text from '../common/Text';

const EMPTY = {
  unread: { icon: mdiCheckAll, title: 'Everyone has read it' },
  read: { icon: mdiEyeOffOutline, tone: 'slate', title: 'Nobody has read it yet' },
};

const renderReader = ({ id, readAt }) => (
  <PersonRow
    memberId={id}
    trailing={
      readAt ? (
        <Text variant="tiny" color="muted">
          {formatMoment(readAt)}
        </Text>
      ) : null
    }
  />
);

export default function ReadersPanel({ message, conversation, onClose }) {
  const readers = useReaders(message, conversation);
  const { read, unreadIds } = readers;
  const sendAsUrgent = useSendAsUrgent(message);
  const [tab, setTab] = useState(null);
  if (tab === null && readers.isLoaded) setTab(unreadIds.length > 0 ? 'unread' : 'read');

  const options = [
    { value: 'unread', label: `Unread ${formatCount(unreadIds.length)}` },
    { value: 'read', label: `Read ${formatCount(read.length)}` },
  ];
  return (
    <SidePanel title="Who has read this" onClose={onClose}>
      {tab === null ? (
        <NotLoaded live={readers} />
      ) : (
        <>
          <Segmented options={options} value={tab} onChange={setTab} style={styles.tabs} />
          <List
            key={tab}
            rows={tab === 'read' ? read : unreadIds.map((id) => ({ id }))}
            renderRow={renderReader}
            empty={<EmptyState {...EMPTY[tab]} />}
          />
        </>
      )}
      {sendAsUrgent !== null && (
        <Stack gap="sm" style={styles.foot}>
          <Button
            variant="outlined"
            tone="red"
            icon={mdiPhoneAlertOutline}
            label="Send as urgent"
            onPress={() => {
              onClose();
              sendAsUrgent();
            }}
          />
        </Stack>
      )}
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: space.lg, marginBottom: space.sm },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

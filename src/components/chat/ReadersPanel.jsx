import { mdiCheckAll, mdiEyeOffOutline } from '@mdi/js';
import { formatCount } from '@muster/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReaders } from '../../hooks/chat/useReadState';
import { space } from '../../theme';
import { formatMoment } from '../../utils/dates';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import NotLoaded from '../common/NotLoaded';
import PersonRow from '../common/PersonRow';
import Segmented from '../common/Segmented';
import SidePanel from '../common/SidePanel';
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
    </SidePanel>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: space.lg, marginBottom: space.sm } });

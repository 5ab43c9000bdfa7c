import { t } from '@muster/domain/words';
import { useDeclared } from '../../hooks/useDeclared';
import SidePanel from '../common/SidePanel';
import ChatShelf from './ChatShelf';
import MessageSearch from './MessageSearch';
import PinnedList from './PinnedList';
import ReadersPanel from './ReadersPanel';
import ScheduledList from './ScheduledList';

function GroupInfo({ conversation }) {
  const [GroupDetails] = useDeclared('GroupDetails');
  return <GroupDetails group={conversation} />;
}

const PANELS = {
  info: { Content: GroupInfo, title: t('Group info'), roomy: true },
  search: { Content: MessageSearch, title: t('Search this chat'), roomy: true },
  pins: { Content: PinnedList, title: t('Pinned messages') },
  shelf: { Content: ChatShelf, title: t('Photos, files and links') },
  scheduled: { Content: ScheduledList, title: t('messages|Scheduled'), roomy: true },
};

/** What stands beside a chat, or on a phone over it. `panel` has its `name`, and for 'readers' a `message`. */
export default function ChatPanel({ panel, onClose, ...props }) {
  if (panel.name === 'readers') {
    const { message } = panel;
    return (
      <ReadersPanel
        key={message.id}
        found={message}
        conversation={props.conversation}
        onClose={onClose}
      />
    );
  }
  const { Content, ...frame } = PANELS[panel.name];
  return (
    <SidePanel key={panel.name} onClose={onClose} {...frame}>
      <Content {...props} />
    </SidePanel>
  );
}

import { t } from '@muster/domain/words';
import { useDeclaredMap } from '../../hooks/useDeclared';
import ChatRow from '../chat/ChatRow';
import MessageHit from '../chat/MessageHit';
import ListRow from '../common/ListRow';
import ReachRow from '../directory/ReachRow';

const OWN_KINDS = {
  apps: {
    label: t('Apps'),
    routeOf: (app) => app.route,
    render: ({ icon, tone, name }, { open }) => (
      <ListRow icon={icon} tone={tone} title={name} onPress={open} />
    ),
  },
  people: {
    label: t('People'),
    routeOf: ({ id }) => ['Profile', { memberId: id }],
    render: (member) => <ReachRow member={member} subtitle={member.title} />,
  },
  chats: {
    label: t('Chats'),
    routeOf: ({ id }) => ['Chat', { conversationId: id }],
    render: (chat, { open }) => <ChatRow conversation={chat} onPress={open} />,
  },
  messages: {
    label: t('Messages'),
    routeOf: ({ conversationId, id }) => ['Chat', { conversationId, messageId: id }],
    render: (message, { text, open, dropHit }) => (
      <MessageHit found={message} query={text} onGone={dropHit} onPress={open} />
    ),
  },
};

/** What search finds, in the order shown. `routeOf` is where Enter, or the row's `open`, leads. */
export const useSearchKinds = () => ({ ...OWN_KINDS, ...useDeclaredMap('records') });

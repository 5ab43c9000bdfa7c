import { mdiAccountGroup, mdiAccountMultiple } from '@mdi/js';
import { toneFor } from '../../theme';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';

const ICONS = { group: mdiAccountMultiple, team: mdiAccountGroup };

export default function ChatAvatar({ conversation, partner, size }) {
  if (conversation.type === 'direct') return <Avatar member={partner} size={size} />;
  return (
    <IconTile solid icon={ICONS[conversation.type]} tone={toneFor(conversation.name)} size={size} />
  );
}

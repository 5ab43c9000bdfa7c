import {
  mdiAccountGroup,
  mdiAccountMultiple,
  mdiNoteEditOutline,
  mdiOfficeBuildingMarker,
  mdiSitemap,
} from '@mdi/js';
import { isNotes } from '@muster/domain/chat/conversation';
import { StyleSheet, View } from 'react-native';
import { toneFor } from '../../theme';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';
import AvatarPhoto from '../media/AvatarPhoto';

// By a chat's type, or by the kind of audience that it is managed for.
const ICONS = {
  group: mdiAccountMultiple,
  team: mdiAccountGroup,
  everyone: mdiAccountGroup,
  department: mdiSitemap,
  workplace: mdiOfficeBuildingMarker,
};

export default function ChatAvatar({ conversation, partner, size }) {
  const { type, name, audienceKey, photoUrl } = conversation;
  if (isNotes(conversation)) return <IconTile solid round icon={mdiNoteEditOutline} size={size} />;
  if (type === 'direct') return <Avatar member={partner} size={size} />;
  return (
    <View aria-hidden style={[styles.frame, { borderRadius: size * 0.3 }]}>
      <IconTile
        solid
        icon={ICONS[audienceKey?.split(':')[0] ?? type]}
        tone={toneFor(name)}
        size={size}
      />
      {Boolean(photoUrl) && <AvatarPhoto url={photoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

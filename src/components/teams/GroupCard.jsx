import { mdiPencilOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useChatName } from '../../hooks/chat/useConversation';
import { selectScope } from '../../redux/session';
import { setGroupPhoto } from '../../services/teams/teams';
import ChatAvatar from '../chat/ChatAvatar';
import Card from '../common/Card';
import FormattedText from '../common/FormattedText';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import PhotoButton from '../media/PhotoButton';
import GroupDetailsSheet from './GroupDetailsSheet';

/** A group's photo, name and description. */
export default function GroupCard({ group, isEditable }) {
  const scope = useSelector(selectScope);
  const { title, subtitle } = useChatName(group);
  const [isEditing, setIsEditing] = useState(false);
  const avatar = <ChatAvatar conversation={group} size={64} />;

  return (
    <Card padded>
      <Stack row gap="md">
        {isEditable ? (
          <PhotoButton
            label={t('Change the photo')}
            title={t('Photo')}
            hasPhoto={group.photoUrl !== null}
            onChange={(photoUrl) => setGroupPhoto({ ...scope, conversationId: group.id, photoUrl })}
          >
            {avatar}
          </PhotoButton>
        ) : (
          avatar
        )}
        <Stack grow gap="xs">
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        </Stack>
        {isEditable && (
          <IconButton
            variant="tinted"
            size={20}
            icon={mdiPencilOutline}
            label={t('Name and description')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Stack>
      {group.description !== '' && (
        <FormattedText selectable variant="small" text={group.description} />
      )}
      {isEditing && <GroupDetailsSheet group={group} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

import { mdiCancel, mdiShareOutline } from '@mdi/js';
import { describeMedia } from '@muster/domain/media/reference';
import { t } from '@muster/domain/words';
import { useEffect } from 'react';
import { forgetMedia } from '../../services/media/local';
import { logWarning } from '../../utils/log';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FileCard from '../media/FileCard';
import Thumbnail from '../media/Thumbnail';
import VoicePlayer from '../media/VoicePlayer';
import { useChatActions } from './chatContexts';
import MessageText from './MessageText';
import Quote from './Quote';

const PHOTO_WIDTH = 240;

function Photo({ url, onLongPress }) {
  const { showPhoto } = useChatActions();
  const { width, height } = describeMedia(url);
  const shape = Math.min(Math.max(height / width, 0.4), 4 / 3);
  return (
    <Thumbnail
      url={url}
      label={t('Photo')}
      onPress={() => showPhoto(url)}
      onLongPress={onLongPress}
      style={{
        width: PHOTO_WIDTH,
        maxWidth: '100%',
        height: PHOTO_WIDTH * shape,
        marginVertical: 2,
      }}
    />
  );
}

const MEDIA = { image: Photo, voice: VoicePlayer, file: FileCard };

const Remark = ({ icon, variant, words }) => (
  <Stack row gap="xs">
    <Icon path={icon} size={16} />
    <Text variant={variant} color="muted">
      {words}
    </Text>
  </Stack>
);

function Recalled({ message: { id, kind, outbox } }) {
  const hadMedia = kind !== 'text' && !outbox;
  useEffect(() => {
    if (hadMedia) forgetMedia(id).catch(logWarning);
  }, [id, hadMedia]);

  return <Remark icon={mdiCancel} variant="small" words={t('Message recalled')} />;
}

export default function MessageContent({ message, onLongPress }) {
  const { conversationId, replyToId, mediaUrl } = message;
  const Media = MEDIA[message.kind];
  if (message.recalled) return <Recalled message={message} />;

  return (
    <>
      {message.forwarded && <Remark icon={mdiShareOutline} variant="tiny" words={t('Forwarded')} />}
      {replyToId !== null && (
        <Quote conversationId={conversationId} messageId={replyToId} onLongPress={onLongPress} />
      )}
      {Boolean(Media) && <Media url={mediaUrl} onLongPress={onLongPress} />}
      {message.body !== '' && <MessageText message={message} />}
    </>
  );
}

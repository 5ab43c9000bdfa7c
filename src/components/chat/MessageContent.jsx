import { mdiCancel, mdiForumOutline, mdiShareOutline } from '@mdi/js';
import { previewOf } from '@muster/domain/chat/preview';
import { say, t } from '@muster/domain/words';
import { useEffect } from 'react';
import { forgetMedia } from '../../services/media/local';
import { logWarning } from '../../utils/log';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FileCard from '../media/FileCard';
import VoicePlayer from '../media/VoicePlayer';
import Album from './Album';
import { useChatActions } from './chatContexts';
import MessageText from './MessageText';
import Poll from './Poll';
import Quote from './Quote';
import SharedRecord from './SharedRecord';

const ATTACHMENTS = { image: Album, voice: VoicePlayer, file: FileCard, card: SharedRecord };

const Remark = ({ icon, variant = 'tiny', words }) => (
  <Stack row gap="xs">
    <Icon path={icon} size={16} />
    <Text variant={variant} color="muted">
      {words}
    </Text>
  </Stack>
);

function Recalled({ message }) {
  const { id, kind, outbox } = message;
  const hadMedia = kind !== 'text' && !outbox;
  useEffect(() => {
    if (hadMedia) forgetMedia(id).catch(logWarning);
  }, [id, hadMedia]);

  return <Remark icon={mdiCancel} variant="small" words={say(previewOf(message).text)} />;
}

/** For a reply that is in both its thread and the chat: what the other of the two is. */
function OtherRoom({ message: { conversationId, threadId } }) {
  const { room, openThread } = useChatActions();
  if (room.threadId) return <Remark icon={mdiForumOutline} words={t('Also sent to the chat')} />;
  return (
    <Quote
      conversationId={conversationId}
      messageId={threadId}
      title={t('Replied in a thread')}
      onPress={() => openThread(threadId)}
    />
  );
}

export default function MessageContent({ message, isDense, onLongPress }) {
  const { conversationId, replyToId, mediaUrl } = message;
  const Attachment = ATTACHMENTS[message.kind];
  if (message.recalled) return <Recalled message={message} />;

  return (
    <>
      {message.forwarded && <Remark icon={mdiShareOutline} words={t('Forwarded')} />}
      {message.inChat && message.threadId !== null && <OtherRoom message={message} />}
      {replyToId !== null && (
        <Quote conversationId={conversationId} messageId={replyToId} onLongPress={onLongPress} />
      )}
      {Boolean(Attachment) && (
        <Attachment message={message} url={mediaUrl} onLongPress={onLongPress} />
      )}
      {message.body !== '' && <MessageText message={message} isDense={isDense} />}
      {message.kind === 'poll' && <Poll message={message} onLongPress={onLongPress} />}
    </>
  );
}

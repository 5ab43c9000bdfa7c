import { t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import { selectScope } from '../../redux/session';
import { copyMedia } from '../../services/media/prepare';
import PostInChats from './PostInChats';

export default function ForwardPicker({ message, onDone }) {
  const scope = useSelector(selectScope);

  async function makeContent() {
    const mediaUrl = message.mediaUrl && (await copyMedia(scope, message.mediaUrl));
    return { body: message.body, mediaUrl, forwarded: true };
  }
  return <PostInChats success={t('Forwarded')} makeContent={makeContent} onDone={onDone} />;
}

import { mediaFieldsOf, mediaUrlsOf } from '@muster/domain/chat/conversation';
import { t } from '@muster/domain/words';
import { useSelector } from 'react-redux';
import { selectScope } from '../../redux/session';
import { copyMedia } from '../../services/media/prepare';
import PostInChats from './PostInChats';

export default function ForwardPicker({ message, onDone }) {
  const scope = useSelector(selectScope);

  async function makeContent() {
    const { kind, body, poll, card } = message;
    const copies = [];
    for (const url of mediaUrlsOf(message)) copies.push(await copyMedia(scope, url));
    return { kind, body, poll, card, ...mediaFieldsOf(copies), forwarded: true };
  }
  return <PostInChats success={t('Forwarded')} makeContent={makeContent} onDone={onDone} />;
}

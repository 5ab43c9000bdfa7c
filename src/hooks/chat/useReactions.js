import { groupReactions } from '@muster/domain/chat/reactions';
import { useSelector } from 'react-redux';
import { selectOutbox } from '../../redux/outbox';
import { selectScope } from '../../redux/session';
import { reaction, reactionPath } from '../../services/chat/outgoing';
import { tellFailure } from '../../utils/feedback';
import { useSend } from '../useSend';

/** A message's reactions as `groups`, with the user's `own` shown before the server has copied it. */
export function useReactions(message) {
  const send = useSend();
  const scope = useSelector(selectScope);
  const slot = reactionPath({ ...scope, message });
  const unsent = useSelector((state) => selectOutbox(state).findLast((item) => item.slot === slot));
  const own = unsent ? unsent.fields.emoji : message.reactions?.[scope.memberId];

  return {
    own,
    groups: groupReactions({ ...message.reactions, [scope.memberId]: own }),
    toggle: (emoji) =>
      send(reaction, { message, emoji: emoji === own ? null : emoji }).catch(tellFailure),
  };
}

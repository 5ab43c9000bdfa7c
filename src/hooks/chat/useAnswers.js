import { choicesAfter, tally } from '@muster/domain/chat/polls';
import { groupReactions } from '@muster/domain/chat/reactions';
import { useSelector } from 'react-redux';
import { selectOutbox } from '../../redux/outbox';
import { selectScope } from '../../redux/session';
import { answer, answerPath } from '../../services/chat/outgoing';
import { tellFailure } from '../../utils/feedback';
import { useSend } from '../useSend';

/** A message's reactions or votes by member, with the user's `own` shown before the server has copied it. */
function useAnswers(message, collection, field) {
  const send = useSend();
  const scope = useSelector(selectScope);
  const slot = answerPath({ ...scope, message, collection });
  const unsent = useSelector((state) => selectOutbox(state).findLast((item) => item.slot === slot));
  const own = unsent ? unsent.fields[field] : message[collection]?.[scope.memberId];

  return {
    own,
    all: { ...message[collection], [scope.memberId]: own },
    give: (value) =>
      send(answer, { message, collection, fields: { [field]: value } }).catch(tellFailure),
  };
}

export function useReactions(message) {
  const { own, all, give } = useAnswers(message, 'reactions', 'emoji');
  return {
    own,
    groups: groupReactions(all),
    toggle: (emoji) => give(emoji === own ? null : emoji),
  };
}

export function useVotes(message) {
  const { own = [], all, give } = useAnswers(message, 'votes', 'choices');
  const toggle = (place) => give(choicesAfter(message.poll, own, place));
  return { own, ...tally(message.poll, all), toggle };
}

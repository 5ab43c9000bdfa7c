import { isMentionOf, mentionsOf, splitAtMentions } from '@muster/domain/chat/mentions';
import { Fragment } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { withLinks } from '../common/LinkedText';
import Text from '../common/Text';

function WithMentions({ message }) {
  const mine = mentionsOf(message).filter(isMentionOf(useMe().id));
  const isForMe = (part) => mine.some(({ name }) => part === `@${name}`);

  return splitAtMentions(message.body, message.mentionNames).map((part, index) =>
    index % 2 === 0 ? (
      <Fragment key={index}>{withLinks(part)}</Fragment>
    ) : (
      <Text key={index} weight="semibold" color={isForMe(part) ? 'red' : 'brand'}>
        {part}
      </Text>
    ),
  );
}

export default function MessageText({ message }) {
  return (
    <Text testID="message-body">
      {message.mentionIds.length > 0 ? <WithMentions message={message} /> : withLinks(message.body)}
    </Text>
  );
}

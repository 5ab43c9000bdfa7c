import { isMentionOf, mentionsOf, splitAtMentions } from '@muster/domain/chat/mentions';
import { Fragment } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import FormattedText from '../common/FormattedText';
import { withLinks } from '../common/LinkedText';
import Text from '../common/Text';

function WithMentions({ message, ...props }) {
  const mine = mentionsOf(message).filter(isMentionOf(useMe().id));
  const isForMe = (part) => mine.some(({ name }) => part === `@${name}`);

  const renderWords = (words) =>
    splitAtMentions(words, message.mentionNames).map((part, index) =>
      index % 2 === 0 ? (
        <Fragment key={index}>{withLinks(part)}</Fragment>
      ) : (
        <Text
          key={index}
          variant="inherit"
          weight="semibold"
          color={isForMe(part) ? 'red' : 'brand'}
        >
          {part}
        </Text>
      ),
    );
  return <FormattedText renderWords={renderWords} {...props} />;
}

export default function MessageText({ message, isDense }) {
  const props = {
    testID: 'message-body',
    text: message.body,
    variant: isDense ? 'small' : 'body',
    weight: message.kind === 'poll' ? 'semibold' : undefined,
  };
  if (message.mentionIds.length > 0) return <WithMentions message={message} {...props} />;
  return <FormattedText {...props} />;
}

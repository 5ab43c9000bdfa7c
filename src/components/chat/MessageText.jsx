import { EVERYONE, splitAtMentions } from '@muster/domain/chat/mentions';
import { Fragment } from 'react';
import { useMe, useMembersById } from '../../hooks/directory/usePeople';
import { withLinks } from '../common/LinkedText';
import Text from '../common/Text';

function WithMentions({ message: { body, mentionIds } }) {
  const me = useMe();
  const membersById = useMembersById();
  const names = mentionIds.flatMap((id) => membersById.get(id)?.name ?? []);
  const isForMe = (mention) =>
    mentionIds.includes(me.id) && [me.name, EVERYONE.name].includes(mention.slice(1));

  return splitAtMentions(body, [EVERYONE.name, ...names]).map((part, index) =>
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

import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import Avatar from '../common/Avatar';
import LinkedText from '../common/LinkedText';
import SendFailure from '../common/SendFailure';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Attachments from '../media/Attachments';

export default function Comment({
  comment: { authorId, text, mediaUrls = [], createdAt, outbox },
}) {
  const { formatMoment } = useDates();
  const author = useMember(authorId);
  return (
    <Stack row role="article" style={styles.comment}>
      <Avatar member={author} size={30} />
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          <Text variant="caption" weight="semibold">
            {nameOf(author)}
          </Text>
          {`  ${outbox?.status === 'sending' ? t('Sending') : formatMoment(createdAt)}`}
        </Text>
        {text !== '' && <LinkedText selectable text={text} />}
        <Attachments urls={mediaUrls} />
        <SendFailure outbox={outbox} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ comment: { alignItems: 'flex-start' }, words: { flex: 1 } });

import { mdiSend } from '@mdi/js';
import { commentSchema } from '@muster/domain/comments/schemas';
import { t } from '@muster/domain/words';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSend } from '../../hooks/useSend';
import { commentsQuery } from '../../redux/comments/queries';
import { newComment } from '../../services/comments/comments';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import TextField from '../common/form/TextField';
import IconButton from '../common/IconButton';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';
import Comment from './Comment';

const renderComment = (comment) => <Comment comment={comment} />;

const EMPTY = { text: '' };

/** The thread under a record. `live` is the parent's `useRecord` result. */
export default function Comments({ parentType, live: parent }) {
  const send = useSend();
  const params = { parentType, parentId: parent.row.id };
  const comments = useLive(commentsQuery, parent.storedRows.length > 0 ? params : null);
  const form = useSchemaForm({
    schema: commentSchema,
    defaults: EMPTY,
    draftKey: `comment/${parent.row.id}`,
    async onSubmit({ text }) {
      await send(newComment, { ...params, text });
      form.reset(EMPTY);
    },
  });
  if (parent.storedRows.length === 0) return null;

  return (
    <Section title={t('Comments')}>
      <Card padded>
        {comments.hasMore && (
          <Button variant="text" label={t('Show earlier comments')} onPress={comments.loadMore} />
        )}
        {[...comments.rows].reverse().map((comment) => (
          <RowBoundary key={comment.id} row={comment} render={renderComment} />
        ))}
        <TextField
          form={form}
          name="text"
          label={t('Add a comment')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          trailing={
            <IconButton
              icon={mdiSend}
              size={20}
              color="brand"
              label={t('Post comment')}
              onPress={form.submit}
            />
          }
        />
        <Banner message={form.failure} />
      </Card>
    </Section>
  );
}

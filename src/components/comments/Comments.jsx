import { t } from '@muster/domain/words';
import { useLive } from '../../hooks/useLive';
import { commentsQuery } from '../../redux/comments/queries';
import Button from '../common/Button';
import Card from '../common/Card';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';
import Comment from './Comment';
import CommentForm from './CommentForm';

const renderComment = (comment) => <Comment comment={comment} />;

/** A stored record's comments and the field for another, for a padded Card. */
export function CommentThread(parent) {
  const comments = useLive(commentsQuery, parent);
  return (
    <>
      {comments.hasMore && (
        <Button variant="text" label={t('Show earlier comments')} onPress={comments.loadMore} />
      )}
      {[...comments.rows].reverse().map((comment) => (
        <RowBoundary key={comment.id} row={comment} render={renderComment} />
      ))}
      <CommentForm {...parent} />
    </>
  );
}

/** The thread under a record. `live` is the parent's `useRecord` result. */
export default function Comments({ parentType, live }) {
  if (live.storedRows.length === 0) return null;
  return (
    <Section title={t('Comments')}>
      <Card padded>
        <CommentThread parentType={parentType} parentId={live.row.id} />
      </Card>
    </Section>
  );
}

import { mdiTrashCanOutline } from '@mdi/js';
import { mediaOf } from '@muster/domain/briefing/notes';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { useSend } from '../../hooks/useSend';
import { noteDeletion } from '../../services/briefing/notes';
import Comment from '../comments/Comment';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import IconButton from '../common/IconButton';
import RowBoundary from '../common/RowBoundary';
import Section from '../common/Section';
import Stack from '../common/Stack';

export default function Notes({ title, notes, children }) {
  const me = useMe();
  const send = useSend();
  const [deletedId, setDeletedId] = useState(null);
  if (notes.length === 0) return null;

  const renderNote = (note) => (
    <Stack row gap={null}>
      <Stack grow>
        <Comment comment={{ ...note, mediaUrls: mediaOf(note) }} />
      </Stack>
      {note.authorId === me.id && (
        <IconButton
          icon={mdiTrashCanOutline}
          size={20}
          label={t('Delete this note')}
          onPress={() => setDeletedId(note.id)}
        />
      )}
    </Stack>
  );

  return (
    <Section title={title}>
      <Card padded>
        {notes.map((note) => (
          <RowBoundary key={note.id} row={note} render={renderNote} />
        ))}
        {children}
      </Card>
      {deletedId !== null && (
        <ConfirmSheet
          title={t('Delete this note')}
          message={t('The next shift will not see it.')}
          confirmLabel={t('Delete')}
          onConfirm={() => send(noteDeletion, { id: deletedId })}
          onClose={() => setDeletedId(null)}
        />
      )}
    </Section>
  );
}

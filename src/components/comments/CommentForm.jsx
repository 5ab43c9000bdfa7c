import { mdiPaperclip, mdiSend } from '@mdi/js';
import { commentSchema } from '@muster/domain/comments/schemas';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSend } from '../../hooks/useSend';
import { newComment } from '../../services/comments/comments';
import Banner from '../common/Banner';
import TextField from '../common/form/TextField';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import PhotosField from '../media/PhotosField';

const EMPTY = { text: '', mediaUrls: [] };

export default function CommentForm({ parentType, parentId }) {
  const send = useSend();
  const [isAttaching, setIsAttaching] = useState(false);
  const form = useSchemaForm({
    schema: commentSchema,
    defaults: EMPTY,
    draftKey: `comment/${parentId}`,
    async onSubmit(values) {
      await send(newComment, { parentType, parentId, ...values });
      form.reset(EMPTY);
      setIsAttaching(false);
    },
  });
  const urls = useWatch({ control: form.control, name: 'mediaUrls' });

  return (
    <>
      <TextField
        isLabelInside
        form={form}
        name="text"
        label={t('Add a comment')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        trailing={
          <Stack row gap={null}>
            <IconButton
              icon={mdiPaperclip}
              size={20}
              label={t('Attach to the comment')}
              onPress={() => setIsAttaching(!isAttaching)}
            />
            <IconButton
              icon={mdiSend}
              size={20}
              color="brand"
              label={t('Post comment')}
              onPress={form.submit}
            />
          </Stack>
        }
      />
      {(isAttaching || urls.length > 0) && (
        <PhotosField
          withFiles
          form={form}
          name="mediaUrls"
          label={t('Attachments')}
          most={LIMITS.recordPhotos}
        />
      )}
      <Banner message={form.failure} />
    </>
  );
}

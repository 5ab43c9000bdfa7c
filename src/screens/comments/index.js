import { mdiCommentOutline } from '@mdi/js';
import { t } from '@muster/domain/words';

export default {
  unsent: {
    comments: ({ fields }) => ({
      icon: mdiCommentOutline,
      title: t('Comment'),
      texts: [fields.text],
    }),
  },
};

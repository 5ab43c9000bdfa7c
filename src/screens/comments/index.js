import { mdiCommentOutline } from '@mdi/js';

export default {
  unsent: {
    comments: ({ fields }) => ({ icon: mdiCommentOutline, title: 'Comment', texts: [fields.text] }),
  },
};

import { msg } from '../words.js';

export default {
  records: {
    announcements: {
      textsOf: ({ title, body }) => [title, body],
      timeField: 'publishedAt',
      sharedAs: msg('Shared an announcement'),
    },
  },
};

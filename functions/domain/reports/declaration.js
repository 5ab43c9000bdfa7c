import { searchedIn } from '../forms/kinds.js';
import { msg } from '../words.js';

export default {
  records: {
    reports: {
      parties: { authorId: 'one', readerIds: 'many' },
      isPrivate: true,
      commentedBy: (name) => msg('{name} commented on a report', { name }),
      textsOf: ({ text, form, answers }) => [text, ...searchedIn(form?.questions ?? [], answers)],
    },
  },
};

import { searchedIn } from '../forms/kinds.js';

export default {
  records: {
    reports: {
      parties: { authorId: 'one', readerIds: 'many' },
      isPrivate: true,
      textsOf: ({ text, form, answers }) => [text, ...searchedIn(form?.questions ?? [], answers)],
    },
  },
};

export default {
  records: {
    reports: {
      parties: { authorId: 'one', recipientId: 'one' },
      isPrivate: true,
      textsOf: ({ text }) => [text],
    },
  },
};

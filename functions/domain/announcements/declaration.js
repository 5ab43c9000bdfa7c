export default {
  records: {
    announcements: { textsOf: ({ title, body }) => [title, body], timeField: 'publishedAt' },
  },
};

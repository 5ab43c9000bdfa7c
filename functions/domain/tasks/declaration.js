export default {
  records: {
    tasks: {
      parties: { creatorId: 'one', assigneeIds: 'many' },
      isPrivate: true,
      textsOf: ({ title, description }) => [title, description],
    },
  },
  handover: {
    tasks: {
      label: 'Open tasks',
      noneLabel: 'Whoever assigned each',
      hintOf: ({ defaultHeir }) =>
        `Unless you choose someone, tasks that they gave to others pass to ${defaultHeir?.name}.`,
    },
  },
};

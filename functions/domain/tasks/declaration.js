import { msg, t } from '../words.js';

export default {
  records: {
    tasks: {
      parties: { creatorId: 'one', assigneeIds: 'many' },
      isPrivate: true,
      commentedBy: (name) => msg('{name} commented on a task', { name }),
      sharedAs: msg('Shared a task'),
      textsOf: ({ title, description }) => [title, description],
    },
  },
  handover: {
    tasks: {
      label: msg('Open tasks'),
      noneLabel: msg('Whoever assigned each'),
      hintOf: ({ defaultHeir }) =>
        t('Unless you choose someone, tasks that they gave to others pass to {name}.', {
          name: defaultHeir?.name,
        }),
    },
  },
};

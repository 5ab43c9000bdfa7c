import { msg, t } from '../words.js';

export default {
  handover: {
    teams: {
      label: msg('Teams and groups'),
      noneLabel: msg('Longest-standing member'),
      hintOf: () => t('Someone you choose takes over only those that they are already in.'),
    },
  },
};

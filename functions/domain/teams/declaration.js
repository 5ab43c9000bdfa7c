export default {
  handover: {
    teams: {
      label: 'Teams and groups',
      noneLabel: 'Longest-standing member',
      hintOf: () => 'Someone you choose takes over only those that they are already in.',
    },
  },
};

import { listNames } from './names.js';

export default {
  handover: {
    directReports: {
      label: 'Direct reports',
      goesTo: 'manager',
      hintOf: ({ directReports }) => listNames(directReports),
    },
  },
};

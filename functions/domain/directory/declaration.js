import { msg } from '../words.js';
import { listNames } from './names.js';

export default {
  handover: {
    directReports: {
      label: msg('Direct reports'),
      goesTo: 'manager',
      hintOf: ({ directReports }) => listNames(directReports),
    },
  },
};

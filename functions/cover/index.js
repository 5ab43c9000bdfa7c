import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { advanceCover } from './advance.js';
import { answerOffer, decide, prepareTaking, saveWishes, takeOver } from './answers.js';
import linkPages from './linkPages.js';
import { callInSick, followLeave } from './sickCall.js';

export const cover = areaCallable({ callInSick, answerOffer, decide, takeOver, saveWishes });

declareArea({
  urgentJobs: { advanceCover },
  tables: {
    covers: {
      fields: ['date', 'slot', 'workplaceId', 'absentId', 'leadId', 'takerId', 'status', 'history'],
    },
  },
  linkPages,
  prepareTaking,
  onRequestCut: followLeave,
});

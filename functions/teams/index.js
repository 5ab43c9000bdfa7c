import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { fetchCount } from '../platform/database.js';
import * as actions from './actions.js';
import { leaveEveryGroup } from './roster.js';

export const teams = areaCallable({ ...actions });

declareArea({
  handover: {
    count: async (company, memberId) => ({
      teams: await fetchCount(
        company.collection('conversations').where('creatorId', '==', memberId),
      ),
    }),
    pass: leaveEveryGroup,
  },
});

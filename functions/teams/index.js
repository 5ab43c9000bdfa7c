import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { fetchCount } from '../platform/database.js';
import * as actions from './actions.js';
import { leaveEveryGroup } from './roster.js';
import * as settings from './settings.js';

export const teams = areaCallable({ ...actions, ...settings });

declareArea({
  handover: {
    count: async (company, memberId) => ({
      teams: await fetchCount(
        company.collection('conversations').where('ownerIds', 'array-contains', memberId),
      ),
    }),
    pass: leaveEveryGroup,
  },
});

import { allowanceSince } from '../../dev/data/office.js';
import { eventsOf } from './events.js';
import { leftIn, THIS_YEAR } from './requests.js';

/** Rows as in repeats.js. */
export const REQUEST_REPEATS = {
  async onLeaveRulesChanged({ company, eve }) {
    const versions = [20, 25].map((allowance) => ({
      leaveTypes: { annual: allowanceSince(THIS_YEAR, { allowance }) },
    }));
    return {
      events: await eventsOf(company, [company.ref, ...versions]),
      outcome: () => leftIn(THIS_YEAR, company, eve),
      expected: 25,
    };
  },
};

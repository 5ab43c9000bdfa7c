import { workplaceOn } from '../attendance/pastWorkplaces.js';
import { recordTerms } from '../search/records.js';
import { instantsOf, workingDaysIn } from './absence.js';
import { REQUEST_KINDS, spanOf } from './kinds.js';

/** A member's pending request, with its times and working days by their workplace on those dates. */
export function newRequest(details, member, company) {
  const span = spanOf(details);
  const scheduleOn = (date) => workplaceOn(date, member, company);
  return {
    memberId: member.id,
    amount: null,
    currency: company.currency,
    imageUrls: [],
    status: 'pending',
    decidedAt: null,
    days: REQUEST_KINDS[details.kind].isAbsence ? workingDaysIn(span, scheduleOn) : null,
    ...instantsOf(span, scheduleOn(span.startDate).timeZone),
    terms: recordTerms('requests', details),
    ...details,
  };
}

import { workplaceOn } from '../attendance/pastWorkplaces.js';
import { recordTerms } from '../search/records.js';
import { instantsOf, spanOf } from '../spans.js';

/** When a span of dates starts and ends where the member works. */
export const timesOf = (span, member, company) =>
  instantsOf(span, workplaceOn(span.startDate, member, company).timeZone);

/** A member's pending request. */
export function newRequest(details, member, company) {
  return {
    memberId: member.id,
    amount: null,
    currency: company.currency,
    imageUrls: [],
    status: 'pending',
    decidedAt: null,
    ...timesOf(spanOf(details), member, company),
    terms: recordTerms('requests', details),
    ...details,
  };
}

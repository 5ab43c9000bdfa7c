import { workplaceOn } from '../attendance/pastWorkplaces.js';
import { hasDuty } from '../duties.js';
import { amountIn, mediaIn } from '../forms/kinds.js';
import { recordTerms } from '../search/records.js';
import { instantsOf, spanOf } from '../spans.js';
import { totalOfLines } from './expenses.js';
import { dutyOver } from './kinds.js';
import { leaveTypeNamed } from './leaveTypes.js';
import { routeFor } from './routes.js';

/** When a span of dates starts and ends where the member works. */
export const timesOf = (span, member, company) =>
  instantsOf(span, workplaceOn(span.startDate, member, company).timeZone);

/** What was filled in, with all that follows from it. A form's `fields` must hold its `questions`. */
export function summarised(details, company) {
  const { kind, fields } = details;
  if (kind === 'expense') {
    const dates = fields.lines.map(({ date }) => date).sort();
    const span = { startDate: dates[0], endDate: dates.at(-1) };
    return { ...details, amount: totalOfLines(fields.lines), fields: { ...fields, ...span } };
  }
  if (kind === 'form') {
    const filledIn = [fields.questions, fields.answers];
    return { ...details, amount: amountIn(...filledIn), mediaUrls: mediaIn(...filledIn) };
  }
  const leaveName = kind === 'leave' && leaveTypeNamed(fields.leaveType, company)?.name;
  return leaveName ? { ...details, fields: { ...fields, leaveName } } : details;
}

/** Those who have acted on a request and those who are copied. Search needs them as a map. */
export const involving = ({ deciderIds, copiedIds }) => ({
  deciderIds: [...new Set(deciderIds)],
  copiedIds,
  involved: Object.fromEntries([...deciderIds, ...copiedIds].map((id) => [id, true])),
});

export const withDecider = (request, memberId) =>
  involving({ ...request, deciderIds: [...request.deciderIds, memberId] });

/** A member's pending request, before it has an approver. `days` are its working days. */
export function newRequest(filledIn, member, company, days = 0) {
  const details = summarised(filledIn, company);
  const request = {
    memberId: member.id,
    amount: null,
    currency: company.currency,
    mediaUrls: [],
    status: 'pending',
    decidedAt: null,
    payment: null,
    duty: dutyOver(details),
    ...timesOf(spanOf(details), member, company),
    terms: recordTerms('requests', details),
    ...details,
  };
  const { steps, copiedIds } = routeFor(request, days, company);
  return { steps, ...involving({ deciderIds: [], copiedIds }), ...request };
}

/** Its requester, its approvers so far, the duty concerned and admins. */
export const isPartyTo = (request, member) =>
  [request.memberId, request.approverId, ...request.deciderIds].includes(member.id) ||
  hasDuty(member, request.duty);

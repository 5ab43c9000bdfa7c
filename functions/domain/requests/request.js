import { recordTerms } from '../search/records.js';
import { instantsOf, workingDaysIn } from './absence.js';
import { REQUEST_KINDS, spanOf } from './kinds.js';

/** A pending request, with its times and working days by the requester's workplace. */
export const newRequest = (details, workplace) => ({
  amount: null,
  imageUrls: [],
  status: 'pending',
  decidedAt: null,
  days: REQUEST_KINDS[details.kind].isAbsence ? workingDaysIn(spanOf(details), workplace) : null,
  ...instantsOf(spanOf(details), workplace.timeZone),
  terms: recordTerms('requests', details),
  ...details,
});

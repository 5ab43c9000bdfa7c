import { prepareCorrection } from '../attendance/corrections.js';
import { prepareAbsence, prepareShortening } from './absences.js';

const PREPARERS = {
  leave: prepareAbsence,
  trip: prepareAbsence,
  shorterLeave: prepareShortening,
  shorterTrip: prepareShortening,
  correction: prepareCorrection,
};

const nothing = () => {};

/**
 * Refuses a request that could not take effect, or with the status 'cancelled' be undone. Otherwise
 * resolves to a function that writes what it changes elsewhere: call it after the last read.
 */
export async function prepareEffects(company, request, transaction) {
  const hasEffects = !['rejected', 'withdrawn'].includes(request.status);
  return (
    (hasEffects && (await PREPARERS[request.kind]?.(company, request, transaction))) || nothing
  );
}

import { Refusal } from '@muster/domain/refusal';
import { isClaimedIn, mileageFor, refuseMissingReceipt } from '@muster/domain/requests/expenses';
import { timesOf } from '@muster/domain/requests/request';
import { t } from '@muster/domain/words';
import { fetchRow } from '../platform/database.js';
import { requestsOf } from './records.js';

/** The approver learns the distance, and nothing else of the route. */
async function checkMileage(company, claim, line, settings) {
  const route = await fetchRow(company.collection('routes').doc(line.mileage.routeId));
  if (route?.memberId !== claim.memberId) throw new Refusal(t('You have no such recorded route.'));
  const { mileage, amount } = mileageFor(route, settings);
  if (amount === line.amount && claim.currency === settings.currency) return mileage;
  throw new Refusal(
    t('The mileage rate or the route has changed. Remove that line, and add it again.'),
  );
}

async function fetchDestination(company, { memberId, fields: { tripId } }) {
  const trip = await fetchRow(requestsOf(company).doc(tripId));
  if (trip?.memberId !== memberId || trip.kind !== 'trip')
    throw new Refusal(t('You have no such trip.'));
  return trip.fields.destination;
}

/** Refuses a claim that breaks the company's rules, or resolves to its `fields` as they are stored. */
export async function checkClaim(company, member, claim, { settings, nearby }) {
  const { endDate, tripId } = claim.fields;
  if (timesOf({ startDate: endDate, endDate }, member, settings).startAt > Date.now())
    throw new Refusal(t('That date is still to come.'));
  refuseMissingReceipt(claim, settings);

  const lines = claim.fields.lines.map(async (line) => ({
    ...line,
    mileage: line.mileage && (await checkMileage(company, claim, line, settings)),
    isLikelyDuplicate: isClaimedIn(nearby, line),
  }));
  return {
    ...claim.fields,
    lines: await Promise.all(lines),
    tripDestination: tripId && (await fetchDestination(company, claim)),
  };
}

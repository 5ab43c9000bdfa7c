import { msg } from './words.js';

/** Each outranks those before it: proof that a phone was reached beats a report that it was not. */
export const ALERT_STATUSES = ['queued', 'failed', 'delivered', 'answered'];

/** Reports repeat and come in any order, and every order ends in the same status. */
export const outranks = (status, other) =>
  ALERT_STATUSES.indexOf(status) > ALERT_STATUSES.indexOf(other);

const FAILURES = {
  noPhone: msg('no phone number'),
  notSetUp: msg('not set up'),
  country: msg('this number’s country cannot be dialled'),
  hourlyLimit: msg('already had 3 alerts in the last hour'),
  allowance: msg('this month’s allowance is used up'),
  serverLimit: msg('this server’s monthly limit is reached'),
  confirmed: msg('confirmed before it was sent'),
  undiallable: msg('can no longer be dialled'),
  unreachable: msg('gateway unreachable'),
  noReport: msg('no report from the carrier'),
  recalled: msg('the message was recalled'),
  ended: msg('the roll-call had ended'),
  settled: msg('no longer needed'),
  unknown: msg('no reason given'),
};

/** The keys that Muster stores as a failure's `reason`. Any other reason is the gateway's own text. */
export const REASONS = Object.fromEntries(
  Object.entries(FAILURES).map(([name, { id }]) => [name, id]),
);

export const reasonWords = (reason) =>
  Object.values(FAILURES).find(({ id }) => id === reason) ?? reason;

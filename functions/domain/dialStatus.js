/** Each outranks those before it: proof that a phone was reached beats a report that it was not. */
export const ALERT_STATUSES = ['queued', 'failed', 'delivered', 'answered'];

/** Reports repeat and come in any order, and every order ends in the same status. */
export const outranks = (status, other) =>
  ALERT_STATUSES.indexOf(status) > ALERT_STATUSES.indexOf(other);

// A cover is the search for someone to work one shift. Its `history` has an event for each step.
import { HOUR, MINUTE } from '../time.js';
import { msg } from '../words.js';

export const ASKED_AT_ONCE = 3;

export const EARLIEST_SICK_CALL = 48 * HOUR;

const NEAR = 3 * HOUR;
const LONGEST_WARNING = 2 * HOUR;

export const COVER_STATUSES = {
  asking: { label: msg('cover|Asking') },
  waiting: { label: msg('swap|To approve') },
  covered: { label: msg('cover|Covered') },
  ended: { label: msg('cover|Stopped') },
};

export const LIVE_STATUSES = ['asking', 'waiting'];

export const isLive = ({ status }) => LIVE_STATUSES.includes(status);

/** What has become of an offer that is no longer 'offered'. */
export const OFFER_OUTCOMES = {
  declined: msg('You have said no.'),
  waiting: msg('It is yours once a manager approves.'),
  taken: msg('The shift is yours.'),
  gone: msg('This shift has been taken, or is no longer open.'),
};

/** A no can be taken back while the shift is open. */
export const isAnswerable = ({ status }) => status === 'offered' || status === 'declined';

export const isNear = ({ startAt }, now) => startAt - now <= NEAR;

export const pauseOf = (cover, now) => (isNear(cover, now) ? 3 : 30) * MINUTE;

/** The lead keeps half of the time that there was, and at most two hours. */
export const alertTimeOf = ({ startAt }, now) =>
  startAt - Math.min((startAt - now) / 2, LONGEST_WARNING);

/** When the round's time is up. A look in between, as after a no, does not put that off. */
export function nextStepTimeOf(cover, now) {
  const pause = pauseOf(cover, now);
  return (cover.round?.at > now - pause ? cover.round.at : now) + pause;
}

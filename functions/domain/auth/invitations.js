// A member's invitation is `{ contact, sentAt, problem, isBarred }`: where the last one went or was to go,
// when one last went there, in words why the last try did not, and whether another would fare the same.
import { excerpt } from '../text.js';
import { DAY } from '../time.js';

export const TIME_BETWEEN_INVITATIONS = DAY;

/** An SMS costs money, so it is for those who have no email. */
export const invitedContactOf = ({ email, phone }) => email || phone;

/** 'joined', 'declined', 'uninvited', 'failed', 'invited' or, once they can be reminded, 'overdue'. */
export function invitationStatus(member, invitation, now) {
  if (member.userId) return 'joined';
  if (member.declined) return 'declined';
  if (invitation?.contact !== invitedContactOf(member)) return 'uninvited';
  if (invitation.problem) return 'failed';
  return invitation.sentAt > now - TIME_BETWEEN_INVITATIONS ? 'invited' : 'overdue';
}

export const canBeInvited = (status) => ['uninvited', 'failed', 'overdue'].includes(status);

/** Whether moving in still waits for this person's invitation. */
export const isStillToInvite = ({ status, invitation }) =>
  status === 'uninvited' || (status === 'failed' && !invitation.isBarred);

/** A name in which no mail or SMS app finds a web address, an email or a number to call. */
const withoutLinks = (name) =>
  name
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[:/\\@]+|[.。]+(?=[^\s,])/g, ' ')
    .replace(/\+?\p{Nd}([^\p{L}\p{Nd}]*\p{Nd}){4,}/gu, '…')
    .replace(/\s+/g, ' ')
    .trim();

/** A sender's or company's name, as it is told to someone who has never signed in. */
export const nameForStrangers = (name) => excerpt(withoutLinks(name), 40);

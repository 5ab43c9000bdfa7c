// An announcement's `state` is 'scheduled', 'live' or 'ended'. The rules open it to its `audience`, which the
// server makes from the one that its author has `chosen`.
import { EVERYONE } from '../directory/audience.js';
import { hasRole } from '../roles.js';

export const PLAIN_CHOICES = {
  chosen: [EVERYONE],
  mediaUrls: [],
  isPinned: false,
  mustConfirm: false,
  publishAt: null,
  lastDate: null,
};

/** Confirmations count from the version `confirmFrom` on. One that `isStanding` stays on top of the list. */
export const PLAIN_ANNOUNCEMENT = {
  ...PLAIN_CHOICES,
  audience: [EVERYONE],
  isForTeam: false,
  state: 'live',
  isStanding: false,
  version: 1,
  confirmFrom: 1,
};

export const mayAnnounce = (member, company) =>
  hasRole(member, company.managersAnnounce ? 'manager' : 'admin');

export const mayManage = (announcement, member) =>
  announcement.authorId === member.id || hasRole(member, 'admin');

export const hasConfirmed = ({ confirmFrom }, mark) => mark?.confirmedVersion >= confirmFrom;

export const asksToConfirm = ({ mustConfirm, state }) => mustConfirm && state === 'live';

// Each limit has the `problem` that an admin reads beside someone whom it held back.
import { TIME_BETWEEN_INVITATIONS } from '@muster/domain/auth/invitations';
import { DAY } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { inTransaction } from '../platform/database.js';
import { fetchCounters, refundUse } from '../platform/rateLimit.js';
import { numberSetting } from '../platform/settings.js';

const MONTH = 30 * DAY;

const PER_ADDRESS = {
  name: 'invitations-address',
  most: 5,
  window: MONTH,
  problem: msg('This contact has had too many invitations this month.'),
};
const PER_ADDRESS_AND_COMPANY = {
  name: 'invitations-pause',
  most: 1,
  window: TIME_BETWEEN_INVITATIONS,
  problem: msg('This contact was invited less than a day before.'),
};

const CAPS = {
  mail: {
    window: DAY,
    company: [
      'INVITATION_MAIL_ALLOWANCE',
      1_000,
      msg('The company’s invitation mails for the day were used up.'),
    ],
    overall: [
      'INVITATION_MAILS_PER_DAY',
      5_000,
      msg('The server’s invitation mails for the day were used up.'),
    ],
  },
  sms: {
    window: MONTH,
    company: [
      'INVITATION_SMS_ALLOWANCE',
      200,
      msg('The company’s invitation SMS for the month were used up.'),
    ],
    overall: [
      'INVITATION_SMS_PER_MONTH',
      1_000,
      msg('The server’s invitation SMS for the month were used up.'),
    ],
  },
};

function capOf(channel, scope) {
  const {
    window,
    [scope]: [setting, usual, problem],
  } = CAPS[channel];
  return {
    name: `invitations-${channel}-${scope}`,
    most: numberSetting(setting, usual),
    window,
    problem,
  };
}

const ownLimits = (company, contact) => [
  [PER_ADDRESS_AND_COMPANY, `${company.id} ${contact}`],
  [PER_ADDRESS, contact],
];

const sharedLimits = (company, channel) => [
  [capOf(channel, 'company'), company.id],
  [capOf(channel, 'overall'), 'all'],
];

/** Counts an invitation to each contact, as far as the limits go. Resolves to each one's problem, or null. */
export const admitInvitations = (company, channel, contacts) =>
  inTransaction(async (transaction) => {
    async function fetchLimits(pairs) {
      const counters = await fetchCounters(transaction, pairs);
      return counters.map((counter, index) => ({ ...counter, problem: pairs[index][0].problem }));
    }
    const shared = await fetchLimits(sharedLimits(company, channel));
    const own = await Promise.all(
      contacts.map((contact) => fetchLimits(ownLimits(company, contact))),
    );

    return own.map((limits) => {
      const reached = [...limits, ...shared].find(({ isUsedUp }) => isUsedUp());
      if (!reached) [...limits, ...shared].forEach(({ count }) => count());
      return reached?.problem ?? null;
    });
  });

/** For one that was not sent. If it `mayHaveGone`, it may be charged for, and still counts against the caps. */
export function refundInvitation(batch, company, { channel, contact, mayHaveGone }) {
  const unused = [
    ...ownLimits(company, contact),
    ...(mayHaveGone ? [] : sharedLimits(company, channel)),
  ];
  for (const [limit, subject] of unused) refundUse(batch, limit, subject);
}

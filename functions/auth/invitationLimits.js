// Each limit has the `problem` that an admin reads beside someone whom it held back.
import { TIME_BETWEEN_INVITATIONS } from '@muster/domain/auth/invitations';
import { DAY } from '@muster/domain/time';
import { msg } from '@muster/domain/words';
import { admitEach, refundSend } from '../platform/rateLimit.js';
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
    capsCost: true,
  };
}

const limitsOf = (company, channel, contact) => [
  [PER_ADDRESS_AND_COMPANY, `${company.id} ${contact}`],
  [PER_ADDRESS, contact],
  [capOf(channel, 'company'), company.id],
  [capOf(channel, 'overall'), 'all'],
];

/** Counts an invitation to each contact, as far as the limits go. Resolves to each one's problem, or null. */
export async function admitInvitations(company, channel, contacts) {
  const reached = await admitEach(contacts.map((contact) => limitsOf(company, channel, contact)));
  return reached.map((limit) => limit?.problem ?? null);
}

export const refundInvitation = (batch, company, { channel, contact, mayHaveGone }) =>
  refundSend(batch, limitsOf(company, channel, contact), { mayHaveGone });

// Anyone can create a company and type any address. So the wording is fixed, and all of it is capped.
import { nameForStrangers } from '@muster/domain/auth/invitations';
import { REASONS, reasonWords } from '@muster/domain/dialStatus';
import { chunk } from '@muster/domain/lists';
import { DAY } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { fetchOptOuts } from '../auth/optOuts.js';
import { Alerter, mayDial } from '../delivery/alerter.js';
import { issueAnswerLink } from '../delivery/links.js';
import { Mailer } from '../delivery/mailer.js';
import { fetchReach } from '../directory/reach.js';
import { fetchBelowMembers } from '../notifications/memberRows.js';
import { fetchRow, fetchRowsById } from '../platform/database.js';
import { inLocale } from '../platform/languages.js';
import { logFailure } from '../platform/log.js';
import { admitEach } from '../platform/rateLimit.js';
import { numberSetting } from '../platform/settings.js';

const ADMITTED_AT_ONCE = 100;
const SENT_AT_ONCE = 10;

const PER_CONTACT = { name: 'links-contact', most: 12, window: DAY };

const DIALLED = {
  window: 30 * DAY,
  company: ['OFFER_ALLOWANCE', 100],
  overall: ['OFFERS_PER_MONTH', 1_000],
};
const MAILED = {
  window: DAY,
  company: ['LINK_MAIL_ALLOWANCE', 1_000],
  overall: ['LINK_MAILS_PER_DAY', 5_000],
};

// All sends count in the same documents, so transactions side by side would only undo each other.
const inTurn = pLimit(1);

/** Offers are counted apart, so that notices cannot use up what a sick call needs. */
function limitsOf(company, { kind }, channel, contact) {
  const caps = channel === 'mail' ? MAILED : DIALLED;
  const capOf = ([setting, usual]) => ({
    name: `${setting}-${kind === 'offer' ? kind : 'notice'}`,
    most: numberSetting(setting, usual),
    window: caps.window,
  });
  return [
    [PER_CONTACT, `${company.id} ${contact}`],
    [capOf(caps.company), company.id],
    [capOf(caps.overall), 'all'],
  ];
}

function problemWith(contact, channel) {
  if (!contact) return channel === 'mail' ? msg('no email address') : reasonWords(REASONS.noPhone);
  return channel === 'mail' || mayDial(contact) ? null : reasonWords(REASONS.country);
}

const withoutProblem = (recipients) => recipients.filter(({ problem }) => !problem);

/** Each member as `{ member, contact, problem }`. Those with no problem have been counted against the caps. */
async function admit(company, members, channel, link) {
  const reach = await fetchReach(members, channel === 'mail' ? 'email' : 'phone');
  const recipients = reach.map(({ address: contact }, index) => ({
    member: members[index],
    contact,
    problem: problemWith(contact, channel),
  }));

  const unsigned = withoutProblem(recipients).filter(({ member }) => !member.userId);
  const optOuts = await fetchOptOuts(unsigned.map(({ contact }) => contact));
  unsigned.forEach((recipient, index) => {
    if (recipient.member.declined || optOuts[index])
      recipient.problem = msg('they want no messages');
  });

  const willing = withoutProblem(recipients);
  const asks = willing.map(({ contact }) => limitsOf(company, link, channel, contact));
  const reached = await inTurn(admitEach, asks);
  willing.forEach((recipient, index) => {
    if (reached[index]) recipient.problem = msg('the cap for offers is reached');
  });
  return recipients;
}

async function mail(contact, words, url) {
  try {
    await Mailer.send(
      contact,
      words,
      `${words}\n${url}\n\n${t('This link is only for you, and needs no sign-in.')}`,
    );
    return null;
  } catch (error) {
    logFailure('An answer link could not be mailed', { error });
    return msg('the mail could not be sent');
  }
}

async function dial(contact, channel, text) {
  const { status, reason = REASONS.unknown } = await Alerter.dispatch(contact, channel, text);
  return status === 'failed' ? reasonWords(reason) : null;
}

/**
 * Sends `link`, which is `{ kind, subjectId, headline }`, by 'mail' or 'sms', or has a 'call' speak
 * its headline. Resolves, for each member, to why it could not, or to null.
 */
async function sendLinks(company, members, channel, { headline, ...link }) {
  if (members.length === 0) return [];
  const memberIds = members.map(({ id }) => id);
  const [{ name }, settings, recipients] = await Promise.all([
    fetchRow(company),
    fetchBelowMembers(company, memberIds, 'settings/notifications'),
    admit(company, members, channel, link),
  ]);

  async function send({ member, contact }, locale) {
    const words = t('{name}: {text}', {
      name: nameForStrangers(name),
      text: headline,
    });
    if (channel === 'call')
      return dial(
        contact,
        channel,
        `${words} ${t('Answer in Muster, or by the link in your messages.')}`,
      );
    const url = await issueAnswerLink(company, link, { memberId: member.id, contact, locale });
    return channel === 'mail'
      ? mail(contact, words, url)
      : dial(contact, channel, `${words}\n${url}`);
  }

  return pLimit(SENT_AT_ONCE).map(recipients, (recipient, index) => {
    const locale = settings[index]?.locale ?? recipient.member.language;
    return recipient.problem ?? inLocale(locale, () => send(recipient, locale));
  });
}

export const sendLink = async (company, member, channel, link) =>
  (await sendLinks(company, [member], channel, link))[0];

/** Takes a notice's link to those who have never signed in. Mail comes first, since it is free. */
export async function sendLinksOfNotice(company, memberIds, link) {
  const members = await fetchRowsById(company.collection('members'), memberIds);
  const unsigned = members.filter(({ userId }) => !userId);
  for (const group of chunk(unsigned, ADMITTED_AT_ONCE)) {
    const problems = await sendLinks(company, group, 'mail', link);
    const unmailed = group.filter((member, index) => problems[index]);
    await sendLinks(company, unmailed, 'sms', link);
  }
}

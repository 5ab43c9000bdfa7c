// Anyone can create a company and type any address. So the wording is fixed, and all of it is capped.
import { withoutLinks } from '@muster/domain/auth/invitations';
import { REASONS, reasonWords } from '@muster/domain/dialStatus';
import { excerpt } from '@muster/domain/text';
import { DAY } from '@muster/domain/time';
import { msg, t } from '@muster/domain/words';
import pLimit from 'p-limit';
import { fetchOptOuts } from '../auth/optOuts.js';
import { Alerter, mayDial } from '../delivery/alerter.js';
import { issueAnswerLink } from '../delivery/links.js';
import { Mailer } from '../delivery/mailer.js';
import { fetchReach } from '../directory/reach.js';
import { fetchBelowMembers } from '../notifications/memberRows.js';
import { fetchRow, fetchRowsById, inTransaction } from '../platform/database.js';
import { inLocale } from '../platform/languages.js';
import { logFailure } from '../platform/log.js';
import { fetchCounters } from '../platform/rateLimit.js';
import { numberSetting } from '../platform/settings.js';

const LONGEST_NAME = 40;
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
const isAdmitted = (company, { kind }, channel, contact) =>
  inTransaction(async (transaction) => {
    const caps = channel === 'mail' ? MAILED : DIALLED;
    const capOf = ([setting, usual]) => ({
      name: `${setting}-${kind === 'offer' ? kind : 'notice'}`,
      most: numberSetting(setting, usual),
      window: caps.window,
    });
    const counters = await fetchCounters(transaction, [
      [PER_CONTACT, `${company.id} ${contact}`],
      [capOf(caps.company), company.id],
      [capOf(caps.overall), 'all'],
    ]);
    if (counters.some(({ isUsedUp }) => isUsedUp())) return false;
    counters.forEach(({ count }) => count());
    return true;
  });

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
 * its headline. Resolves to why it could not, or to null.
 */
export async function sendLink(company, member, channel, { headline, ...link }) {
  const [{ name }, [{ address: contact }], [settings]] = await Promise.all([
    fetchRow(company),
    fetchReach([member], channel === 'mail' ? 'email' : 'phone'),
    fetchBelowMembers(company, [member.id], 'settings/notifications'),
  ]);
  if (!contact) return channel === 'mail' ? msg('no email address') : reasonWords(REASONS.noPhone);
  if (channel !== 'mail' && !mayDial(contact)) return reasonWords(REASONS.country);
  if (!member.userId && (member.declined || (await fetchOptOuts([contact]))[0]))
    return msg('they want no messages');
  if (!(await inTurn(isAdmitted, company, link, channel, contact)))
    return msg('the cap for offers is reached');

  const locale = settings?.locale ?? member.language;
  return inLocale(locale, async () => {
    const words = t('{name}: {text}', {
      name: excerpt(withoutLinks(name), LONGEST_NAME),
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
  });
}

/** Takes a notice's link to those who have never signed in. Mail comes first, since it is free. */
export async function sendLinksOfNotice(company, memberIds, link) {
  const members = await fetchRowsById(company.collection('members'), memberIds);
  await pLimit(SENT_AT_ONCE).map(
    members.filter(({ userId }) => !userId),
    async (member) =>
      (await sendLink(company, member, 'mail', link)) && sendLink(company, member, 'sms', link),
  );
}

// The wording is fixed. The two names in it are all that a sender chooses.
import { nameForStrangers } from '@muster/domain/auth/invitations';
import { reasonWords } from '@muster/domain/dialStatus';
import { msg, t } from '@muster/domain/words';
import { Alerter } from '../delivery/alerter.js';
import { linkTo } from '../delivery/links.js';
import { isAddressRefused, Mailer } from '../delivery/mailer.js';
import { logFailure } from '../platform/log.js';
import { optOutKeyOf } from './optOuts.js';

const linkFor = (contact, more) =>
  linkTo(`/welcome?${new URLSearchParams({ to: contact, key: optOutKeyOf(contact), ...more })}`);

async function mail(contact, { headline, link, company }) {
  const optOutLink = linkFor(contact, { stop: 1 });
  const paragraphs = link
    ? [
        `${t('Sign in with this address. You need no password.')}\n${link}`,
        `${t('If this is not for you, you can stop all invitations to this address.')}\n${optOutLink}`,
      ]
    : [t('Open the Muster app and sign in with {contact}, to accept or to decline.', { contact })];
  const about = t('Muster is where {company} chats and keeps its daily work.', { company });

  try {
    const body = [headline, about, ...paragraphs].join('\n\n');
    await Mailer.send(contact, t('Join {company} on Muster', { company }), body, { optOutLink });
    return {};
  } catch (error) {
    if (isAddressRefused(error)) return { problem: msg('The mail server refused this address.') };
    logFailure('An invitation could not be mailed', { error });
    return { problem: msg('The mail server was down.') };
  }
}

async function sms(contact, { headline, link }) {
  const next = link
    ? t('Sign in, or stop invitations: {link}', { link })
    : t('Open the Muster app and sign in with {contact}, to accept or to decline.', { contact });
  const { status, reason, mayHaveGone } = await Alerter.dispatch(
    contact,
    'sms',
    `${headline} ${next}`,
  );
  if (status !== 'failed') return {};
  return {
    problem: msg('The SMS failed: {reason}.', { reason: reasonWords(reason) }),
    mayHaveGone,
  };
}

/** Sends one in the current language. Resolves to `{}`, or to its `problem` and whether it `mayHaveGone`. */
export function deliverInvitation({ channel, contact, isReminder }, { senderName, companyName }) {
  const [sender, company] = [senderName, companyName].map(nameForStrangers);
  const headline = isReminder
    ? t('A reminder: {sender} has invited you to join {company} on Muster.', { sender, company })
    : t('{sender} invites you to join {company} on Muster.', { sender, company });
  return { mail, sms }[channel](contact, { headline, link: linkFor(contact), company });
}

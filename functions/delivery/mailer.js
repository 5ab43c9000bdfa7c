import { SECOND } from '@muster/domain/time';
import { numberSetting, optionalSetting, requiredSetting } from '../platform/settings.js';

const IMPLICIT_TLS_PORT = 465;
const TIME_LIMIT = 10 * SECOND;

function smtpOptions() {
  const port = numberSetting('SMTP_PORT', 587);
  const user = optionalSetting('SMTP_USER');
  return {
    host: requiredSetting('SMTP_HOST'),
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: optionalSetting('SMTP_TLS') !== 'optional',
    auth: user ? { user, pass: requiredSetting('SMTP_PASSWORD') } : undefined,
    connectionTimeout: TIME_LIMIT,
    greetingTimeout: TIME_LIMIT,
    socketTimeout: TIME_LIMIT,
  };
}

/** Whether a failure of `send` lies with the recipient's address, and not with the server. */
export const isAddressRefused = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

export const Mailer = {
  async send(to, subject, body, { optOutLink } = {}) {
    // Loaded on use, so that functions which send no mail start faster.
    const { createTransport } = await import('nodemailer');
    await createTransport(smtpOptions()).sendMail({
      from: requiredSetting('MAIL_FROM'),
      to: { name: '', address: to },
      subject,
      text: body,
      ...(optOutLink && { list: { unsubscribe: optOutLink } }),
    });
  },
};

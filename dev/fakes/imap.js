import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import imapkit from 'imapkit';
import { LOOPBACK } from '../stack/ports.js';

export const MAILBOX_PASSWORD = 'harbor-app-password';

export const mailboxLogin = (port, address) => ({
  imapHost: `${LOOPBACK}:${port}`,
  address,
  password: MAILBOX_PASSWORD,
});

export const createImapServer = (options) => imapkit({ secureConnection: true, ...options });

/** The server's own key and certificate, which are good for loopback only. */
export const imapCredentials = () => createImapServer().getCredentials();

/** A mail as an IMAP server takes it. */
export function composeMail({
  subject,
  from = 'news@supplier.example',
  isFlagged = false,
  at = Date.now(),
  id = randomUUID(),
}) {
  const date = new Date(at);
  const headers = [
    `From: ${from}`,
    `Subject: ${subject}`,
    `Date: ${date.toUTCString()}`,
    `Message-ID: <${id}@mail.example>`,
  ];
  return {
    raw: `${headers.join('\r\n')}\r\n\r\nMuster never reads this part.\r\n`,
    flags: isFlagged ? ['\\Flagged'] : [],
    internaldate: date,
  };
}

export const dropMail = (server, address, mail) =>
  server.control.account(address).addMessage('INBOX', composeMail(mail));

export function addMailbox(server, address, mails = []) {
  server.control.addUser(address, { password: MAILBOX_PASSWORD });
  for (const mail of mails) dropMail(server, address, mail);
}

/** A server that takes connections and never answers. */
export async function startSilentServer(port) {
  const server = createServer((socket) => socket.resume().on('error', () => socket.destroy()));
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}

import { ImapFlow } from 'imapflow';
import { startDovecot } from '../../dev/fakes/dovecot.js';
import {
  addMailbox,
  composeMail,
  createImapServer,
  imapCredentials,
  MAILBOX_PASSWORD,
  mailboxLogin,
} from '../../dev/fakes/imap.js';
import { LOOPBACK } from '../../dev/stack/ports.js';

export async function startImapKit(options) {
  const server = createImapServer(options);
  return {
    port: await server.start(0, LOOPBACK),
    stop: () => server.stop(),
    addUser: (address) => addMailbox(server, address),
    changePassword: (address) => server.control.updateUser(address, { password: 'another' }),
    renumber: (address) =>
      server.control.account(address).resetUidValidity('INBOX', { uids: 'renumber' }),
  };
}

const DOVECOT_PATH = process.env.DOVECOT_PATH;

export const IMAP_SERVERS = {
  ImapKit: startImapKit,
  ...(DOVECOT_PATH && { Dovecot: () => startDovecot(DOVECOT_PATH) }),
};

/** A mailbox, and its owner's other mail program: `inInbox(work)` gives `work` an ImapFlow in the inbox. */
export function openMailbox({ port, addUser }, address) {
  addUser?.(address);

  async function inInbox(work) {
    const client = new ImapFlow({
      host: LOOPBACK,
      port,
      secure: true,
      tls: { ca: imapCredentials().cert },
      auth: { user: address, pass: MAILBOX_PASSWORD },
      logger: false,
    });
    await client.connect();
    try {
      await client.mailboxOpen('INBOX');
      return await work(client);
    } finally {
      await client.logout();
    }
  }

  const receive = (...mails) =>
    inInbox(async (client) => {
      for (const { raw, flags, internaldate } of mails.map(composeMail)) {
        await client.append('INBOX', raw, flags, internaldate);
      }
    });

  return {
    inInbox,
    receive,
    login: mailboxLogin(port, address),
  };
}

import { msg } from '../words.js';

/** Why a mailbox cannot be read: its `syncState`, the form's `field` at fault, and the way out. */
export const MAIL_PROBLEMS = {
  password: {
    syncState: 'auth_error',
    field: 'password',
    message: msg(
      'The server refused this address or password. Create an app password in your mail account’s security settings, and enter that.',
    ),
  },
  noPasswords: {
    syncState: 'auth_error',
    field: 'imapHost',
    message: msg(
      'This provider allows no app passwords for IMAP. Forward your mail to a mailbox that does, and link that.',
    ),
  },
  keyChanged: {
    syncState: 'auth_error',
    field: 'password',
    message: msg('The saved password can no longer be read. Enter it again.'),
  },
  certificate: {
    syncState: 'unreachable',
    field: 'imapHost',
    message: msg(
      'The server’s certificate cannot be trusted, so no password was sent. Check the server’s name, or ask whoever runs it.',
    ),
  },
  noTls: {
    syncState: 'unreachable',
    field: 'imapHost',
    message: msg(
      'The server offers no encrypted connection on this port. IMAP usually uses port 993.',
    ),
  },
  privateAddress: {
    syncState: 'unreachable',
    field: 'imapHost',
    message: msg('This server is on a private network. Ask whoever runs Muster to allow it.'),
  },
  unreachable: {
    syncState: 'unreachable',
    field: 'imapHost',
    message: msg('The mail server could not be reached. Check its name, or try again later.'),
  },
};

import { once } from 'node:events';
import { isIP } from 'node:net';
import { createSecureContext, rootCertificates } from 'node:tls';
import { RECENT_DAYS } from '@muster/domain/mail/items';
import { parseServer } from '@muster/domain/mail/schemas';
import { DAY, SECOND } from '@muster/domain/time';
import { logWarning } from '../platform/log.js';
import { listSetting, numberSetting, optionalSetting } from '../platform/settings.js';
import { resolveAllowedAddress } from './allowedAddress.js';
import { diagnose, MailProblem } from './problem.js';

const MOST_FETCHED = 50;
const LONGEST_RESPONSE = 2 * 1024 * 1024;
const HEADERS = { uid: true, flags: true, envelope: true, internalDate: true };

// Reading the root certificates takes longer than a whole sync.
const trustByAuthority = new Map();

function trust() {
  const authority = optionalSetting('IMAP_TRUSTED_CA');
  if (authority && !trustByAuthority.has(authority)) {
    trustByAuthority.set(authority, createSecureContext({ ca: [...rootCertificates, authority] }));
  }
  return { rejectUnauthorized: true, secureContext: trustByAuthority.get(authority) };
}

const startsPlain = (port) => ['143', ...listSetting('IMAP_STARTTLS_PORTS')].includes(String(port));

async function createClient({ host, port }, auth) {
  const { ImapFlow } = await import('imapflow');
  return new ImapFlow({
    host: await resolveAllowedAddress(host),
    servername: isIP(host) ? undefined : host,
    port,
    ...(startsPlain(port) ? { secure: false, doSTARTTLS: true } : { secure: true }),
    tls: trust(),
    auth,
    logger: false,
    disableAutoIdle: true,
    disableCompression: true,
    maxLineLength: LONGEST_RESPONSE,
    maxLiteralSize: LONGEST_RESPONSE,
    maxResponseSize: LONGEST_RESPONSE,
  });
}

/** Stops at what was asked for, however much a server sends. */
async function fetchHeaders(client, range, options) {
  const mails = [];
  for await (const mail of client.fetch(range, HEADERS, options)) {
    if (mail.envelope) mails.push(mail);
    if (mails.length > MOST_FETCHED) throw new RangeError('The server sent too many mails.');
  }
  return mails;
}

async function readRecent(client, managerEmail) {
  await client.connect();
  const { exists } = await client.mailboxOpen('INBOX', { readOnly: true });
  if (exists === 0) return [];

  const since = new Date(Date.now() - RECENT_DAYS * DAY);
  const mails = await fetchHeaders(client, `${Math.max(exists - MOST_FETCHED + 1, 1)}:${exists}`);
  if (exists > MOST_FETCHED) {
    const flagged = { flagged: true };
    const important = managerEmail ? { or: [flagged, { from: managerEmail }] } : flagged;
    const found = await client.search({ since, ...important }, { uid: true });
    if (!found) throw new MailProblem('unreachable');

    const earlier = found.filter((uid) => !mails.some((mail) => mail.uid === uid));
    if (earlier.length > 0) {
      mails.push(...(await fetchHeaders(client, earlier.slice(-MOST_FETCHED), { uid: true })));
    }
  }
  return mails.filter(
    ({ internalDate, flags }) => internalDate >= since && !flags.has('\\Deleted'),
  );
}

/**
 * The headers of an inbox's latest mails, and of earlier ones that may be important. The inbox is
 * opened read-only, so nothing is marked as seen. It fails only with a MailProblem.
 */
export async function fetchRecentMail(
  { memberId, imapHost, address, login },
  password,
  managerEmail,
) {
  const server = parseServer(imapHost);
  const deadline = AbortSignal.timeout(numberSetting('IMAP_TIME_LIMIT_SECONDS', 20) * SECOND);
  const inTime = (work) =>
    Promise.race([work, once(deadline, 'abort').then(() => deadline.throwIfAborted())]);
  const logFailure = (error) =>
    logWarning('A mailbox could not be read', {
      error,
      memberId,
      problem: diagnose(error, server.host),
    });

  let client;
  try {
    client = await inTime(createClient(server, { user: login || address, pass: password }));
    return await inTime(readRecent(client.on('error', logFailure), managerEmail));
  } catch (error) {
    logFailure(error);
    throw new MailProblem(diagnose(error, server.host));
  } finally {
    client?.close();
  }
}

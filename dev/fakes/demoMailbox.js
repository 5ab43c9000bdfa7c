import { HOUR } from '@muster/domain/time';
import express from 'express';
import { onShutdown } from '../../scripts/command.js';
import { DEMO_PEOPLE } from '../demo/people.js';
import { LOOPBACK } from '../stack/ports.js';
import { addMailbox, createImapServer, dropMail, mailboxLogin } from './imap.js';

const { dana, grace } = DEMO_PEOPLE;

// Hours ago, sender, subject, and whether it is flagged.
const MAILS = [
  [70, 'Pallet Pool <billing@palletpool.example>', 'Your statement is ready'],
  [50, 'Port Authority <permits@port.example>', 'Gate permit expires on Friday', true],
  [27, 'Lift & Dock <service@liftdock.example>', 'Engineer’s visit for dock 2'],
  [6, `${grace.name} <${grace.email}>`, 'Figures for the board meeting'],
  [4, 'Northgate Builders <orders@northgate.example>', 'Collection times next week'],
  [2, 'Freight Weekly <news@freightweekly.example>', 'Diesel prices ease again'],
];

export const demoMailboxLogin = (ports) => mailboxLogin(ports.imap, dana.email);

/** Starts the IMAP server with Dana's mailbox, and resolves to the dev inbox's routes for it. */
export async function startDemoMailbox(ports) {
  const server = createImapServer();
  const mails = MAILS.map(([hoursAgo, from, subject, isFlagged], index) => ({
    id: `demo-${index}`,
    at: Date.now() - hoursAgo * HOUR,
    from,
    subject,
    isFlagged,
  }));
  addMailbox(server, dana.email, mails);
  await server.start(ports.imap, LOOPBACK);
  onShutdown(() => server.stop());

  return express
    .Router()
    .get('/api/mailbox', (request, response) => response.json(demoMailboxLogin(ports)))
    .post('/api/mailbox/flagged', (request, response) => {
      const subject = `Container held at customs since ${new Date().toLocaleTimeString('en-GB')}`;
      dropMail(server, dana.email, {
        from: 'Customs desk <desk@port.example>',
        subject,
        isFlagged: true,
      });
      response.json({ subject });
    });
}

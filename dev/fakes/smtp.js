import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export function createSmtpServer(deliveries) {
  async function receive(stream, session) {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    const [{ address: to }] = session.envelope.rcptTo;
    const status = deliveries.modeFor(to) === 'deliver' ? 'delivered' : 'failed';
    deliveries.add({ type: 'mail', to, title: subject, text, status });
    if (status === 'failed') throw new Error('Failure is forced in the dev inbox.');
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receive),
  });
  return server.on('error', (error) => console.error('The fake SMTP server:', error.message));
}

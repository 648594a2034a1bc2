import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Starts an SMTP server on a free loopback port that keeps each message in memory.
 * `emails` is `[{ to, subject, text }]`, newest first, with one element per recipient.
 */
export async function startSmtpServer({ logger }) {
  const emails = [];

  async function storeMessage(stream, { rcptTo }) {
    const { subject = '', text = '' } = await simpleParser(stream);
    for (const { address } of rcptTo) emails.unshift({ to: address, subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) =>
      storeMessage(stream, envelope).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => logger.warn({ error }, 'SMTP connection failed'));
  const listener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${listener.address().port}`,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

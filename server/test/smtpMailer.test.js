import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtpMailer.js';

it('adds no header for a line break in the subject', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'hello@example.com' });

  await mailer.send({ to: 'elena@example.com', subject: 'Lunch\r\nX-Injected: 1', text: 'Hello' });

  expect(messages).toEqual([expect.not.stringMatching(/^X-Injected/m)]);
});

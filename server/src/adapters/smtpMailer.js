import nodemailer from 'nodemailer';

// With the defaults of 2 and 10 minutes, a stalled SMTP server occupies every job worker and delays reminders.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

/** Returns a mailer whose `send({ to, subject, text })` delivers through the SMTP server at `smtpUrl`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS_MS }, { from: mailFrom });
  return { send: (message) => transport.sendMail(message) };
}

import nodemailer from 'nodemailer';

/** Returns a mailer whose `send({ to, subject, text })` delivers through the SMTP server at `smtpUrl`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl, { from: mailFrom });
  return { send: (message) => transport.sendMail(message) };
}

import { createTransport } from 'nodemailer';
import type { Mailer } from './services';

const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({
        ...mail,
        from,
        to: { name: '', address: to },
      });
    },
  };
}

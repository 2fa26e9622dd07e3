import { createTransport } from 'nodemailer';

import { isLoopback } from '@/core/transport';
import type { Settings } from '@/server/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  const smtp = new URL(SMTP_URL);
  const local = isLoopback(smtp.hostname);
  const transport = createTransport({
    host: smtp.hostname,
    port: Number(smtp.port) || undefined,
    secure: smtp.protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: smtp.username
      ? { user: decodeURIComponent(smtp.username), pass: decodeURIComponent(smtp.password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = MAIL_FROM ?? `Sprigday <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return async (mail) => {
    await transport.sendMail({ from, ...mail });
  };
}

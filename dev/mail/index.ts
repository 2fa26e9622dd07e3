import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '@/dev/ports';
import { escapeHtml, htmlPage, type StandIn } from '@/dev/stand-in';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  link: string | undefined;
}

/** An SMTP server that keeps what it receives, newest first. */
export async function startMailStandIn(
  onMail?: (mail: ReceivedMail) => void,
): Promise<StandIn & { inbox: ReceivedMail[] }> {
  const inbox: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          const mail = { to, subject, text, link: /https?:\/\/\S+/.exec(text)?.[0] };
          inbox.unshift(mail);
          onMail?.(mail);
          done();
        }, done);
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, LOOPBACK, listening));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    inbox,
    settings: { SMTP_URL: `smtp://${LOOPBACK}:${port}` },
    stop: () => new Promise((stopped) => smtp.close(stopped)),
  };
}

export function inboxPage(inbox: ReceivedMail[]): string {
  const mails = inbox.map(
    ({ to, subject, text, link }) => `<hr><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p>
      ${link ? `<p><a href="${escapeHtml(link)}">Open the link</a></p>` : ''}
      <p style="white-space: pre-wrap">${escapeHtml(text)}</p>`,
  );
  return htmlPage(
    'Development inbox',
    mails.join('') || '<p>No mail yet. Ask for a link, then reload.</p>',
  );
}

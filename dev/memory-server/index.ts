import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { strToU8, zipSync } from 'fflate';

import type { Account, SignedIn } from '@/core/account';
import { MINUTE_MS } from '@/core/dates';
import { profileIdOf } from '@/core/records';
import { fields } from '@/core/schemas';
import { LOOPBACK } from '@/dev/ports';

import { answerQuestion } from './companion';
import { createMemoryJournal } from './journal';
import { refusal, type Reply } from './reply';

/** What to do to the next request for a route, such as "PUT /sync". */
export interface Scripted {
  route: string;
  /** Answer with this error and do nothing. */
  status?: number;
  delayMs?: number;
  /** Runs after the work is done and before the reply leaves. */
  meanwhile?: () => Promise<unknown>;
  /** Do the work, then cut the connection. */
  loseReply?: boolean;
}

type Body = {
  email?: string;
  token?: string;
  changes?: unknown;
  profileId?: string;
  granted?: boolean;
};

/** A JSON body or the fields of a form. */
async function readBody(request: IncomingMessage): Promise<Body> {
  const type = request.headers['content-type'] ?? '';
  const bytes = await buffer(request);
  if (!type.startsWith('multipart/')) return JSON.parse(bytes.toString() || '{}') as Body;
  const message = new Response(new Uint8Array(bytes), { headers: { 'content-type': type } });
  return Object.fromEntries((await message.formData()) as unknown as Iterable<[string, unknown]>);
}

/** A backend without a database, for testing the app. One contract suite holds it to the real one. */
export async function startMemoryServer(now: () => number = Date.now) {
  const journal = createMemoryJournal(now);
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Account>();
  const links = new Map<string, { email: string; expiresAt: number }>();
  const script: Scripted[] = [];
  const requests: string[] = [];

  function signIn(email: string): SignedIn {
    const account = accounts.get(email) ?? {
      id: randomUUID(),
      email,
      createdAt: now(),
      premiumStatus: 'none',
      premiumPeriod: null,
      premiumExpiresAt: null,
      aiConsent: false,
    };
    const token = randomUUID();
    accounts.set(email, account);
    sessions.set(token, account);
    return { token, account };
  }

  function answerPublic(route: string, body: Body): Reply | null {
    if (route === 'POST /auth/email-link') {
      const { data: email } = fields.email.safeParse(body.email);
      if (!email) return refusal(400, 'bad_request');
      links.set(randomUUID(), { email, expiresAt: now() + 15 * MINUTE_MS });
      return [200, { sent: true }];
    }
    if (route !== 'POST /auth/verify') return null;
    const link = links.get(body.token ?? '');
    links.delete(body.token ?? '');
    return link && link.expiresAt > now()
      ? [200, signIn(link.email)]
      : refusal(400, 'link_expired');
  }

  function answerSignedIn(route: string, body: Body, url: URL, request: IncomingMessage): Reply {
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const account = sessions.get(token);
    if (!account) return refusal(401, 'signed_out');
    if (accounts.get(account.email) !== account) return refusal(410, 'account_deleted');

    switch (route) {
      case 'GET /sync':
        return [200, journal.pull(account, url.searchParams.get('cursor') ?? undefined)];
      case 'PUT /sync':
        return Array.isArray(body.changes)
          ? [200, journal.push(account.id, body.changes)]
          : refusal(400, 'bad_request');
      case 'POST /export': {
        const wanted = journal
          .changesOf(account.id)
          .filter(
            ({ row }) => !row.deleted && [undefined, profileIdOf(row)].includes(body.profileId),
          );
        return [200, zipSync({ 'journal.json': strToU8(JSON.stringify(wanted)) })];
      }
      case 'PUT /companion/consent':
        account.aiConsent = body.granted === true;
        return [200, body];
      case 'POST /companion/messages':
        return answerQuestion({ journal, account, now: now() }, body);
      case 'DELETE /auth/session':
        sessions.delete(token);
        return [204];
      case 'DELETE /account':
        accounts.delete(account.email);
        journal.dropAccount(account.id);
        return [204];
      default:
        return refusal(404, 'not_found');
    }
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    const route = `${request.method} ${url.pathname}`;
    const body = await readBody(request).catch(() => ({}));
    requests.push(route);
    const index = script.findIndex((step) => step.route === route);
    const [step] = index < 0 ? [] : script.splice(index, 1);

    if (step?.delayMs) await sleep(step.delayMs, undefined, { ref: false });
    const [status, reply] = step?.status
      ? refusal(step.status, 'scripted')
      : (answerPublic(route, body) ?? answerSignedIn(route, body, url, request));
    await step?.meanwhile?.();
    if (step?.loseReply) return void response.destroy();
    const zipped = reply instanceof Uint8Array;
    response.writeHead(status, { 'content-type': zipped ? 'application/zip' : 'application/json' });
    response.end(zipped ? reply : JSON.stringify(reply));
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    journal,
    script,
    requests,
    signIn,
    /** The token of the newest link that was sent to an address. */
    linkTokenFor: (email: string) => [...links].findLast(([, link]) => link.email === email)?.[0],
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

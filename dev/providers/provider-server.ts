import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { LOOPBACK } from '@/dev/ports';
import { escapeHtml, htmlPage } from '@/dev/stand-in';

export const CLIENT = { id: 'sprigday-dev', secret: 'stand-in-secret' };

/** The personal key of the account with sample data. */
const SAMPLE_KEY = 'sample';
const SAMPLE_ID = 1;

export interface Call {
  /** Such as "GET /v1/workouts/events". */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Reply = [status: number, body?: unknown, headers?: Record<string, string>];

/** What to do to one call whose route and query match. */
export interface Fault {
  on: RegExp;
  /** How many matching calls to let through first. */
  after?: number;
  reply?: Reply;
  /** Never answer. */
  hang?: boolean;
  /** Runs before the reply leaves. */
  meanwhile?: () => Promise<unknown>;
}

type TokenKind = 'code' | 'access' | 'refresh' | 'key';

/** A provider's people. A token names its holder, so it still works after a restart. */
export function createDirectory<Data>(sampleData: () => Data) {
  const newAccount = (id: number, data: Data) => ({
    id,
    data,
    /** A token is valid while it carries its kind's number; counting on ends all earlier ones. */
    serials: { code: 0, access: 0, refresh: 0, key: 0 },
  });
  type Account = ReturnType<typeof newAccount>;
  const accounts = new Map<number, Account>();
  const spent = new Set<unknown>();
  let signedInId = SAMPLE_ID;

  function find(id: number) {
    if (id === SAMPLE_ID && !accounts.has(id)) accounts.set(id, newAccount(id, sampleData()));
    return accounts.get(id);
  }

  const issue = (kind: TokenKind, id: number) =>
    [kind, id, find(id)?.serials[kind], randomUUID()].join('_');

  function holderOf(kind: TokenKind, token: unknown) {
    if (kind === 'key' && token === SAMPLE_KEY) return find(SAMPLE_ID);
    const [tokenKind, id, serial] = String(token).split('_');
    const account = tokenKind === kind && !spent.has(token) ? find(Number(id)) : undefined;
    return account?.serials[kind] === Number(serial) ? account : undefined;
  }

  return {
    issue,
    holderOf,
    issueCode: () => issue('code', signedInId),
    bearerOf: ({ headers }: Call) =>
      holderOf('access', /^Bearer (.+)/.exec(headers.authorization ?? '')?.[1]),
    /** The holder of a token that works once. */
    spend(kind: TokenKind, token: unknown) {
      const account = holderOf(kind, token);
      spent.add(token);
      return account;
    },
    /** Adds a person. The consent page now answers as them. */
    signUp(data: Data) {
      const account = newAccount(randomInt(2, 2 ** 31), data);
      accounts.set(account.id, account);
      signedInId = account.id;
      return {
        data,
        key: issue('key', account.id),
        endTokens: (kind: TokenKind) => void account.serials[kind]++,
        wasRevoked: () => account.serials.access > 0,
      };
    },
  };
}

export function consentPage(name: string, { query }: Call, code: string): Reply {
  if (query.get('client_id') !== CLIENT.id) return [400, 'Unknown client'];
  const link = (label: string, answer: Record<string, string>) => {
    const reply = new URLSearchParams({ ...answer, state: query.get('state') ?? '' });
    return `<p><a href="${escapeHtml(`${query.get('redirect_uri')}?${reply}`)}">${label}</a></p>`;
  };
  const page = htmlPage(
    `${name} stand-in`,
    `<p>This is not ${name}. It runs on this computer and holds invented training.</p>
     <p>Sprigday asks to read it.</p>
     ${link('Allow', { code })}${link('Deny', { error: 'access_denied' })}`,
  );
  return [200, page, { 'content-type': 'text/html' }];
}

export const basicCredentials = ({ headers }: Call): string[] =>
  Buffer.from(/^Basic (.+)/.exec(headers.authorization ?? '')?.[1] ?? '', 'base64')
    .toString()
    .split(':');

/** A form body. Anything that is not sent as one reads as empty. */
export const formOf = ({ headers, body }: Call) =>
  new URLSearchParams(headers['content-type']?.includes('x-www-form-urlencoded') ? body : '');

export const isOurClient = (id: unknown, secret: unknown): boolean =>
  id === CLIENT.id && secret === CLIENT.secret;

/** Serves one provider on loopback, with a log of its calls and a script of faults. */
export async function startProviderServer(answer: (call: Call) => Reply) {
  const requests: string[] = [];
  const faults: Fault[] = [];

  function takeFault(line: string): Fault | undefined {
    const fault = faults.find(({ on }) => on.test(line));
    if (!fault?.after) return fault && faults.splice(faults.indexOf(fault), 1)[0];
    fault.after--;
    return undefined;
  }

  const server = createServer(async (request, response) => {
    const {
      pathname,
      search,
      searchParams: query,
    } = new URL(request.url ?? '', 'http://localhost');
    const route = `${request.method} ${pathname}`;
    const body = await text(request).catch(() => '');
    requests.push(route + search);
    const fault = takeFault(route + search);
    if (fault?.hang) return;

    const [status, reply, headers] =
      fault?.reply ?? answer({ route, query, headers: request.headers, body });
    await fault?.meanwhile?.();
    const raw = typeof reply === 'string' || reply instanceof Uint8Array;
    const contentType = raw ? 'application/octet-stream' : 'application/json';
    response.writeHead(status, { 'content-type': contentType, ...headers });
    response.end(raw ? reply : JSON.stringify(reply));
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    requests,
    faults,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

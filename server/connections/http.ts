import axios from 'axios';
import type { z } from 'zod';

import type { ConnectionProblem } from '@/core/connections';

export interface ProviderRequest {
  url: string;
  method?: 'GET' | 'POST' | 'DELETE';
  params?: Record<string, string | number | boolean>;
  headers?: Record<string, string>;
  /** `URLSearchParams` go as a form, anything else as JSON. */
  data?: object;
  responseType?: 'arraybuffer';
}

/** Resolves to the reply's body, or null if it has none. Rejects with a `ProviderError`. */
export type Send = (request: ProviderRequest) => Promise<unknown>;

const PROBLEMS: Record<number, ConnectionProblem> = {
  401: 'unauthorized',
  403: 'forbidden',
  429: 'rate_limited',
};

/** It holds nothing of the request or the reply, which carry tokens and health data. */
export class ProviderError extends Error {
  readonly problem: ConnectionProblem;

  constructor(
    /** Null when no usable answer came. */
    readonly status: number | null,
    readonly retryAfterMs: number | null = null,
  ) {
    super(status ? `The provider answered ${status}` : 'The provider gave no usable answer');
    this.problem = PROBLEMS[status ?? 0] ?? 'unavailable';
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof ProviderError && statuses.includes(error.status ?? 0);

/** For `catch`: turns the given refusals into null and lets any other failure through. */
export const nullOn =
  (...statuses: number[]) =>
  (error: unknown): null => {
    if (hasStatus(error, ...statuses)) return null;
    throw error;
  };

const MAX_REPLY_BYTES = 32 * 1024 * 1024;

/** Retry-After is a number of seconds or a date. */
function waitAskedFor(header: unknown, now: number): number | null {
  if (typeof header !== 'string') return null;
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return wait > 0 ? wait : null;
}

export const createSend =
  (timeoutMs: number, now: () => number): Send =>
  async (request) => {
    const reply = await axios({
      ...request,
      headers: {
        Accept: request.responseType ? '*/*' : 'application/json',
        'User-Agent': 'Sprigday (personal health journal)',
        ...request.headers,
      },
      signal: AbortSignal.timeout(timeoutMs),
      // A redirect would take the credentials to an address that the operator did not set.
      maxRedirects: 0,
      maxContentLength: MAX_REPLY_BYTES,
      validateStatus: null,
    }).catch(() => null);
    if (!reply) throw new ProviderError(null);
    if (reply.status >= 300) {
      throw new ProviderError(reply.status, waitAskedFor(reply.headers['retry-after'], now()));
    }
    return reply.status === 204 ? null : reply.data;
  };

/** A reply without its outer shape fails the sync: it must not pass for an empty list. */
export function shaped<T>(schema: z.ZodType<T>, body: unknown): T {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new ProviderError(null);
  return parsed.data;
}

export const bearerAuth = ({ secret }: { secret: string }) => ({
  Authorization: `Bearer ${secret}`,
});

export const basicAuth = (user: string, password: string) => ({
  Authorization: `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`,
});

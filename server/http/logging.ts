import type { FastifyRequest } from 'fastify';

type Failure = Error & { code?: unknown };

/**
 * What the log keeps of a request and of an error. Addresses carry tokens, and error messages
 * quote queries and their values, so both stay out.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: Failure) => ({
    type: error.name,
    message: String(error.code ?? (error.cause as Failure | undefined)?.code ?? ''),
    stack: (error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  }),
};

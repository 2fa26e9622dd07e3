import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal that the caller is meant to read. It is sent as `{ code, message }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const accountDeleted = () =>
  new HttpError(410, 'account_deleted', 'This account has been deleted.');

export function answerError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  if (error instanceof HttpError) {
    return reply
      .code(error.statusCode)
      .headers(error.headers)
      .send({ code: error.code, message: error.message });
  }
  const status = error.statusCode ?? 500;
  if (status < 500) {
    return reply
      .code(status)
      .send({ code: status === 413 ? 'too_large' : 'bad_request', message: error.message });
  }
  request.log.error({ err: error }, 'request failed');
  return reply
    .code(500)
    .send({ code: 'server_error', message: 'The server could not finish this. Try again.' });
}

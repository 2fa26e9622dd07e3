export class ApiError extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && error.status === null;

/** The server's code for a refusal, or "timeout" or "unreachable". */
export const errorCodeOf = (error: unknown): string | null =>
  error instanceof ApiError ? error.code : null;

/** About a day of recording, second by second. */
export const MAX_FIT_MB = 10;
export const MAX_FIT_BYTES = MAX_FIT_MB * 1024 * 1024;

export type FitErrorCode =
  'too_large' | 'packed' | 'not_fit' | 'damaged' | 'no_workout' | 'too_many_laps';

export class FitError extends Error {
  constructor(readonly code: FitErrorCode) {
    super(`The FIT file was refused: ${code}`);
    this.name = 'FitError';
  }
}

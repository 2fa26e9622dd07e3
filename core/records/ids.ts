import { v5 } from 'uuid';

// Part of the stored format: another namespace would give every fact a second id.
const NAMESPACE = '6f1d5c0e-3b7a-4c52-9a41-8e2f7d90b6c3';

/** The id of a fact that two devices may both record, so that they write one row. */
export const naturalId = (...key: (string | number)[]): string =>
  v5(JSON.stringify(key), NAMESPACE);

import type { BodyTypeKey } from '@/core/body';
import type { LocalDate } from '@/core/dates';
import type { BuiltInKey } from '@/core/metrics';
import type { Lap } from '@/core/schemas';
import type { WorkoutDraft } from '@/core/workouts';

import type { Send } from './http';

export interface Credentials {
  kind: 'oauth' | 'key';
  /** The access token, or the personal key. */
  secret: string;
  refreshToken?: string;
  expiresAt?: number;
  /** The provider's id for the person. */
  userId?: string;
  /** What was asked for and not allowed. */
  deniedScopes?: string[];
}

export type ProviderWorkout = Omit<WorkoutDraft, 'id' | 'profileId' | 'source' | 'intervals'> & {
  /** Left out, the laps that are already stored stay. */
  intervals?: Lap[];
};

export type SkipReason = 'unreadable' | 'withheld';

/** One thing that a provider reports. A null value takes back an earlier one. */
export type Finding = {
  /** Names the provider's record that it came from. */
  origin: string;
} & (
  | { kind: 'workout'; workout: ProviderWorkout }
  | { kind: 'deletedWorkout'; externalId: string }
  | { kind: 'dayValue'; metric: BuiltInKey; date: LocalDate; value: number | null }
  | { kind: 'measurement'; type: BodyTypeKey; date: LocalDate; value: number | null; unit: string }
  | { kind: 'skipped'; reason: SkipReason }
);

/** Findings are stored together with the cursor that comes after them. */
export interface Batch {
  findings: Finding[];
  cursor?: object;
}

export interface Reading {
  /** Signs each call, paces it, and refuses it once the sync must stop. */
  send: Send;
  /** The last stored batch's cursor; null at first. */
  cursor: unknown;
  today: LocalDate;
  timeZone: string;
  deniedScopes: readonly string[];
}

export interface OAuthClient {
  consentUrl: (request: { redirect_uri: string; state: string }) => string;
  exchange: (
    send: Send,
    grant: { code: string; redirectUri: string; now: number },
  ) => Promise<Credentials>;
  refresh?: (send: Send, refreshToken: string, now: number) => Promise<Credentials>;
  revoke?: (send: Send, credentials: Credentials) => Promise<unknown>;
}

/** All that the pipeline needs to know of one service. */
export interface Provider {
  oauth: OAuthClient | null;
  /** An address that answers only to a valid key. Null where keys are not accepted. */
  keyCheckUrl: string | null;
  /** How many calls all instances may make together. */
  pace: { limit: number; windowMs: number };
  authHeaders: (credentials: Credentials) => Record<string, string>;
  read: (reading: Reading) => AsyncGenerator<Batch>;
}

import { randomUUID } from 'node:crypto';

import { newProfile } from '@/core/profiles';
import { put, type Draft, type Edit, type RecordType } from '@/core/records';
import { startBackend, type BackendOptions } from '@/dev/backend';
import { createScratchDatabase } from '@/dev/database';
import { signInByEmail } from '@/server/auth/sessions';
import { readRecords, writeRecords } from '@/server/sync';
import { createApi } from '@/services/api';

export const testProfile = (fields: Partial<Draft<'profile'>> = {}): Draft<'profile'> => ({
  ...newProfile({
    id: randomUUID(),
    name: 'Alex',
    birthYear: 1990,
    unitSystem: 'metric',
    createdAt: Date.now(),
  }),
  ...fields,
});

export const testEmail = (): string => `${randomUUID()}@example.com`;

/** The real server and the stand-ins, on a database that goes when they stop. */
export async function startTestBackend(options: Omit<BackendOptions, 'databaseUrl'> = {}) {
  const database = await createScratchDatabase();
  const backend = await startBackend({ ...options, databaseUrl: database.url });
  const { context } = backend;

  /** A new, signed-in account with one profile. */
  async function createUser(profileFields?: Partial<Draft<'profile'>>) {
    const signedIn = await signInByEmail(context, testEmail());
    const profile = testProfile(profileFields);

    /** Writes records as the server, and throws if one is refused. */
    async function seed(edits: readonly Edit[]) {
      const results = await writeRecords(context.db, signedIn.account.id, edits, context.now());
      const refused = results.find((result) => result.status === 'refused');
      if (refused)
        throw new Error(`A seeded record was refused: ${JSON.stringify(refused.reason)}`);
    }
    await seed([put('profile', profile)]);

    return {
      ...signedIn,
      profile,
      profileId: profile.id,
      api: createApi({ serverUrl: backend.url, token: signedIn.token }),
      seed,
      /** What the server holds of one type. */
      stored: <T extends Exclude<RecordType, 'profile'>>(type: T, profileId = profile.id) =>
        readRecords(context.db, type, profileId),
    };
  }

  return { ...backend, createUser, stop: () => backend.stop().finally(database.drop) };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
export type TestUser = Awaited<ReturnType<TestBackend['createUser']>>;

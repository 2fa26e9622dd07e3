import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { PROVIDER_IDS } from '@/core/connections';
import { DAY_MS, MINUTE_MS } from '@/core/dates';
import { put, remove } from '@/core/records';
import { stamped } from '@/core/sync';
import { afterSync, connect, giveConsent, storedLink, syncNow } from '@/dev/providers/connect';
import { sampleHevy } from '@/dev/providers/sample/hevy';
import { intervalsActivity, sampleIntervals } from '@/dev/providers/sample/intervals';
import { steadyRun } from '@/dev/providers/sample/life';
import { samplePolar } from '@/dev/providers/sample/polar';
import { testProfile } from '@/dev/testing/test-backend';
import { openCredentials } from '@/server/connections/credentials';
import { queueDueSyncs } from '@/server/connections/jobs';
import { leaseLink } from '@/server/connections/lease';
import { syncConnection } from '@/server/connections/sync-connection';
import { createServer } from '@/server/create-server';
import { endPremium, grantPremium } from '@/server/premium';

import { daysAgo, testWorld } from './setup';

const PROVIDER = 'training_platform';
const PATIENTLY = { timeout: 40_000 };
const world = testWorld();

const run = (days: number) => intervalsActivity(steadyRun(daysAgo(days), 5));
const connection = () => afterSync(world.user, PROVIDER);

describe('consent', () => {
  const expired = { status: 400, code: 'consent_expired' };

  test('the answer goes back to where the request came from, and works once', async () => {
    const { backend, user } = world;
    backend.providers.intervals.signUp();
    expect((await giveConsent(user, PROVIDER, 'app')).returnUrl).toMatch(
      /^sprigday:\/\/connections\?/,
    );
    const { returnUrl, answer } = await giveConsent(user, PROVIDER, 'web');
    expect(returnUrl).toContain(`${backend.url}/connections?`);
    expect(await user.stored('connection')).toEqual([]);

    await user.api.post('/connections/complete', answer);
    await expect(user.api.post('/connections/complete', answer)).rejects.toMatchObject(expired);
    expect((await connection()).status).toBe('connected');
  });

  test('a consent link that was passed to someone else connects nobody', async () => {
    const { backend, user: sender } = world;
    const receiver = await backend.createUser();
    await grantPremium(backend.context, receiver.account.id);
    const { answer } = await giveConsent(sender, PROVIDER);

    await expect(receiver.api.post('/connections/complete', answer)).rejects.toMatchObject(expired);
    await expect(sender.api.post('/connections/complete', answer)).rejects.toMatchObject(expired);
    expect(backend.providers.intervals.requests).not.toContain('POST /api/oauth/token');
  });

  test('it is refused for another profile, and after fifteen minutes', async () => {
    const { user } = world;
    const sibling = testProfile();
    await user.seed([put('profile', sibling)]);
    const [first, second] = [await giveConsent(user, PROVIDER), await giveConsent(user, PROVIDER)];

    await expect(
      user.api.post('/connections/complete', { ...first.answer, profileId: sibling.id }),
    ).rejects.toMatchObject(expired);
    world.aheadMs = 16 * MINUTE_MS;
    await expect(user.api.post('/connections/complete', second.answer)).rejects.toMatchObject(
      expired,
    );
  });
});

describe('credentials', () => {
  test('they are stored encrypted and never reach a device', async () => {
    const { backend, user } = world;
    backend.providers.intervals.signUp();
    await connect(user, PROVIDER);
    const link = (await storedLink(backend, user, PROVIDER))!;
    const { SECRET_KEY } = backend.context.settings;
    const { secret } = openCredentials(SECRET_KEY, link)!;

    expect(JSON.stringify(link) + atob(link.sealedCredentials)).not.toContain(secret);
    expect(JSON.stringify((await user.api.get('/sync')).data)).not.toMatch(/access_|sealed/);
    expect(openCredentials('ab'.repeat(32), link)).toBeNull();
    expect(openCredentials(SECRET_KEY, { ...link, id: randomUUID() })).toBeNull();
  });

  test('another account can neither use nor end a connection', async () => {
    const { backend, user } = world;
    backend.providers.intervals.signUp();
    const { id } = await connect(user, PROVIDER);
    const other = await backend.createUser();
    await grantPremium(backend.context, other.account.id);
    const posing = { ...other, profileId: user.profileId };

    await expect(giveConsent(posing, PROVIDER)).rejects.toMatchObject({ status: 404 });
    await expect(syncNow(posing, PROVIDER)).rejects.toMatchObject({ status: 404 });
    await expect(other.api.delete(`/connections/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('disconnecting revokes them, stops a running sync and keeps what was imported', async () => {
    const { backend, user } = world;
    const { intervals } = backend.providers;
    const athlete = intervals.signUp({ activities: [run(2)] });
    const { id } = await connect(user, PROVIDER);

    athlete.data.activities.push(run(1));
    intervals.faults.push({
      on: /intervals=true/,
      meanwhile: () => user.api.delete(`/connections/${id}`),
    });
    world.aheadMs = DAY_MS;
    await syncConnection(backend.context, id);

    expect(athlete.wasRevoked()).toBe(true);
    expect((await connection()).status).toBe('disconnected');
    expect(await storedLink(backend, user, PROVIDER)).toBeUndefined();
    expect(await user.stored('workout')).toHaveLength(1);
  });

  test('deleting a profile revokes them, and a silent provider does not prevent it', async () => {
    const { backend, user } = world;
    const athlete = backend.providers.intervals.signUp();
    backend.providers.polar.signUp();
    await connect(user, PROVIDER);
    await connect(user, 'activity_platform');
    await user.seed([put('profile', testProfile())]);
    backend.providers.polar.faults.push({ on: /^DELETE/, hang: true });

    const stamp = { updatedAt: Date.now(), mutationId: randomUUID() };
    await user.api.put('/sync', {
      changes: [stamped(remove('profile', user.profile), stamp, undefined)],
    });
    expect(athlete.wasRevoked()).toBe(true);
    expect(await storedLink(backend, user, 'activity_platform')).toBeUndefined();
  });

  test('deleting the account revokes them and leaves no link or job', async () => {
    const { backend, user } = world;
    const athlete = backend.providers.intervals.signUp();
    const { id } = await connect(user, PROVIDER);
    await user.api.delete('/account');

    expect(athlete.wasRevoked()).toBe(true);
    expect(await storedLink(backend, user, PROVIDER)).toBeUndefined();
    const jobsLeft = () =>
      backend.context.db.execute(sql`select id from pgboss.job where singleton_key = ${id}`);
    await expect.poll(async () => (await jobsLeft()).rows, PATIENTLY).toEqual([]);
  });
});

describe('Premium', () => {
  test('a lapse by time alone pauses, and renewing resumes from the cursor', async () => {
    const { backend, user } = world;
    const { context, providers } = backend;
    await grantPremium(context, user.account.id, Date.now() + DAY_MS);
    const { data } = providers.intervals.signUp({ activities: [run(2)] });
    await connect(user, PROVIDER);
    const { recentFrom } = (await storedLink(backend, user, PROVIDER))!.cursor as {
      recentFrom: string;
    };
    providers.intervals.requests.length = 0;

    world.aheadMs = 60 * DAY_MS;
    data.activities.push(run(-10));
    await queueDueSyncs(context);
    expect((await connection()).status).toBe('paused_no_premium');
    await expect(syncNow(user, PROVIDER)).rejects.toMatchObject({ code: 'premium_required' });
    await expect(giveConsent(user, PROVIDER)).rejects.toMatchObject({ code: 'premium_required' });
    expect(providers.intervals.requests).toEqual([]);
    expect(await user.stored('workout')).toHaveLength(1);

    await grantPremium(context, user.account.id);
    expect((await connection()).status).toBe('connected');
    await queueDueSyncs(context);
    await expect
      .poll(async () => (await connection()).lastSyncAt, PATIENTLY)
      .toBeGreaterThan(Date.now() + DAY_MS);
    expect(await user.stored('workout')).toHaveLength(2);
    expect(providers.intervals.requests[0]).toContain(`oldest=${recentFrom}`);
  });

  test('a lapse during a sync stops the very next call', async () => {
    const { backend, user } = world;
    const { intervals } = backend.providers;
    intervals.signUp();
    const { id } = await connect(user, PROVIDER);
    intervals.requests.length = 0;

    intervals.faults.push({
      on: /./,
      meanwhile: () => endPremium(backend.context, user.account.id),
    });
    world.aheadMs = DAY_MS;
    await syncConnection(backend.context, id);
    expect(intervals.requests).toHaveLength(1);
    expect(await connection()).toMatchObject({ status: 'paused_no_premium', problem: null });
  });
});

describe('syncing', () => {
  test('reading the same records again rewrites none of them', async () => {
    const { backend, user } = world;
    backend.providers.intervals.signUp(sampleIntervals());
    backend.providers.polar.signUp(samplePolar());
    backend.providers.hevy.signUp(sampleHevy());
    const versions = async () => {
      const types = ['workout', 'entry', 'measurement', 'metric'] as const;
      const rows = await Promise.all(types.map((type) => user.stored(type)));
      return rows.map((ofType) => ofType.map(({ mutationId }) => mutationId).sort());
    };
    for (const provider of PROVIDER_IDS) {
      expect(await connect(user, provider)).toMatchObject({ status: 'connected', unreadable: 0 });
    }
    const before = await versions();
    expect(before).not.toContainEqual([]);

    for (const provider of PROVIDER_IDS) {
      await syncNow(user, provider);
      await connect(user, provider);
    }
    expect(await versions()).toEqual(before);
  });

  test('two instances run a scheduled sync once', async ({ onTestFinished }) => {
    const { backend, user } = world;
    const { intervals } = backend.providers;
    intervals.signUp();
    const { id, lastSyncAt } = await connect(user, PROVIDER);
    const second = await createServer(backend.context);
    onTestFinished(() => second.app.close());
    await second.app.ready();
    const instances = [backend.context, second.context];

    intervals.requests.length = 0;
    intervals.faults.push({
      on: /wellness/,
      meanwhile: () => Promise.all(instances.map((context) => syncConnection(context, id))),
    });
    world.aheadMs = 91 * MINUTE_MS;
    await Promise.all(instances.map(queueDueSyncs));
    await expect.poll(async () => (await connection()).lastSyncAt, PATIENTLY).not.toBe(lastSyncAt);
    await Promise.all(instances.map((context) => syncConnection(context, id)));

    expect(intervals.requests.filter((line) => line.includes('wellness'))).toHaveLength(1);
  });

  test('a sync whose instance died is taken over when its lease runs out', async () => {
    const { backend, user } = world;
    const { data } = backend.providers.intervals.signUp();
    const { id } = await connect(user, PROVIDER);
    data.activities.push(run(1));
    world.aheadMs = DAY_MS;
    await leaseLink(backend.context, id);

    await syncConnection(backend.context, id);
    expect(await user.stored('workout')).toHaveLength(0);
    world.aheadMs += 3 * MINUTE_MS;
    await syncConnection(backend.context, id);
    expect(await user.stored('workout')).toHaveLength(1);
  });

  test('an import that outlasts the call budget waits without an error, and finishes', async () => {
    const { backend, user } = world;
    const { hevy } = backend.providers;
    const { data } = hevy.signUp();
    const { id } = await connect(user, 'strength_logger');
    data.workouts = sampleHevy(400).workouts;
    const settings = { ...backend.context.settings, HEVY_CALLS_PER_MINUTE: 4 };

    world.aheadMs = DAY_MS;
    for (let minute = 0; minute < 4; minute++) {
      hevy.requests.length = 0;
      await syncConnection({ ...backend.context, settings }, id);
      expect(hevy.requests.length).toBeLessThanOrEqual(4);
      expect((await afterSync(user, 'strength_logger')).status).toBe('connected');
      world.aheadMs += 2 * MINUTE_MS;
    }
    expect(await user.stored('workout')).toHaveLength(data.workouts.length);
  });
});

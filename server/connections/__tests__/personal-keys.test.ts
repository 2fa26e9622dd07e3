import { expect, test } from 'vitest';

import { afterSync, giveConsent } from '@/dev/providers/connect';
import { sampleHevy } from '@/dev/providers/sample/hevy';
import { sampleIntervals } from '@/dev/providers/sample/intervals';
import { connectMethods } from '@/server/connections/providers';
import { connectionSettings } from '@/server/connections/settings';
import { parseSettings } from '@/server/settings';

import { testWorld } from './setup';

const world = testWorld({
  INTERVALS_CLIENT_ID: '',
  INTERVALS_CLIENT_SECRET: '',
  INTERVALS_PERSONAL_KEYS: 'true',
  HEVY_CLIENT_ID: '',
  HEVY_CLIENT_SECRET: '',
  HEVY_PERSONAL_KEYS: 'true',
  POLAR_CLIENT_ID: '',
  POLAR_CLIENT_SECRET: '',
});

const sendKey = (provider: string, key: string, timeZone = 'Europe/Berlin') =>
  world.user.api.post('/connections/key', {
    profileId: world.user.profileId,
    provider,
    key,
    timeZone,
  });

test('every provider is off until it is configured, and half a client is refused', () => {
  const read = (environment: Record<string, string>) =>
    parseSettings(connectionSettings, environment);
  expect(Object.values(connectMethods(read({})))).toEqual([null, null, null]);
  expect(() => read({ POLAR_CLIENT_ID: 'id' })).toThrow('POLAR_CLIENT_SECRET is not set');
  expect(() => read({ HEVY_API_URL: 'http://hevy.example' })).toThrow('must be an https address');
});

test('the app is told how each provider connects, and no other way works', async () => {
  const { user } = world;
  expect((await user.api.get('/connections/providers')).data).toEqual({
    training_platform: 'key',
    activity_platform: null,
    strength_logger: 'key',
  });
  const refusal = { status: 409, code: 'not_configured' };
  await expect(giveConsent(user, 'training_platform')).rejects.toMatchObject(refusal);
  await expect(sendKey('activity_platform', 'key')).rejects.toMatchObject(refusal);
});

test('a key works as it was pasted, with space around it', async () => {
  const { backend, user } = world;
  const keys = {
    training_platform: backend.providers.intervals.signUp(sampleIntervals()).key,
    strength_logger: backend.providers.hevy.signUp(sampleHevy()).key,
  };
  for (const provider of ['training_platform', 'strength_logger'] as const) {
    await sendKey(provider, ` ${keys[provider]}\n`);
    expect((await afterSync(user, provider)).status).toBe('connected');
    expect((await user.stored('workout')).map(({ source }) => source)).toContain(provider);
  }
});

test('a wrong key, a malformed one and an outage are told apart, and none is stored', async () => {
  const { backend, user } = world;
  const { hevy } = backend.providers;
  const { key } = hevy.signUp();

  await expect(sendKey('strength_logger', 'wrong')).rejects.toMatchObject({
    code: 'provider_refused',
  });
  await expect(sendKey('strength_logger', 'two\r\nlines')).rejects.toMatchObject({ status: 400 });
  await expect(sendKey('strength_logger', key, 'Middle/Earth')).rejects.toMatchObject({
    status: 400,
  });
  hevy.faults.push({ on: /user\/info/, reply: [503] });
  await expect(sendKey('strength_logger', key)).rejects.toMatchObject({
    code: 'provider_unavailable',
  });
  expect(await user.stored('connection')).toEqual([]);
});

import { afterAll, beforeAll, expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/dates';
import { startTestBackend, type TestBackend, type TestUser } from '@/dev/testing/test-backend';
import { removeExpiredChallenges } from '@/server/passkeys/challenges';
import { passkeyChallenges } from '@/server/passkeys/tables';
import { createApi, type Api } from '@/services/api';

import {
  softwareAuthenticator,
  type Authenticator,
  type Circumstances,
} from './software-authenticator';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;
const REFUSED = { status: 400, code: 'passkey_refused' };

let backend: TestBackend;
let stranger: Api;
let time = Date.now();

beforeAll(async () => {
  backend = await startTestBackend({
    now: () => time,
    environment: {
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_SHA256: ` ${FINGERPRINT.toLowerCase()}`,
    },
  });
  stranger = createApi({ serverUrl: backend.url });
});
afterAll(() => backend.stop());

async function register({ api }: TestUser, key = softwareAuthenticator()) {
  const { data: options } = await api.post('/auth/passkey/register-options', {});
  const credential = key.create(options, { origin: backend.url });
  await api.post('/auth/passkey/register', { credential, name: 'iPhone' });
  return key;
}

async function assertion(key: Authenticator, given?: Partial<Circumstances>) {
  const { data: options } = await stranger.post('/auth/passkey/sign-in-options', {});
  return key.get(options, { origin: backend.url, ...given });
}

const signIn = async (credential: object) =>
  (await stranger.post('/auth/passkey/sign-in', { credential })).data;

const listed = async (api: Api) => (await api.get('/auth/passkey')).data;

test('a passkey signs in from a browser, iOS and Android, until it is removed', async () => {
  const user = await backend.createUser();
  const key = await register(user);

  for (const origin of [backend.url, 'https://localhost', ANDROID_ORIGIN]) {
    const { token, account } = await signIn(await assertion(key, { origin }));
    expect(account).toEqual(user.account);
    expect(await listed(createApi({ serverUrl: backend.url, token }))).toEqual([
      { id: expect.any(String), name: 'iPhone', createdAt: time, lastUsedAt: time },
    ]);
  }

  await user.api.delete(`/auth/passkey/${(await listed(user.api))[0].id}`);
  await expect(signIn(await assertion(key))).rejects.toMatchObject({ code: 'passkey_unknown' });
});

test('a challenge works once, for five minutes, and is then cleaned away', async () => {
  const key = await register(await backend.createUser());
  const [first, late] = [await assertion(key), await assertion(key)];
  await signIn(first);
  await expect(signIn(first)).rejects.toMatchObject(REFUSED);

  time += 6 * MINUTE_MS;
  await expect(signIn(late)).rejects.toMatchObject(REFUSED);
  await removeExpiredChallenges(backend.context);
  expect(await backend.context.db.$count(passkeyChallenges)).toBe(0);
});

test('another origin, an unverified user, another key and a falling counter are refused', async () => {
  const key = await register(await backend.createUser());
  for (const credential of [
    await assertion(key, { origin: 'http://localhost:1' }),
    await assertion(key, { userVerified: false }),
    await assertion(softwareAuthenticator(key.rawId)),
  ]) {
    await expect(signIn(credential)).rejects.toMatchObject(REFUSED);
  }
  await signIn(await assertion(key, { counter: 5 }));
  await expect(signIn(await assertion(key, { counter: 4 }))).rejects.toMatchObject(REFUSED);
});

test('a credential with an unreadable part is refused, and is no server error', async () => {
  const user = await backend.createUser();
  const key = await register(user);
  for (const part of ['clientDataJSON', 'authenticatorData', 'signature']) {
    const credential = await assertion(key);
    Object.assign(credential.response, { [part]: 'AAAA' });
    await expect(signIn(credential)).rejects.toMatchObject(REFUSED);
  }
  const broken: Authenticator = {
    ...key,
    create(...given) {
      const credential = key.create(...given);
      return { ...credential, response: { ...credential.response, attestationObject: 'AAAA' } };
    },
  };
  await expect(register(user, broken)).rejects.toMatchObject(REFUSED);
});

test("one account can neither see, remove nor take over another's passkey", async () => {
  const [owner, other] = [await backend.createUser(), await backend.createUser()];
  const key = await register(owner);
  const [{ id }] = await listed(owner.api);

  await expect(other.api.delete(`/auth/passkey/${id}`)).rejects.toMatchObject({ status: 404 });
  await expect(register(other, softwareAuthenticator(key.rawId))).rejects.toMatchObject(REFUSED);

  const { data: ownersOptions } = await owner.api.post('/auth/passkey/register-options', {});
  const credential = softwareAuthenticator().create(ownersOptions, { origin: backend.url });
  await expect(
    other.api.post('/auth/passkey/register', { credential, name: 'iPad' }),
  ).rejects.toMatchObject(REFUSED);

  expect(await listed(other.api)).toEqual([]);
  expect((await signIn(await assertion(key))).account.id).toBe(owner.account.id);
});

test('an account holds twenty passkeys', async () => {
  const user = await backend.createUser();
  for (let added = 0; added < 20; added++) await register(user);
  await expect(register(user)).rejects.toMatchObject({ status: 409, code: 'too_many_passkeys' });
});

test('the association files name the phone apps', async () => {
  const apple = await stranger.get('/.well-known/apple-app-site-association');
  expect(apple.headers['content-type']).toContain('application/json');
  expect(apple.data).toEqual({
    webcredentials: { apps: ['ABCDE12345.app.sprigday'] },
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.sprigday'], components: [{ '/': '/verify*' }] }],
    },
  });
  expect((await stranger.get('/.well-known/assetlinks.json')).data).toEqual([
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'app.sprigday',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

import { afterAll, beforeAll, expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/dates';
import { hashPin } from '@/core/profiles';
import { put } from '@/core/records';
import {
  startTestBackend,
  testProfile,
  type TestBackend,
  type TestUser,
} from '@/dev/testing/test-backend';
import { ownProfile } from '@/server/sync';
import { createApi, type Api } from '@/services/api';

const pinHash = hashPin('1234', 'salt');
const EXPIRED = { status: 400, code: 'link_expired' };

let backend: TestBackend;
let stranger: Api;
let time = Date.now();

beforeAll(async () => {
  backend = await startTestBackend({ now: () => time });
  stranger = createApi({ serverUrl: backend.url });
});
afterAll(() => backend.stop());

const newestToken = () => new URL(backend.mail.inbox[0]!.link!).searchParams.get('token');

async function askForReset({ api, profileId }: TestUser) {
  await api.post('/auth/pin-reset-link', { profileId });
  return { token: newestToken(), profileId };
}

const reset = (link: object) => stranger.post('/auth/pin-reset', link);
const held = (user: TestUser, id = user.profileId) =>
  ownProfile(backend.context.db, user.account.id, id);

test("a link to the account's address takes the PIN off once, and marks the profile", async () => {
  const user = await backend.createUser({ pinHash });
  const link = await askForReset(user);
  expect(backend.mail.inbox[0]?.to).toBe(user.account.email);
  expect(await held(user)).toMatchObject({ pinHash, pinResetAt: null });

  await reset(link);
  expect(await held(user)).toMatchObject({ ...user.profile, pinHash: null, pinResetAt: time });
  await expect(reset(link)).rejects.toMatchObject(EXPIRED);
});

test('a link is good for one profile, one purpose and 15 minutes', async () => {
  const user = await backend.createUser({ pinHash });
  const sibling = testProfile({ name: 'Sam', pinHash });
  await user.seed([put('profile', sibling)]);
  const link = await askForReset(user);

  await expect(reset({ ...link, profileId: sibling.id })).rejects.toMatchObject(EXPIRED);
  await expect(stranger.post('/auth/verify', link)).rejects.toMatchObject(EXPIRED);
  await stranger.post('/auth/email-link', { email: user.account.email });
  await expect(reset({ ...link, token: newestToken() })).rejects.toMatchObject(EXPIRED);
  time += 15 * MINUTE_MS;
  await expect(reset(link)).rejects.toMatchObject(EXPIRED);

  expect([await held(user), await held(user, sibling.id)]).toMatchObject([
    { pinHash },
    { pinHash },
  ]);
});

test("no link is sent for another account's profile", async () => {
  const [{ profileId }, other] = [
    await backend.createUser({ pinHash }),
    await backend.createUser(),
  ];
  await expect(askForReset({ ...other, profileId })).rejects.toMatchObject({ status: 404 });
});

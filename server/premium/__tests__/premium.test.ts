import { afterAll, beforeAll, expect, test } from 'vitest';

import { hasPremium } from '@/core/account';
import { DAY_MS } from '@/core/dates';
import { fakeProof } from '@/dev/billing/receipt';
import { startTestBackend } from '@/dev/testing/test-backend';

import { premiumCommands } from '../commands';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

const accountOf = async (user) => (await user.api.get('/sync')).data.account;
const present = (user, standing, buyer = user) =>
  user.api.post('/premium/purchases', { proof: fakeProof(buyer.account.id, 'monthly', standing) });
const run = (name, ...args) => premiumCommands[name].run(backend.context.db, args);

test("the status follows the store's verified word through grace and expiry", async () => {
  const user = await backend.createUser();
  for (const [premiumStatus, premium] of Object.entries({
    active: true,
    grace: true,
    expired: false,
  })) {
    expect((await present(user, premiumStatus)).data).toEqual({ premium });
    expect(await accountOf(user)).toMatchObject({ premiumStatus, premiumPeriod: 'monthly' });
  }
});

test("a client's own word, or another account's purchase, gives nothing", async () => {
  const user = await backend.createUser();
  const refused = { status: 422, code: 'purchase_not_verified' };
  const claim = { proof: 'paid', premiumStatus: 'active' };
  await expect(user.api.post('/premium/purchases', claim)).rejects.toMatchObject(refused);
  await expect(present(user, 'active', await backend.createUser())).rejects.toMatchObject(refused);
  expect((await accountOf(user)).premiumStatus).toBe('none');
});

test('the operator grants and ends Premium, and a lapsed purchase cannot undo a grant', async () => {
  const user = await backend.createUser();
  const premiumIn = async (days) => hasPremium(await accountOf(user), Date.now() + days * DAY_MS);

  await run('grant-premium', ` ${user.account.email.toUpperCase()}`, '10');
  await present(user, 'expired');
  expect([await premiumIn(9), await premiumIn(11)]).toEqual([true, false]);
  await run('grant-premium', user.account.email);
  expect(await premiumIn(9999)).toBe(true);
  await run('end-premium', user.account.email);
  expect(await premiumIn(0)).toBe(false);

  await expect(run('grant-premium', 'nobody@example.com')).rejects.toThrow('No account has');
  await expect(run('grant-premium', user.account.email, 'ten')).rejects.toThrow('whole number');
});

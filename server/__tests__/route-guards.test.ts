import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { localDateOf } from '@/core/dates';
import { put } from '@/core/records';
import { stamped } from '@/core/sync';
import { loggedDays } from '@/dev/testing/records';
import { startTestBackend } from '@/dev/testing/test-backend';
import { accounts } from '@/server/account/tables';
import { grantPremium } from '@/server/premium';

/** Every other route needs a token. A new public route has to be added here on purpose. */
const PUBLIC = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /connections/callback',
  'GET /health',
  'POST /auth/email-link',
  'POST /auth/passkey/sign-in',
  'POST /auth/passkey/sign-in-options',
  'POST /auth/pin-reset',
  'POST /auth/verify',
];

const TODAY = localDateOf(Date.now());
const routes = [];
let backend;

beforeAll(async () => {
  backend = await startTestBackend({
    prepare: (app) =>
      app.addHook('onRoute', (route) => {
        if (route.method !== 'HEAD')
          routes.push({ ...route, name: `${route.method} ${route.url}` });
      }),
  });
});
afterAll(() => backend.stop());

/** A caller whom no paywall or missing consent stops before the check under test. */
async function entitledUser(profile?) {
  const user = await backend.createUser(profile);
  await grantPremium(backend.context, user.account.id);
  await backend.context.db.update(accounts).set({ aiConsent: true });
  return user;
}

/** A value of a schema's shape, with `id` wherever an id goes and `text` wherever free text does. */
function sample(schema, fill) {
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (choice) return sample(choice, fill);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([name, part]) => [name, sample(part, fill)]),
    );
  }
  const byFormat = { uuid: fill.id, date: TODAY };
  const byType = { integer: 1, number: 1, boolean: true, array: [], object: {} };
  return byFormat[schema.format] ?? byType[schema.type] ?? fill.text ?? 'text';
}

function requestFor(route, user, fill) {
  const part = (name) =>
    route.schema?.[name] &&
    sample(z.toJSONSchema(route.schema[name], { io: 'input', unrepresentable: 'any' }), fill);
  const params = part('params');
  return {
    method: route.method,
    url: route.url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name])),
    query: part('querystring'),
    payload: part('body'),
    headers: user ? { authorization: `Bearer ${user.token}` } : {},
  };
}

function expectRefusal(reply, route, statuses) {
  expect
    .soft(statuses, `${route.name} answered ${reply.body.slice(0, 200)}`)
    .toContain(reply.statusCode);
  expect.soft(reply.body, route.name).toMatch(/^\{"code":"\w+","message":".+"/);
}

const withBodies = () => routes.filter(({ method }) => ['POST', 'PUT', 'PATCH'].includes(method));

test('every route refuses a missing or unknown token, unless it is listed as public', async () => {
  expect(
    routes
      .filter(({ config }) => config?.public)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(PUBLIC);
  for (const route of routes.filter(({ name }) => !PUBLIC.includes(name))) {
    for (const user of [null, { token: 'unknown' }]) {
      expectRefusal(
        await backend.app.inject(requestFor(route, user, { id: crypto.randomUUID() })),
        route,
        [401],
      );
    }
  }
});

test("no route reveals or changes anything when given another account's ids", async () => {
  const owner = await entitledUser({ name: 'Confidential' });
  await owner.seed(loggedDays(owner.profileId, 'steps', TODAY, [76_543]));
  const ownersRows = async () => (await owner.api.get('/sync')).data.changes;
  const before = await ownersRows();

  for (const route of routes) {
    const request = requestFor(route, await entitledUser(), { id: owner.profileId });
    const namesOwner = JSON.stringify(request).includes(owner.profileId);
    if (route.name === 'PUT /sync') {
      request.payload.changes = [
        stamped(put('profile', { ...owner.profile, name: 'Taken' }), {
          updatedAt: 9e12,
          mutationId: owner.profileId,
        }),
      ];
    }
    const reply = await backend.app.inject(request);
    if (namesOwner) expectRefusal(reply, route, [400, 403, 404]);
    expect.soft(reply.statusCode, route.name).toBeLessThan(500);
    expect.soft(reply.body, route.name).not.toMatch(/Confidential|76,?543\b/);
  }
  expect(await ownersRows()).toEqual(before);
});

test('every route refuses a malformed body clearly', async () => {
  const bodies = [
    ['application/json', '{"unclosed":'],
    ['application/json', '[]'],
    ['application/json', 'null'],
    ['application/json', ''],
    ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
    ['application/json', '{"__proto__":{"a":1}}'],
    ['application/xml', '<a/>'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\ncut off',
    ],
  ];
  for (const route of withBodies()) {
    const request = requestFor(route, await entitledUser(), { id: crypto.randomUUID() });
    for (const [type, payload] of bodies) {
      const reply = await backend.app.inject({
        ...request,
        payload,
        headers: { ...request.headers, 'content-type': type },
      });
      // A route that takes no body may ignore one that is well-formed JSON.
      if (route.schema?.body || reply.statusCode >= 400)
        expectRefusal(reply, route, [400, 404, 406, 413, 415]);
    }
  }
});

test('every route refuses an oversized body', async () => {
  const payload = JSON.stringify({ text: 'x'.repeat(12 * 1024 * 1024) });
  for (const route of withBodies()) {
    const request = requestFor(route, await entitledUser(), { id: crypto.randomUUID() });
    const headers = { ...request.headers, 'content-type': 'application/json' };
    expectRefusal(await backend.app.inject({ ...request, payload, headers }), route, [413]);
  }
});

test.each(['\0', "'; --", '', '%'.repeat(150)])('no route fails on the text %j', async (text) => {
  for (const route of routes) {
    const user = await entitledUser();
    const reply = await backend.app.inject(requestFor(route, user, { id: user.profileId, text }));
    expect.soft(reply.statusCode, route.name).toBeLessThan(500);
  }
});

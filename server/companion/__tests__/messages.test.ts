import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { MAX_ATTACHMENT_BYTES } from '@/core/chat';
import { promptFor } from '@/core/companion';
import { addDays, localDateOf } from '@/core/dates';
import { put } from '@/core/records';
import { STAND_IN_REPLY } from '@/dev/ai';
import { allowCompanion, heldReply, intervalRun, pdfOf } from '@/dev/testing/companion';
import { loggedDays, loggedEvent } from '@/dev/testing/records';
import { startTestBackend, testProfile } from '@/dev/testing/test-backend';
import { grantPremium } from '@/server/premium';

const TODAY = localDateOf(Date.now());
const CALLS_PER_HOUR = 6;
const logged = [];
let backend;

/** Keeps every argument given to the log, at any level and before it is cleaned. */
function recordLog(log) {
  for (const level of ['trace', 'debug', 'info', 'warn', 'error']) {
    log[level] = (...given) => logged.push(inspect(given, { depth: 2 }));
  }
}

beforeAll(async () => {
  backend = await startTestBackend({
    environment: { AI_CALLS_PER_HOUR: String(CALLS_PER_HOUR) },
    prepare(app) {
      recordLog(app.log);
      app.addHook('onRequest', async (request) => recordLog(request.log));
    },
  });
});
afterAll(() => backend.stop());
beforeEach(() => void (backend.ai.received.length = 0));

const newAsker = async (profile?) => allowCompanion(backend, await backend.createUser(profile));
const received = () => JSON.stringify(backend.ai.received);

function ask(user, fields = {}, file?: { bytes; name?: string; type?: string }) {
  const form = new FormData();
  const usual = { id: randomUUID(), profileId: user.profileId, today: TODAY, text: 'How am I?' };
  for (const [name, value] of Object.entries({ ...usual, ...fields })) form.append(name, value);
  if (file) form.append('file', new Blob([file.bytes], { type: file.type }), file.name ?? 'file');
  return user.api.post('/companion/messages', form).then(({ data }) => data);
}

const askForInsight = ({ api, profileId }) =>
  api.post('/companion/insights', {
    profileId,
    today: TODAY,
    series: ['metric:sleep'],
    includeSickDays: false,
  });

const refusal = (status, code) => expect.objectContaining({ status, code });

const chatMessage = (profileId, date, text) =>
  put('chatMessage', {
    id: randomUUID(),
    profileId,
    role: 'user',
    text,
    workoutId: null,
    workoutDate: null,
    hadAttachment: false,
    unverified: [],
    date,
    createdAt: Date.parse(date),
  });

test('the AI is not called without Premium, past its end, or without consent', async () => {
  const user = await backend.createUser();
  async function expectRefused(code) {
    await expect(ask(user)).rejects.toEqual(refusal(403, code));
    await expect(askForInsight(user)).rejects.toEqual(refusal(403, code));
  }
  await user.api.put('/companion/consent', { granted: true });
  await expectRefused('premium_required');
  await grantPremium(backend.context, user.account.id, Date.now() - 1);
  await expectRefused('premium_required');
  await grantPremium(backend.context, user.account.id);
  await user.api.put('/companion/consent', { granted: false });
  await expectRefused('consent_required');
  expect(backend.ai.received).toEqual([]);
});

test('the provider gets exactly what "What is sent" shows: one profile\'s 90 days, unnamed', async () => {
  const user = await newAsker({ name: 'Wilhelmina', birthYear: 1931 });
  const { profileId } = user;
  const other = testProfile({ name: 'Bartholomew' });
  const [first, tooOld] = [addDays(TODAY, -89), addDays(TODAY, -90)];
  await user.seed([
    put('profile', other),
    ...loggedDays(profileId, 'steps', first, [11_111, 22_222]),
    ...loggedDays(other.id, 'steps', TODAY, [33_333]),
    loggedEvent(profileId, 'illness', { from: TODAY, to: TODAY }, 'A private note'),
    chatMessage(profileId, tooOld, 'An old question'),
    chatMessage(profileId, first, 'A recent question'),
    chatMessage(other.id, TODAY, "The other's question"),
  ]);
  const shown = await user.api.get('/companion/prompt', { params: { profileId, today: TODAY } });
  expect(backend.ai.received).toEqual([]);

  await ask(user, { text: 'Two\nlines' });
  expect(backend.ai.received[0].messages).toEqual([
    { role: 'system', content: promptFor(shown.data.briefing).system },
    { role: 'user', content: 'A recent question' },
    { role: 'user', content: 'Two\nlines' },
  ]);
  expect(received()).toMatch(/Never diagnose.*clinician.*22222 steps/);
  expect(received()).not.toMatch(/11111|33333|Wilhelmina|Bartholomew|1931|private note|@example/);
});

test("another profile's workout, and an old one, cannot be linked", async () => {
  const user = await newAsker();
  const other = testProfile();
  const workouts = [
    intervalRun(other.id, TODAY, [245]),
    intervalRun(user.profileId, addDays(TODAY, -95), [245]),
  ];
  await user.seed([put('profile', other), ...workouts.map((workout) => put('workout', workout))]);
  for (const { id, date } of workouts) {
    await expect(ask(user, { workoutId: id, today: date })).rejects.toEqual(
      refusal(404, 'workout_not_found'),
    );
  }
  await expect(ask(await newAsker(), { profileId: other.id })).rejects.toEqual(
    refusal(404, 'profile_not_found'),
  );
  expect(backend.ai.received).toEqual([]);
});

test('an invented figure is stored as not from the journal', async () => {
  const user = await newAsker();
  await user.seed(loggedDays(user.profileId, 'sleep', TODAY, [450]));
  backend.ai.script({ content: 'After 7.5 hours you ran 8.4 km.' });
  await ask(user);
  expect(await user.stored('chatMessage')).toContainEqual(
    expect.objectContaining({ role: 'assistant', unverified: [{ at: 24, text: '8.4 km' }] }),
  );
});

test('a failure stores nothing, and repeats during and after an answer make one pair', async () => {
  const user = await newAsker();
  const question = { id: randomUUID() };
  const held = heldReply();
  backend.ai.script({ status: 503 }, held);
  await expect(ask(user, question)).rejects.toEqual(refusal(502, 'ai_failed'));
  expect(await user.stored('chatMessage')).toEqual([]);

  const together = [ask(user, question), ask(user, question)];
  await vi.waitUntil(() => backend.ai.received.length > 1, 30_000);
  held.release();
  const answers = [...(await Promise.all(together)), await ask(user, question)];
  expect(answers).toEqual(Array(3).fill({ text: STAND_IN_REPLY, unverified: [] }));
  expect(backend.ai.received).toHaveLength(2);
  expect(await user.stored('chatMessage')).toHaveLength(2);
});

test('an attachment reaches the provider once, and is in no table, job or log', async () => {
  const user = await newAsker();
  const file = { bytes: pdfOf('BLOODWORK', MAX_ATTACHMENT_BYTES), name: 'Wilhelmina-labs.pdf' };
  backend.ai.script({ status: 400 });
  await expect(ask(user, {}, file)).rejects.toEqual(refusal(422, 'attachment_refused'));
  await ask(user, {}, file);
  const [part] = backend.ai.received.pop().messages.at(-1).content;
  expect(part.file.filename).toBe('attachment.pdf');
  expect(Buffer.from(part.file.file_data.split(',')[1], 'base64').equals(file.bytes)).toBe(true);
  expect(await user.stored('chatMessage')).toContainEqual(
    expect.objectContaining({ role: 'user', hadAttachment: true }),
  );

  await ask(user);
  const { rows: tables } = await backend.context.db.execute(`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), true, false, '')::text
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const kept = JSON.stringify([tables, logged, backend.ai.received.pop()]);
  expect(kept).toMatch(/How am I\?.*the AI provider failed/);
  expect(kept).not.toMatch(new RegExp(`BLOODWORK|${btoa('BLOODWORK')}|-labs`));
});

test('a file is judged by its content, not by its name or declared type', async () => {
  const user = await newAsker();
  const send = (bytes) => ask(user, {}, { bytes, name: 'a.pdf', type: 'application/pdf' });
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  for (const bytes of [heic, Buffer.from('PK\x03\x04\0\0'), Buffer.from('Müde', 'latin1')]) {
    await expect(send(bytes)).rejects.toEqual(refusal(415, 'attachment_type'));
  }
  await expect(send('')).rejects.toEqual(refusal(422, 'attachment_empty'));
  await expect(send(pdfOf('x', MAX_ATTACHMENT_BYTES + 1))).rejects.toEqual(
    refusal(413, 'too_large'),
  );
  expect(backend.ai.received).toEqual([]);

  await send('BMI,Müde');
  await send(Buffer.from([0xff, 0xd8, 0xff, 0xe0]));
  expect(backend.ai.received.map(({ messages }) => messages.at(-1).content[0])).toEqual([
    { type: 'text', text: '<attachment>\nBMI,Müde\n</attachment>' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/4A==' } },
  ]);
});

test.each([
  { text: ' ' },
  { text: 'x'.repeat(4001) },
  { text: 'a\0' },
  { today: 'now' },
  { id: '1' },
])('a malformed question is refused (%#)', async (fields) => {
  await expect(ask(await newAsker(), fields)).rejects.toEqual(refusal(400, 'bad_request'));
});

test('questions and insights share one hourly limit for each account', async () => {
  const user = await newAsker();
  for (let call = 1; call < CALLS_PER_HOUR; call++) await ask(user);
  await askForInsight(user);
  await expect(ask(user)).rejects.toEqual(refusal(429, 'rate_limited'));
  expect(backend.ai.received).toHaveLength(CALLS_PER_HOUR);
  await expect(ask(await newAsker())).resolves.toMatchObject({ text: STAND_IN_REPLY });
});

test("deleting a conversation leaves another profile's", async () => {
  const user = await newAsker();
  const other = testProfile();
  await user.seed([put('profile', other), chatMessage(other.id, TODAY, 'Kept')]);
  await ask(user);
  await user.api.delete('/companion/messages', { params: { profileId: user.profileId } });
  expect(await user.stored('chatMessage')).toEqual([]);
  expect(await user.stored('chatMessage', other.id)).toHaveLength(1);
});

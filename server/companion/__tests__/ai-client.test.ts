import { afterEach, beforeEach, expect, test } from 'vitest';

import { startAiStandIn } from '@/dev/ai';
import { heldReply } from '@/dev/testing/companion';
import { parseSettings } from '@/server/settings';

import { createAiClient } from '../ai-client';
import { companionSettings } from '../settings';

const PROMPT = { system: 'Facts', turns: [], question: 'How am I?' };
const PDF = { kind: 'pdf', dataUrl: 'data:application/pdf;base64,JVBERg==' } as const;
let standIn;

beforeEach(async () => {
  standIn = await startAiStandIn();
});
afterEach(() => standIn.stop());

const clientFor = (environment) =>
  createAiClient({
    settings: parseSettings(companionSettings, environment),
    log: { warn() {} },
  } as never);
const clientWith = (changes = {}) => clientFor({ ...standIn.settings, ...changes });

test('there is no provider until the operator names one, in full and over TLS', () => {
  expect(clientFor({})).toBeNull();
  expect(() => clientWith({ AI_MODEL: '' })).toThrow('AI_MODEL is needed with AI_BASE_URL');
  expect(() => clientWith({ AI_BASE_URL: 'http://ai.example' })).toThrow(
    'must be an https address',
  );
});

test.each([
  [{ status: 429 }, 'ai_failed'],
  [{ status: 500 }, 'ai_failed'],
  [{ refusal: 'No.' }, 'ai_refused'],
  [{ finishReason: 'content_filter' }, 'ai_refused'],
  [{ content: ' ', finishReason: 'length' }, 'ai_failed'],
  [{ finishReason: 'error' }, 'ai_failed'],
  [{ content: 7 }, 'ai_failed'],
])('%j fails as %s after one call', async (reply, code) => {
  standIn.script(reply);
  await expect(clientWith().answer(PROMPT, null)).rejects.toMatchObject({ code });
  expect(standIn.received).toHaveLength(1);
});

test('the time limit covers a body that stalls after its headers', async () => {
  standIn.script(heldReply());
  await expect(
    clientWith({ AI_TIMEOUT_SECONDS: '0.5' }).answer(PROMPT, null),
  ).rejects.toMatchObject({ code: 'ai_slow' });
});

test('content in parts is joined, and an answer that was cut off shows it', async () => {
  const content = [{ type: 'thinking' }, { type: 'text', text: 'You slept' }];
  standIn.script({ content, finishReason: 'length' });
  expect(await clientWith().answer(PROMPT, null)).toBe('You slept…');
});

test("the request follows the settings for the provider's dialect", async () => {
  await clientWith().answer(PROMPT, PDF);
  await clientWith({
    AI_PDF_PART: 'document_url',
    AI_LENGTH_FIELD: 'max_tokens',
    AI_STORE_FIELD: 'omit',
  }).answer(PROMPT, PDF);
  await expect(clientWith({ AI_PDF_PART: 'none' }).answer(PROMPT, PDF)).rejects.toMatchObject({
    code: 'pdf_unsupported',
  });

  expect(standIn.received.map(({ messages, ...rest }) => [rest, messages[1].content[0]])).toEqual([
    [
      { model: 'stand-in', max_completion_tokens: 4000, store: false },
      { type: 'file', file: { filename: 'attachment.pdf', file_data: PDF.dataUrl } },
    ],
    [
      { model: 'stand-in', max_tokens: 4000 },
      { type: 'document_url', document_url: PDF.dataUrl },
    ],
  ]);
});

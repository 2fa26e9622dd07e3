import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type OpenAI from 'openai';

import { LOOPBACK } from '@/dev/ports';
import type { StandIn } from '@/dev/stand-in';

export const STAND_IN_REPLY =
  'This is a fixed reply from the development stand-in, not from an AI. Set AI_BASE_URL, AI_API_KEY and AI_MODEL to ask a real model.';

const API_KEY = 'stand-in-key';

/** How to answer one call. */
interface ScriptedReply {
  content?: unknown;
  refusal?: string;
  finishReason?: string;
  /** An error with this status, whose body quotes the request as real ones can. */
  status?: number;
  /** Sends the headers at once, and the body only when this has settled. */
  after?: Promise<unknown>;
}

export interface AiStandIn extends StandIn {
  /** The body of every call, oldest first. */
  received: OpenAI.ChatCompletionCreateParams[];
  /** Decides the next answers. After them it returns to its fixed text. */
  script: (...replies: ScriptedReply[]) => void;
}

const completion = ({ content, refusal, finishReason = 'stop' }: ScriptedReply) => ({
  id: 'chatcmpl-stand-in',
  object: 'chat.completion',
  created: Math.floor(Date.now() / 1000),
  model: 'stand-in',
  choices: [
    {
      index: 0,
      finish_reason: finishReason,
      message: {
        role: 'assistant',
        content: refusal ? null : (content ?? STAND_IN_REPLY),
        refusal: refusal ?? null,
      },
    },
  ],
});

const begin = (response: ServerResponse, status: number) =>
  response.writeHead(status, { 'content-type': 'application/json' });

/** Speaks the chat completions protocol, and keeps what it receives. */
export async function startAiStandIn(): Promise<AiStandIn> {
  const received: AiStandIn['received'] = [];
  const scripted: ScriptedReply[] = [];

  const server = createServer(async (request, response) => {
    const fail = (status: number, message: string) =>
      begin(response, status).end(JSON.stringify({ error: { message } }));
    if (request.url !== '/v1/chat/completions') return fail(404, 'Unknown path');
    if (request.headers.authorization !== `Bearer ${API_KEY}`) return fail(401, 'Wrong key');
    const body = await json(request).catch(() => null);
    if (!body) return fail(400, 'The body is not JSON');

    received.push(body as OpenAI.ChatCompletionCreateParams);
    const reply = scripted.shift() ?? {};
    if (reply.status) return fail(reply.status, `Could not handle ${JSON.stringify(body)}`);
    begin(response, 200).flushHeaders();
    await reply.after;
    return response.end(JSON.stringify(completion(reply)));
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    received,
    script: (...replies) => void scripted.push(...replies),
    settings: {
      AI_BASE_URL: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/v1`,
      AI_API_KEY: API_KEY,
      AI_MODEL: 'stand-in',
    },
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

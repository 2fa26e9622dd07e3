import OpenAI, { APIConnectionTimeoutError, APIError } from 'openai';
import { z } from 'zod';

import { attachedText, type Prompt } from '@/core/companion';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';
import type { Settings } from '@/server/settings';

import type { Attachment } from './attachment';

type Part = OpenAI.ChatCompletionContentPart;

function partFor(attachment: Attachment, pdfPart: Settings['AI_PDF_PART']): Part {
  if (attachment.kind === 'text') return { type: 'text', text: attachedText(attachment.text) };
  const url = attachment.dataUrl;
  if (attachment.kind === 'photo') return { type: 'image_url', image_url: { url } };
  if (pdfPart === 'none') {
    throw new HttpError(415, 'pdf_unsupported', "This server's AI provider cannot read PDFs.");
  }
  // Inline, because a file that is uploaded and named by its id stays with the provider.
  return pdfPart === 'file'
    ? { type: 'file', file: { filename: 'attachment.pdf', file_data: url } }
    : ({ type: 'document_url', document_url: url } as unknown as Part);
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    refusal: z.string().nullish(),
    content: z
      .union([
        z.string(),
        z
          .array(z.object({ text: z.string().optional() }))
          .transform((parts) => parts.map((part) => part.text).join('')),
      ])
      .nullish(),
  }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

const noAnswer = () => new HttpError(502, 'ai_failed', 'The AI provider gave no answer.');

function textOf(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  const ending = choice?.finish_reason;
  if (choice?.message.refusal || ending === 'content_filter') {
    throw new HttpError(502, 'ai_refused', 'The AI provider declined to answer.');
  }
  const text = choice?.message.content?.trim();
  if (!text || ending === 'error') throw noAnswer();
  return ending === 'length' || ending === 'model_length' ? `${text}…` : text;
}

/** The operator's provider, or null where there is none. */
export function createAiClient({ settings, log }: Pick<ServerContext, 'settings' | 'log'>) {
  const { AI_BASE_URL: baseURL, AI_API_KEY: apiKey, AI_MODEL: model } = settings;
  if (!baseURL || !apiKey || !model) return null;

  const client = new OpenAI({
    baseURL,
    apiKey,
    organization: null,
    project: null,
    // By default the library sends a failed call twice more, and can be made to log its body.
    maxRetries: 0,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });

  function failure(error: unknown, timedOut: boolean, hadAttachment: boolean): HttpError {
    // A provider's error can quote the request, so only its status is logged.
    const status = error instanceof APIError ? (error.status as number | undefined) : undefined;
    log.warn({ status, timedOut }, 'the AI provider failed');
    if (timedOut || error instanceof APIConnectionTimeoutError) {
      return new HttpError(504, 'ai_slow', 'The AI provider took too long.');
    }
    return hadAttachment && [400, 413, 415, 422].includes(status ?? 0)
      ? new HttpError(422, 'attachment_refused', 'The AI provider could not read this file.')
      : noAnswer();
  }

  return {
    provider: { host: new URL(baseURL).hostname, model },

    /** Makes exactly one call. */
    async answer({ system, turns, question }: Prompt, attachment: Attachment | null) {
      const content: string | Part[] = attachment
        ? [partFor(attachment, settings.AI_PDF_PART), { type: 'text', text: question }]
        : question;
      // The library's own time limit stops counting when the headers arrive.
      const signal = AbortSignal.timeout(Math.ceil(settings.AI_TIMEOUT_SECONDS * 1000));
      const completion = await client.chat.completions
        .create(
          {
            model,
            messages: [
              { role: 'system', content: system },
              ...turns.map(({ role, text }) => ({ role, content: text })),
              { role: 'user', content },
            ],
            [settings.AI_LENGTH_FIELD]: settings.AI_MAX_TOKENS,
            ...(settings.AI_STORE_FIELD === 'false' && { store: false }),
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw failure(error, signal.aborted, attachment !== null);
        });
      return textOf(completion);
    },
  };
}
